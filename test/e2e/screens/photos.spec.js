import { BASELINE_JPEG, PROGRESSIVE_JPEG } from '../../support/jpegFixtures';
import { captureScreen } from '../support/captureScreen';
import { chooseFiles, suspendFileOperation } from '../support/fileActions';
import { getButton, openApp, setServiceState, test } from '../support/fixtures';

const choosePhotos = (page, photoCount) => {
  const files = Array.from({ length: photoCount }, (_, index) => [
    `${index}.jpg`,
    index % 2 === 0 ? BASELINE_JPEG : PROGRESSIVE_JPEG,
  ]);
  return chooseFiles(page, 'Choose from library', Object.fromEntries(files));
};

test('each state of the photo input is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await getButton(page, 'Log Coffee').click();
  await getButton(page, 'Add a photo').click();
  await captureScreen(page, 'photos-source');

  const resumeReads = await suspendFileOperation(page, 'readFile');
  await choosePhotos(page, 3);
  await captureScreen(page, 'photos-busy');

  await resumeReads();
  await getButton(page, 'Save').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos-thumbnails');

  await getButton(page, 'View photo 2').click();
  await captureScreen(page, 'photos-viewer');

  await getButton(page, 'Close photo').click();
  await getButton(page, 'Add a photo').click();
  await setServiceState(page, 'imagePicker', {
    error: { code: 'PHOTO_ACCESS_DENIED' },
  });
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'photos-denied');

  await setServiceState(page, 'imagePicker', { error: null });
  await choosePhotos(page, 7);
  await getButton(page, 'Save').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos-limit');
});
