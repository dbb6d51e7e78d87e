const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./test/e2e/support/findChromium');

const port = process.env.PORT ?? '5183';
const baseURL = `http://localhost:${port}`;

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const screenProjects = [REGULAR_VIEWPORT, SMALL_VIEWPORT].flatMap(viewport =>
  ['light', 'dark'].map(colorScheme => ({
    name: `${colorScheme}-${viewport.width}`,
    testDir: 'test/e2e/screens',
    use: {
      colorScheme,
      viewport,
      reducedMotion: 'reduce',
      deviceScaleFactor: 2,
    },
  })),
);

module.exports = defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    baseURL,
    actionTimeout: 30000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: REGULAR_VIEWPORT,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'flows', testDir: 'test/e2e/flows' }, ...screenProjects],
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    env: { PORT: port, BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
  },
});
