import { openApp, openTab } from './fixtures';

const DRAG_STEP_COUNT = 8;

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
  await page.mouse.move(x + width * toFraction, y + height / 2, {
    steps: DRAG_STEP_COUNT,
  });
  await page.mouse.up();
};
