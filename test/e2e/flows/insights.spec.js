import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import {
  dragAcrossChart,
  getChart,
  openSampleCharts,
} from '../support/insights';
import { scrollDownTo } from '../support/scrolling';

const CHART_TITLES = ['Focus time', 'Sleep', 'Temperature'];
const FIFTH_JANUARY_FRACTION = 0.61;
const FIFTH_JANUARY_TOUCH_DELTA_X = 36;
const FIFTH_JANUARY_TEXT = /^Tuesday 5 January: /;
const TOUCH_STEP_COUNT = 10;

/** Dispatches a touch drag by `deltaX` and `deltaY` from the centre of the chart called `title`. */
const dragWithTouch = async (page, title, { deltaX, deltaY }) => {
  const { x, y, width, height } = await getChart(page, title).boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = progress => ({
    x: x + width / 2 + deltaX * progress,
    y: y + height / 2 + deltaY * progress,
  });

  await dispatchTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', [getPoint(step / TOUCH_STEP_COUNT)]);
  }
  await dispatchTouch('touchEnd', []);
};

test.use({ hasTouch: true });

test.beforeEach(({ page }) => openSampleCharts(page));

test('a drag on one chart moves the cursors of all charts to the same timestamp', async ({
  page,
}) => {
  await dragAcrossChart(page, 'Sleep', 0.2, FIFTH_JANUARY_FRACTION);

  for (const title of CHART_TITLES) {
    const chart = getChart(page, title);
    await expect(chart).toHaveAttribute('aria-valuetext', FIFTH_JANUARY_TEXT);
    // 5 January is the 21st of 30 buckets on a plot of 290 px.
    await expect(chart.getByTestId('chart-cursor')).toHaveCSS(
      'transform',
      /^matrix\(1, 0, 0, 1, 198\.1\d*, 0\)$/,
    );
  }
});

test('a chart that is scrolled into view shows the timestamp of a touch drag', async ({
  page,
}) => {
  await dragWithTouch(page, 'Sleep', {
    deltaX: FIFTH_JANUARY_TOUCH_DELTA_X,
    deltaY: 0,
  });

  await scrollDownTo(page, getChart(page, 'Steps'));

  await expect(getChart(page, 'Steps')).toHaveAttribute(
    'aria-valuetext',
    FIFTH_JANUARY_TEXT,
  );
});

test('a vertical drag on a chart scrolls the list without moving the cursor', async ({
  page,
}) => {
  await dragWithTouch(page, 'Temperature', { deltaX: 4, deltaY: -320 });

  await expect(getChart(page, 'Focus time')).not.toBeInViewport();
  await expect(page.getByRole('slider').first()).toHaveAttribute(
    'aria-valuetext',
    /^Today: /,
  );
});
