import { PASSPHRASE, reduceScryptCost, setPickedFile } from './backupActions';
import { BASIC_CATALOG, buildEntry, buildMoment } from './builders';
import {
  openTab,
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
  typeText,
} from './renderApp';

export const openYourData = async () => {
  await openTab('Settings');
  await pressButton('Your data');
};

/** Renders "Your data" on a device with two entries. */
export const renderYourData = async options => {
  const testContext = await renderApp({
    records: { ...BASIC_CATALOG, entries: [buildEntry(), buildMoment()] },
    configureServices: reduceScryptCost,
    ...options,
  });
  await openYourData();
  return testContext;
};

export const submitExportForm = async (
  passphrase = PASSPHRASE,
  confirmation = passphrase,
) => {
  await pressButton('Export a backup');
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', confirmation);
  await pressButtonWithoutWaiting('Create backup');
};

export const chooseBackupFile = async (testContext, bytes, properties) => {
  setPickedFile(testContext, bytes, properties);
  await pressButton('Choose a backup file');
};

export const unlockBackup = async (passphrase = PASSPHRASE) => {
  await typeText('Passphrase', passphrase);
  await pressButton('Unlock backup');
};
