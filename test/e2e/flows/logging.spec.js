import { expect } from '@playwright/test';
import {
  advanceClock,
  getButton,
  getControl,
  openApp,
  test,
} from '../support/fixtures';

test('keeps a moment, a paused timer and its note across a reload', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample', '2027-01-14T05:00+01:00');
  await getButton(page, 'Log Coffee').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Easy 5 km').click();
  await getControl(page, 'textbox', 'Note').fill('Along the river');
  await getButton(page, 'Save').click();
  await advanceClock(page, 10);
  await getButton(page, 'Pause Run').click();
  await getButton(page, 'Resume Run').waitFor();
  const pausedDigits = await page.getByRole('timer').last().textContent();

  await page.reload();

  await expect(getButton(page, 'Log Coffee')).toHaveText('Coffee1');
  await expect(page.getByRole('timer').last()).toHaveText(pausedDigits);
  await getButton(page, 'Edit Run timer').click();
  await expect(getControl(page, 'textbox', 'Note')).toHaveValue(
    'Along the river',
  );
});
