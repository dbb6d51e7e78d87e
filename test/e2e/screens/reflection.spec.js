import { captureScreen } from '../support/captureScreen';
import { getButton, openApp, test } from '../support/fixtures';

const TEXT = 'Ran before sunrise and the outline came together in one sitting.';

test('the reflection editor is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Open today’s timeline').click();
  await getButton(page, 'Add a reflection').click();
  await captureScreen(page, 'reflection-new');

  await page.getByLabel('Your reflection').fill(`${TEXT} `.repeat(80));
  await captureScreen(page, 'reflection-too-long');

  await page.getByLabel('Your reflection').fill(TEXT);
  await getButton(page, 'Save').click();
  const savedReflection = page.getByRole('button', { name: TEXT });
  await savedReflection.scrollIntoViewIfNeeded();
  await captureScreen(page, 'reflection-saved');

  await savedReflection.click();
  await getButton(page, 'Delete reflection').click();
  await captureScreen(page, 'reflection-delete');
});
