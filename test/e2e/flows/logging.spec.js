import { expect } from '@playwright/test';
import { saveEntrySheet } from '../support/entryActions';
import {
  advanceClock,
  fillInput,
  getButton,
  getControl,
  openApp,
  test,
} from '../support/fixtures';

test.beforeEach(({ page }) =>
  openApp(page, 'scenario=sample', '2027-01-14T05:00+01:00'),
);

test('keeps a moment across a reload', async ({ page }) => {
  await getButton(page, 'Log Coffee').click();
  await saveEntrySheet(page);

  await page.reload();

  await expect(getButton(page, 'Log Coffee')).toHaveText('Coffee1');
});

test('keeps the elapsed time of a paused timer across a reload', async ({
  page,
}) => {
  await getButton(page, 'Easy 5 km').click();
  await saveEntrySheet(page);
  await advanceClock(page, 10);
  await getButton(page, 'Pause Run').click();
  await getButton(page, 'Resume Run').waitFor();
  const pausedDigits = await page.getByRole('timer').last().textContent();

  await page.reload();

  await expect(page.getByRole('timer').last()).toHaveText(pausedDigits);
});

test('keeps the note of a timer across a reload', async ({ page }) => {
  await getButton(page, 'Easy 5 km').click();
  await fillInput(page, 'Note', 'Along the river');
  await saveEntrySheet(page);

  await page.reload();
  await getButton(page, 'Edit Run timer').click();

  await expect(getControl(page, 'textbox', 'Note')).toHaveValue(
    'Along the river',
  );
});
