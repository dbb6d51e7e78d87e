import { expect } from '@playwright/test';
import { getButton, openApp, test } from '../support/fixtures';

// The dev panel appears only beside the phone frame of a wide window.
test.use({ viewport: { width: 1280, height: 900 } });

test('a timer started on a disconnected watch appears on reconnection', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  const watchPanel = page.getByRole('group', { name: 'Watch' });
  await getButton(watchPanel, 'Disconnect').click();
  await watchPanel.getByRole('combobox').selectOption({ label: 'Run' });
  await getButton(watchPanel, 'Start').click();
  await expect(watchPanel).toContainText('Disconnected, 1 pending');

  await getButton(watchPanel, 'Reconnect').click();

  await expect(watchPanel).toContainText('Connected, 0 pending');
  await expect(getButton(page, 'Stop Run').first()).toBeVisible();
});
