import { expect } from '@playwright/test';
import {
  fillInput,
  getButton,
  getControl,
  openApp,
  test,
} from '../support/fixtures';

test('a group created in the editor persists across a reload', async ({
  page,
}) => {
  await openApp(page, 'scenario=empty');
  await getButton(page, 'New group').click();
  await fillInput(page, 'Group name', 'Drinks');
  await getControl(page, 'radio', 'Teal').click();

  await getButton(page, 'Add an activity').click();
  await fillInput(page, 'Activity name', 'Tea');
  await getButton(page, 'Add').click();

  await getButton(page, 'Add a field').click();
  await fillInput(page, 'Field name', 'Amount');
  await fillInput(page, 'Unit', 'ml');
  await getButton(page, 'Add').click();

  await getButton(page, 'Add a quick action').click();
  await fillInput(page, 'Quick action name', 'Big mug');
  await fillInput(page, 'Amount', '400');
  await getButton(page, 'Add').click();

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Log Tea')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Big mug' }).click();

  await expect(getControl(page, 'textbox', 'Amount')).toHaveValue('400');
});
