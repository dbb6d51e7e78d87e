import { captureScreen } from '../support/captureScreen';
import { getButton, getControl, openApp, test } from '../support/fixtures';

test('editing an entry is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Easy 5 km').click();
  await getControl(page, 'radio', '15 min ago').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit Run timer').click();
  await getButton(page, 'Start time').waitFor();
  await captureScreen(page, 'entry-running');

  await getButton(page, 'Activity: Run').click();
  await getControl(page, 'radio', 'Meeting').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Remove and move').waitFor();
  await captureScreen(page, 'entry-move-confirmation');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete entry').click();
  await captureScreen(page, 'entry-delete-confirmation');
});

test('adding a past entry is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Options for Work').click();
  await getButton(page, 'Add a forgotten entry').click();
  await getControl(page, 'radio', 'Meeting').waitFor();
  await captureScreen(page, 'entry-new-activity');

  await getControl(page, 'radio', 'Meeting').click();
  await captureScreen(page, 'entry-new');

  await getButton(page, 'End time').click();
  await page.getByLabel('Time', { exact: true }).fill('09:00');
  await getButton(page, 'Done').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'entry-new-invalid');
});
