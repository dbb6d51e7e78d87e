import { screen } from '@testing-library/react-native';
import { PHOTO_TABLE } from '../../../src/database/photoRepository';
import { AppError } from '../../../src/domain/AppError';
import { PHOTO_DIRECTORY } from '../../fakes/fakeStorage';
import { addPhotosToForm } from '../../support/addPhotosToForm';
import { BASIC_CATALOG } from '../../support/builders';
import { BASELINE_JPEG, PROGRESSIVE_JPEG } from '../../support/jpegFixtures';
import { expectAlert, pressButton, renderApp } from '../../support/renderApp';

const renderEntrySheet = async () => {
  const testContext = await renderApp({ records: BASIC_CATALOG });
  await pressButton('Log Coffee');
  return testContext;
};

describe('PhotoInput', () => {
  it('saves only the photos that were not removed', async () => {
    const testContext = await renderEntrySheet();
    await addPhotosToForm(testContext, [BASELINE_JPEG, PROGRESSIVE_JPEG]);
    const [, secondPhoto] = await testContext.listRecords(PHOTO_TABLE);

    await pressButton('Remove photo 1');
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      { photoIds: [secondPhoto.id] },
    ]);
  });

  it('opens the camera', async () => {
    const { services } = await renderEntrySheet();

    await pressButton('Add a photo');
    await pressButton('Take a photo');

    expect(services.imagePicker.state.requests).toMatchObject([
      { source: 'camera' },
    ]);
  });

  it('states the limit and takes no more photos at 10', async () => {
    await addPhotosToForm(
      await renderEntrySheet(),
      Array(10).fill(BASELINE_JPEG),
    );

    expect(screen.getByText(/10 photos is the limit/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a photo' })).toBeDisabled();
  });

  it('covers the form while a photo is being stored', async () => {
    const testContext = await renderEntrySheet();
    testContext.services.fileSystem.state.beforeOperation = () =>
      new Promise(() => {});

    await addPhotosToForm(testContext, [BASELINE_JPEG]);
    await pressButton('Close');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('explains an unreadable image', async () => {
    await addPhotosToForm(await renderEntrySheet(), [Buffer.from('GIF89a')]);

    expectAlert(/A photo couldn’t be read/);
  });

  it('offers the system settings when access is denied', async () => {
    const testContext = await renderEntrySheet();
    const { imagePicker, linking } = testContext.services;
    imagePicker.state.error = new AppError('PHOTO_ACCESS_DENIED', 'Denied');
    await addPhotosToForm(testContext, []);

    await pressButton('Open Settings');

    expect(linking.state.settingsOpenCount).toBe(1);
  });

  it('marks a photo whose file cannot be read', async () => {
    const testContext = await renderEntrySheet();
    const { state } = testContext.services.fileSystem;
    state.beforeOperation = (methodName, path) =>
      methodName === 'readFile' &&
      path.startsWith(PHOTO_DIRECTORY) &&
      state.files.delete(path);

    await addPhotosToForm(testContext, [BASELINE_JPEG]);

    expect(screen.getByText('Can’t open')).toBeOnTheScreen();
  });

  it('steps through the photos in the viewer', async () => {
    await addPhotosToForm(await renderEntrySheet(), [
      BASELINE_JPEG,
      PROGRESSIVE_JPEG,
    ]);

    await pressButton('View photo 1');
    await pressButton('Next photo');

    expect(
      screen.getByRole('heading', { name: 'Photo 2 of 2' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });
});
