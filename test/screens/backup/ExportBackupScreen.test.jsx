import { screen } from '@testing-library/react-native';
import { PASSPHRASE } from '../../support/backupActions';
import {
  renderYourData,
  submitExportForm,
} from '../../support/backupScreenActions';
import { listTemporaryPaths } from '../../support/fileSystemActions';
import { expectAlert, pressButton, runStep } from '../../support/renderApp';

/** Suspends the export before its photos, and returns the function that resumes it. */
const suspendExport = ({ services }) => {
  let resolveDelay;
  const delay = new Promise(resolve => {
    resolveDelay = resolve;
  });
  services.fileSystem.state.beforeOperation = methodName =>
    methodName === 'listFileNames' && delay;
  return () => runStep(resolveDelay);
};

const exportWithoutSaving = async () => {
  const testContext = await renderYourData();
  testContext.services.documentPicker.state.isSaveCancelled = true;
  await submitExportForm();
  return testContext;
};

describe('ExportBackupScreen', () => {
  it.each([
    ['short', 'short', 'Use at least 8 characters.'],
    ['correct horse', 'correct house', 'The two passphrases don’t match.'],
  ])(
    'refuses the passphrases "%s" and "%s"',
    async (passphrase, confirmation, message) => {
      await renderYourData();

      await submitExportForm(passphrase, confirmation);

      expectAlert(message);
    },
  );

  it('shows a saved backup as the last one', async () => {
    await renderYourData();

    await submitExportForm();
    await pressButton('Done');

    expect(screen.getByText('Last one today')).toBeOnTheScreen();
  });

  it('does not count a backup whose save dialog was cancelled', async () => {
    const testContext = await exportWithoutSaving();

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(testContext.getState().settings.lastBackupAt).toBeNull();
  });

  it('saves the same file on a second attempt', async () => {
    const { services } = await exportWithoutSaving();
    services.documentPicker.state.isSaveCancelled = false;

    await pressButton('Choose where to save');

    expect(services.documentPicker.state.savedDocuments).toMatchObject([
      { name: 'hourgrove-2027-01-14.zip.age' },
    ]);
  });

  it('deletes the temporary file when the screen closes', async () => {
    const testContext = await exportWithoutSaving();

    await pressButton('Back');

    expect(listTemporaryPaths(testContext)).toEqual([]);
  });

  it('reports a destination that fails', async () => {
    const { services } = await renderYourData();
    services.documentPicker.state.saveError = new Error('Drive removed');

    await submitExportForm();

    expectAlert(/The file couldn’t be saved there/);
  });

  it('keeps the passphrase in the form when the disk is full', async () => {
    const { services } = await renderYourData();
    services.fileSystem.state.freeByteCount = 200;

    await submitExportForm();

    expectAlert(/There isn’t enough free space/);
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });

  it.each(['Cancel', 'Back'])(
    'discards a running export on %s',
    async buttonName => {
      const testContext = await renderYourData();
      const resumeExport = suspendExport(testContext);
      await submitExportForm();

      await pressButton(buttonName);
      await resumeExport();

      expect(testContext.services.documentPicker.state.savedDocuments).toEqual(
        [],
      );
      expect(listTemporaryPaths(testContext)).toEqual([]);
    },
  );
});
