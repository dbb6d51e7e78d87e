import { screen } from '@testing-library/react-native';
import {
  renderYourData,
  submitExportForm,
} from '../../support/backupScreenActions';
import { BASIC_CATALOG, parseTime } from '../../support/builders';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

const settings = { firstChangeSinceBackupAt: parseTime('2026-12-20T09:00') };

const queryReminder = () =>
  screen.queryByRole('button', { name: 'Back up now' });

describe('BackupReminder', () => {
  it('opens the export screen', async () => {
    await renderApp({ records: BASIC_CATALOG, settings });

    await pressButton('Back up now');

    expect(screen.getByText('Choose a passphrase')).toBeOnTheScreen();
  });

  it('disappears when it is dismissed', async () => {
    await renderApp({ records: BASIC_CATALOG, settings });

    await pressButton('Back up later');

    expect(queryReminder()).toBeNull();
  });

  it('disappears after a backup', async () => {
    await renderYourData({ settings });

    await submitExportForm();
    await pressButton('Done');
    await pressButton('Back');
    await openTab('Today');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(queryReminder()).toBeNull();
  });
});
