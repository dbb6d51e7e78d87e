import { expect } from '@playwright/test';
import { MINUTES_PER_HOUR } from '../../../src/domain/durations';
import { captureScreen } from '../support/captureScreen';
import {
  advanceClock,
  getButton,
  getControl,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';

const LONG_TIMED_NAME = 'Watering the greenhouse and raised beds!';
const LONG_MOMENT_NAME = 'Vitamin D with breakfast on winter days!';

const openCompare = async (page, scenario, time) => {
  await openApp(page, `scenario=${scenario}&pro=1`, time);
  await openTab(page, 'Insights');
  await getButton(page, 'Compare').click();
};

const openPicker = (page, pickerName) =>
  page.getByRole('button', { name: new RegExp(`^${pickerName}: `) }).click();

const pickActivity = async (page, pickerName, activityName) => {
  await openPicker(page, pickerName);
  await getControl(page, 'radio', activityName).click();
};

const pickDay = async (page, pickerName, date) => {
  await openPicker(page, pickerName);
  await page.getByLabel('Date', { exact: true }).fill(date);
  await getButton(page, 'Done').click();
};

const scrollToEnd = page =>
  page
    .getByText('not medical advice')
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();

test('a comparison of two days is accessible', async ({ page }) => {
  await openCompare(page, 'sample');
  await openPicker(page, 'Activity');
  await captureScreen(page, 'compare-activity-picker');
  await getControl(page, 'radio', 'Deep work').click();
  await captureScreen(page, 'compare-days');
  await pickActivity(page, 'Activity', 'Coffee');
  await pickDay(page, 'Second day', '2026-12-30');
  await captureScreen(page, 'compare-days-past-moments');
  await pickDay(page, 'First day', '2026-12-30');
  await scrollToEnd(page);
  await captureScreen(page, 'compare-days-same');
});

test('a comparison with an early or late cut-off on a 12-hour clock is accessible', async ({
  page,
}) => {
  await openCompare(page, 'sample', '2027-01-14T01:30+01:00');
  await setServiceState(page, 'locale', { uses24HourClock: false });
  await page.getByText('Nothing changed much').scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-days-early-unchanged');
  await advanceClock(page, 21 * MINUTES_PER_HOUR);
  await captureScreen(page, 'compare-days-late');
});

test('a comparison of two activities is accessible', async ({ page }) => {
  await openCompare(page, 'sample');
  await getControl(page, 'radio', 'Two activities').click();
  await page.getByText('How they differ').waitFor();
  await captureScreen(page, 'compare-activities');
  await pickActivity(page, 'First activity', 'Coffee');
  await scrollToEnd(page);
  await captureScreen(page, 'compare-activities-mixed');
  await pickActivity(page, 'Second activity', 'Coffee');
  await scrollToEnd(page);
  await captureScreen(page, 'compare-activities-same');
});

test('a comparison with long names is accessible', async ({ page }) => {
  await openCompare(page, 'crowded');
  await pickActivity(page, 'Activity', LONG_TIMED_NAME);
  await captureScreen(page, 'compare-days-crowded');
  await scrollToEnd(page);
  await captureScreen(page, 'compare-days-crowded-differences');
  await pickActivity(page, 'Activity', LONG_MOMENT_NAME);
  await captureScreen(page, 'compare-days-unlogged-activity');
  await pickDay(page, 'First day', '2026-06-01');
  await pickDay(page, 'Second day', '2026-06-02');
  await captureScreen(page, 'compare-days-no-entries');

  await getControl(page, 'radio', 'Two activities').click();
  await pickActivity(page, 'First activity', LONG_TIMED_NAME);
  await captureScreen(page, 'compare-activities-crowded');
  await pickActivity(page, 'Second activity', LONG_MOMENT_NAME);
  await page.getByRole('button', { name: /^Previous/ }).click();
  await scrollToEnd(page);
  await captureScreen(page, 'compare-activities-no-entries');
});

test('a pressed difference scrolls its chart into view', async ({ page }) => {
  await openCompare(page, 'crowded');
  await scrollToEnd(page);
  await page.getByRole('button', { name: /^Weeding, up/ }).click();
  await expect(getButton(page, 'Activity: Weeding')).toBeInViewport();
});

test('Compare without activities is accessible', async ({ page }) => {
  await openCompare(page, 'empty');
  await page.getByText('Nothing to compare yet').waitFor();
  await captureScreen(page, 'compare-empty');
});
