import { expect } from '@playwright/test';

const WHEEL_STEP_PX = 170;
const WHEEL_INTERVAL_MS = 20;

export const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView());

export const scrollToCenter = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'center' }));

/** Scrolls a virtualised list until it mounts `locator`, then centres that. */
export const scrollDownTo = async (page, locator) => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, WHEEL_STEP_PX);
    expect(await locator.count()).toBe(1);
  }).toPass({ intervals: [WHEEL_INTERVAL_MS] });
  await scrollToCenter(locator);
};
