import { readFile } from 'node:fs/promises';
import { getButton } from './fixtures';

const DOWNLOAD_TIMEOUT_MS = 120000;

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

/** Resolves to the bytes of the download that `startDownload` causes. */
export const readDownload = async (page, startDownload) => {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    startDownload(),
  ]);
  return readFile(await download.path());
};

/** Suspends each call of `methodName`. Resolves to a function that resumes them. */
export const suspendFileOperation = async (page, methodName) => {
  const delayHandle = await page.evaluateHandle(suspendedName => {
    const delay = Promise.withResolvers();
    const { state } = globalThis.previewControls.services.fileSystem;
    state.beforeOperation = name => name === suspendedName && delay.promise;
    return delay;
  }, methodName);
  return () => delayHandle.evaluate(delay => delay.resolve());
};
