import { test as baseTest, expect } from '@playwright/test';

const DEFAULT_START_TIME = '2027-01-14T14:30+01:00';
const LAUNCH_TIMEOUT_MS = 120000;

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

/** Opens the preview with `query`, and a running clock that starts at `time`. */
export const openApp = async (page, query, time = DEFAULT_START_TIME) => {
  await page.clock.install({ time });
  await page.goto(`/?${query}`);
  await page
    .getByRole('heading')
    .first()
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
};

export const getControl = (page, role, name) =>
  page.getByRole(role, { name, exact: true });

export const getButton = (page, name) => getControl(page, 'button', name);

export const fillInput = (page, label, text) =>
  getControl(page, 'textbox', label).fill(text);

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
