import { test as baseTest, expect } from '@playwright/test';

/** Every test fails on a console error or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with `query`, on a clock that runs on from `time`. */
export const openApp = async (page, query, time = '2027-01-14T14:30+01:00') => {
  await page.clock.install({ time });
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor({ timeout: 120000 });
};

export const getControl = (page, role, name) =>
  page.getByRole(role, { name, exact: true });

export const getButton = (page, name) => getControl(page, 'button', name);

export const openTab = (page, name) => getControl(page, 'tab', name).click();

/** Changes a fake service as the dev panel does. The change survives a reload. */
export const setServiceState = (page, serviceName, changes) =>
  page.evaluate(
    parameters => globalThis.previewControls.setServiceState(...parameters),
    [serviceName, changes],
  );

/** Moves the clock as if the app had been in the background for that long. */
export const advanceClock = (page, minuteCount) =>
  page.evaluate(
    minutes => globalThis.previewControls.advanceClock(minutes),
    minuteCount,
  );
