import { readFile } from 'node:fs/promises';
import { getButton, openTab } from './fixtures';

export const PASSPHRASE = 'correct horse battery';

/** Presses a button that opens the file dialog, and picks `buffersByName`. */
export const chooseFiles = async (page, buttonName, buffersByName) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const files = Object.entries(buffersByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));
  await (await fileChooser).setFiles(files);
};

export const logCoffeeWithPhoto = async (page, jpeg) => {
  await getButton(page, 'Log Coffee').click();
  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, 'Choose from library', { 'photo.jpg': jpeg });
  await getButton(page, 'View photo 1').waitFor();
  await getButton(page, 'Save').click();
};

export const openYourDataRow = async (page, rowName) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Your data').click();
  await getButton(page, rowName).click();
};

export const fillPassphrase = (page, passphrase) =>
  page.getByLabel('Passphrase', { exact: true }).fill(passphrase);

export const submitExportForm = async page => {
  await fillPassphrase(page, PASSPHRASE);
  await page.getByLabel('Repeat passphrase', { exact: true }).fill(PASSPHRASE);
  await getButton(page, 'Create backup').click();
};

/** Resolves to the bytes of the download that `startDownload` causes. */
export const readDownload = async (page, startDownload) => {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120000 }),
    startDownload(),
  ]);
  return readFile(await download.path());
};

export const unlockBackup = async (page, passphrase) => {
  await fillPassphrase(page, passphrase);
  await getButton(page, 'Unlock backup').click();
};

/** Holds each call of a file system method. Resolves to the function that resumes. */
export const suspendFileOperation = async (page, methodName) => {
  const delayHandle = await page.evaluateHandle(suspendedName => {
    const delay = Promise.withResolvers();
    const { state } = globalThis.previewControls.services.fileSystem;
    state.beforeOperation = name => name === suspendedName && delay.promise;
    return delay;
  }, methodName);
  return () => delayHandle.evaluate(delay => delay.resolve());
};
