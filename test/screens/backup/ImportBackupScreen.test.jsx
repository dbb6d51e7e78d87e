import { screen } from '@testing-library/react-native';
import { buildBackupFile } from '../../support/archiveBuilders';
import {
  readPortableData,
  reduceScryptCost,
} from '../../support/backupActions';
import {
  chooseBackupFile,
  renderYourData,
  unlockBackup,
} from '../../support/backupScreenActions';
import { buildFocusSession } from '../../support/builders';
import { listTemporaryPaths } from '../../support/fileSystemActions';
import { BASELINE_JPEG } from '../../support/jpegFixtures';
import { expectAlert, pressButton, renderApp } from '../../support/renderApp';

const renderImportScreen = async () => {
  const testContext = await renderYourData();
  await pressButton('Restore from a backup');
  return testContext;
};

const unlockValidBackup = async testContext => {
  await chooseBackupFile(testContext, await buildBackupFile(testContext));
  await unlockBackup();
};

describe('ImportBackupScreen', () => {
  it('shows the date and counts of the backup beside the current counts', async () => {
    await unlockValidBackup(await renderImportScreen());

    expect(screen.getByText('Backup from 2 Jan 2027')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Entries: 2 on this phone, 1 in the backup'),
    ).toBeOnTheScreen();
  });

  it('shows the warning when the only stored records are focus sessions', async () => {
    const testContext = await renderYourData({
      records: { focusSessions: [buildFocusSession()] },
    });
    await pressButton('Restore from a backup');

    await unlockValidBackup(testContext);

    expect(screen.getByText('This replaces everything')).toBeOnTheScreen();
  });

  it('keeps the records when the confirmation is cancelled', async () => {
    const testContext = await renderImportScreen();
    await unlockValidBackup(testContext);

    await pressButton('Cancel');

    expect(await testContext.listEntries()).toHaveLength(2);
  });

  it('replaces the records and opens Today', async () => {
    const testContext = await renderImportScreen();
    await unlockValidBackup(testContext);

    await pressButton('Replace everything');

    expect(await testContext.listEntries()).toMatchObject([{ id: 'restored' }]);
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('deletes its copy of the file after the import', async () => {
    const testContext = await renderImportScreen();
    await unlockValidBackup(testContext);

    await pressButton('Replace everything');

    expect(listTemporaryPaths(testContext)).toEqual([]);
  });

  it('accepts the correct passphrase after a wrong one', async () => {
    const testContext = await renderImportScreen();
    await chooseBackupFile(testContext, await buildBackupFile(testContext));
    await unlockBackup('wrong horse battery');

    await unlockBackup();

    expect(
      screen.getByRole('button', { name: 'Replace everything' }),
    ).toBeOnTheScreen();
  });

  it('completes onboarding', async () => {
    const testContext = await renderApp({
      settings: { hasCompletedOnboarding: false },
      configureServices: reduceScryptCost,
    });
    await pressButton('I have a backup');
    await unlockValidBackup(testContext);

    await pressButton('Restore backup');

    expect(
      screen.getByRole('button', { name: 'Log Coffee' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Your backup is restored')).toBeOnTheScreen();
  });

  it.each([
    ['a file that is not a backup', {}, /isn’t an Hourgrove backup/],
    ['a file of 2 GiB', { byteCount: 2 ** 31 }, /is over 2 GB/],
  ])(
    'refuses %s before it asks for a passphrase',
    async (_name, properties, message) => {
      const testContext = await renderImportScreen();
      const dataBefore = await readPortableData(testContext);

      await chooseBackupFile(testContext, BASELINE_JPEG, properties);

      expectAlert(message);
      expect(await readPortableData(testContext)).toEqual(dataBefore);
    },
  );

  it.each([
    ['truncated', {}, file => file.subarray(0, -100), /damaged or incomplete/],
    [
      'bit-flipped',
      {},
      file => file.with(900, file[900] + 128),
      /damaged or incomplete/,
    ],
    [
      'newer-version',
      { formatVersion: 2 },
      file => file,
      /A newer version of Hourgrove/,
    ],
  ])(
    'explains a %s file and changes nothing',
    async (_name, manifest, changeFile, message) => {
      const testContext = await renderImportScreen();
      const dataBefore = await readPortableData(testContext);

      await chooseBackupFile(
        testContext,
        changeFile(await buildBackupFile(testContext, { manifest })),
      );
      await unlockBackup();

      expectAlert(message);
      expect(await readPortableData(testContext)).toEqual(dataBefore);
    },
  );

  it('explains a full disk and changes nothing', async () => {
    const testContext = await renderImportScreen();
    await unlockValidBackup(testContext);
    testContext.services.storage.state.writeError = new Error(
      'database or disk is full',
    );

    await pressButton('Replace everything');

    expectAlert(/There isn’t enough free space/);
    expect(await testContext.listEntries()).toHaveLength(2);
  });
});
