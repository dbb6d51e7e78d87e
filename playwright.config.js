const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./test/e2e/support/findChromium');

// Flows run on the dev server, which reports React's warnings. Screens run on a
// production build, which loads faster.
const devPort = Number(process.env.PORT ?? 5183);
const buildPort = devPort + 100;

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const screenProjects = [REGULAR_VIEWPORT, SMALL_VIEWPORT].flatMap(viewport =>
  ['light', 'dark'].map(colorScheme => ({
    name: `${colorScheme}-${viewport.width}`,
    testDir: 'test/e2e/screens',
    use: {
      baseURL: `http://localhost:${buildPort}`,
      colorScheme,
      viewport,
      reducedMotion: 'reduce',
      deviceScaleFactor: 2,
    },
  })),
);

const defineServer = (scriptName, port) => ({
  command: `npm run ${scriptName}`,
  url: `http://localhost:${port}`,
  env: { PORT: String(port), BROWSER: 'none' },
  reuseExistingServer: !process.env.CI,
  timeout: 180000,
});

module.exports = defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  retries: process.env.CI ? 1 : 0,
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    baseURL: `http://localhost:${devPort}`,
    actionTimeout: 30000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: REGULAR_VIEWPORT,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'flows', testDir: 'test/e2e/flows' }, ...screenProjects],
  webServer: [defineServer('dev', devPort), defineServer('preview', buildPort)],
});
