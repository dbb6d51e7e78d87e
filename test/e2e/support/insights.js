import { expect } from '@playwright/test';
import { openApp, openTab } from './fixtures';

const SCROLL_STEP = 170;

export const getChart = (page, title) =>
  page.getByRole('slider', { name: new RegExp(`^${title} chart`) });

export const openSampleCharts = async page => {
  await openApp(page, 'scenario=sample&pro=1');
  await openTab(page, 'Insights');
  await getChart(page, 'Sleep').waitFor();
};

/** Drags between two fractions of the width of the chart called `title`. */
export const dragAcrossChart = async (
  page,
  title,
  fromFraction,
  toFraction,
) => {
  const { x, y, width, height } = await getChart(page, title).boundingBox();
  await page.mouse.move(x + width * fromFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toFraction, y + height / 2, { steps: 8 });
  await page.mouse.up();
};

/** The lists are virtualised, so `locator` can match nothing before it is near. */
export const scrollDownTo = async (page, locator) => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP);
    expect(await locator.count()).toBe(1);
  }).toPass({ intervals: [20] });
  await locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
};
