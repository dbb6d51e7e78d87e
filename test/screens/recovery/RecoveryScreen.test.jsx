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

const relaunchWithError = (testContext, code) => {
  testContext.services.storage.state.openError = { code };
  return testContext.relaunchApp('15:00');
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
    const testContext = await renderWorkingApp();
    await relaunchWithError(testContext, 'KEYCHAIN_LOCKED');
    testContext.services.storage.state.openError = null;

    await pressButton('Try again');

    expect(await testContext.listEntries()).toEqual([buildEntry()]);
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
    const testContext = await renderWorkingApp();
    const { bytes } = await exportBackup(testContext);
    await relaunchWithError(testContext, 'STORAGE_KEY_MISSING');
    await pressButton('Restore from a backup');
    await chooseBackupFile(testContext, bytes);
    return testContext;
  };

  it('opens the app with the records of the backup', async () => {
    const testContext = await chooseBackupInRecovery();

    await unlockBackup();
    await pressButton('Replace everything');

    expect(
      screen.getByRole('button', { name: 'Log Coffee' }),
    ).toBeOnTheScreen();
    expect(await testContext.listEntries()).toMatchObject([
      { id: 'deep-work-09:00' },
    ]);
  });

  it('erases nothing after a wrong passphrase', async () => {
    const testContext = await chooseBackupInRecovery();

    await unlockBackup('wrong horse battery');
    testContext.services.storage.state.openError = null;
    await testContext.relaunchApp('16:00');

    expect(await testContext.listEntries()).toEqual([buildEntry()]);
  });
});
