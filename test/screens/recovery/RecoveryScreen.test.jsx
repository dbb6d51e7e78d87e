import { screen } from '@testing-library/react-native';
import { exportBackup, reduceScryptCost } from '../../support/backupActions';
import {
  chooseBackupFile,
  unlockBackup,
} from '../../support/backupScreenActions';
import { BASIC_CATALOG, buildEntry } from '../../support/builders';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';

const renderWorkingApp = () =>
  renderApp({
    records: { ...BASIC_CATALOG, entries: [buildEntry()] },
    configureServices: reduceScryptCost,
  });

const relaunchWithError = (app, code) => {
  app.services.storage.state.openError = { code };
  return app.relaunchApp('15:00');
};

describe('RecoveryScreen', () => {
  it.each([
    ['STORAGE_KEY_MISSING', 'The key is missing'],
    ['STORAGE_TOO_NEW', 'Update Hourgrove'],
    ['STORAGE_NOT_ENCRYPTED', 'This version can’t encrypt'],
    [26, 'Your records didn’t open'],
  ])('names the cause of error code %s', async (code, name) => {
    await relaunchWithError(await renderWorkingApp(), code);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('opens the unchanged records when a retry succeeds', async () => {
    const app = await renderWorkingApp();
    await relaunchWithError(app, 'KEYCHAIN_LOCKED');
    app.services.storage.state.openError = null;

    await pressButton('Try again');

    expect(await app.listEntries()).toEqual([buildEntry()]);
  });

  it('starts onboarding after erasing', async () => {
    await relaunchWithError(await renderWorkingApp(), 'STORAGE_KEY_MISSING');

    await pressButton('Erase everything');
    await pressControl('switch', 'I know this can’t be undone');
    await pressButton('Erase');

    expect(screen.getByText('No account to make')).toBeOnTheScreen();
  });
});

describe('RecoveryImportScreen', () => {
  const chooseBackupInRecovery = async () => {
    const app = await renderWorkingApp();
    const { bytes } = await exportBackup(app);
    await relaunchWithError(app, 'STORAGE_KEY_MISSING');
    await pressButton('Restore from a backup');
    await chooseBackupFile(app, bytes);
    return app;
  };

  it('opens the app with the records of the backup', async () => {
    await chooseBackupInRecovery();

    await unlockBackup();
    await pressButton('Replace everything');

    expect(
      screen.getByRole('button', { name: 'Log Coffee' }),
    ).toBeOnTheScreen();
  });

  it('erases nothing after a wrong passphrase', async () => {
    const app = await chooseBackupInRecovery();

    await unlockBackup('wrong horse battery');
    app.services.storage.state.openError = null;
    await app.relaunchApp('16:00');

    expect(await app.listEntries()).toEqual([buildEntry()]);
  });
});
