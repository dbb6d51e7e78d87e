import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../test/e2e/support/findChromium.js';

const IOS_CATALOG = 'ios/Hourgrove/Assets.xcassets';
const WATCH_CATALOG = 'ios/HourgroveWatch/Assets.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Each platform applies its own mask.
const SQUARE_CSS = '#background { rx: 0 }';
const FOREGROUND_CSS = '#background { display: none }';
const MONOCHROME_CSS = `${FOREGROUND_CSS} svg { filter: brightness(0) invert(1) }`;

// `size` is the side of the image, and `padding` the margin inside it.
const APPLE_ICON = { source: 'icon', size: 1024 };
const ADAPTIVE_ICON = { source: 'icon', size: 108, padding: 18 };
const NOTIFICATION_ICON = { source: 'notification-icon', size: 24 };
const IOS_SPLASH = { source: 'splash-logo', size: 160 };
const ANDROID_SPLASH = { source: 'splash-logo', size: 288, padding: 64 };

const appleIcons = [
  ...[IOS_CATALOG, WATCH_CATALOG].map(catalog => ({
    ...APPLE_ICON,
    css: SQUARE_CSS,
    path: `${catalog}/AppIcon.appiconset/icon.png`,
  })),
  {
    ...APPLE_ICON,
    css: FOREGROUND_CSS,
    path: `${IOS_CATALOG}/AppIcon.appiconset/icon-dark.png`,
  },
];

const iosSplashLogos = IOS_SCALES.flatMap(scale =>
  ['light', 'dark'].map(colorScheme => ({
    ...IOS_SPLASH,
    scale,
    colorScheme,
    path: `${IOS_CATALOG}/SplashLogo.imageset/${colorScheme}@${scale}x.png`,
  })),
);

const androidDrawables = [
  { ...ADAPTIVE_ICON, name: 'ic_launcher_foreground', css: FOREGROUND_CSS },
  { ...ADAPTIVE_ICON, name: 'ic_launcher_monochrome', css: MONOCHROME_CSS },
  { ...NOTIFICATION_ICON, name: 'ic_notification' },
  { ...ANDROID_SPLASH, name: 'splash_logo' },
  { ...ANDROID_SPLASH, name: 'splash_logo', colorScheme: 'dark' },
].flatMap(({ name, ...image }) => {
  const prefix = image.colorScheme === 'dark' ? 'drawable-night' : 'drawable';
  return Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
    ...image,
    scale,
    path: `${ANDROID_RESOURCES}/${prefix}-${density}/${name}.png`,
  }));
});

const renderImage = async (page, image) => {
  const { source, size, path, padding = 0, scale = 1, css = '' } = image;

  await page.setViewportSize({ width: size * scale, height: size * scale });
  await page.emulateMedia({ colorScheme: image.colorScheme ?? 'light' });
  await page.setContent(`
    <style>body { margin: ${padding * scale}px } svg { display: block } ${css}</style>
    ${readFileSync(`assets/${source}.svg`, 'utf8')}
  `);
  await page.screenshot({ path, omitBackground: true });
  console.log(path);
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const image of [...appleIcons, ...iosSplashLogos, ...androidDrawables]) {
  await renderImage(page, image);
}
await browser.close();
