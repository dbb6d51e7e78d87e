import { PHOTO_TABLE } from '../../src/database/photoRepository';
import { createTestContext } from '../support/createTestContext';
import {
  listPhotoPaths,
  listTemporaryPaths,
} from '../support/fileSystemActions';
import { BASELINE_JPEG, JPEG_WITH_LOCATION } from '../support/jpegFixtures';
import { pickPhotos } from '../support/photoActions';

const NOT_A_JPEG = Buffer.from('GIF89a');

describe('addPhotos', () => {
  it('re-encodes an image to a longest side of 2,048', async () => {
    const testContext = await createTestContext();

    await pickPhotos(testContext, [BASELINE_JPEG]);

    expect(testContext.services.imageResizer.state.requests).toMatchObject([
      { maxSide: 2048 },
    ]);
  });

  it('stores a photo without an owner', async () => {
    const testContext = await createTestContext();

    const { photoIds } = await pickPhotos(testContext, [BASELINE_JPEG]);

    expect(await testContext.listRecords(PHOTO_TABLE)).toMatchObject([
      {
        id: photoIds[0],
        entryId: null,
        reflectionId: null,
        width: 64,
        height: 48,
      },
    ]);
  });

  it('writes only ciphertext to the photo directory', async () => {
    const testContext = await createTestContext();

    await pickPhotos(testContext, [BASELINE_JPEG]);

    const [path] = listPhotoPaths(testContext);
    const bytes = Buffer.from(
      await testContext.services.fileSystem.readFile(path),
    );
    expect(bytes.includes('JFIF')).toBe(false);
  });

  it('encrypts identical photos to different bytes', async () => {
    const testContext = await createTestContext();

    await pickPhotos(testContext, [BASELINE_JPEG, BASELINE_JPEG]);

    const [first, second] =
      testContext.services.fileSystem.state.files.values();
    expect(Buffer.compare(first, second)).not.toBe(0);
  });

  it.each([
    ['success', () => {}],
    [
      'a resizer failure',
      ({ imageResizer }) =>
        Object.assign(imageResizer.state, {
          error: new Error('Cannot decode'),
        }),
    ],
    [
      'a database failure',
      ({ storage }) =>
        Object.assign(storage.state, {
          writeError: new Error('disk I/O error'),
        }),
    ],
  ])('deletes the temporary files after %s', async (_name, injectFailure) => {
    const testContext = await createTestContext();
    injectFailure(testContext.services);

    await pickPhotos(testContext, [JPEG_WITH_LOCATION]);

    expect(listTemporaryPaths(testContext)).toEqual([]);
  });

  it('keeps the photos that precede an unreadable image', async () => {
    const testContext = await createTestContext();

    const result = await pickPhotos(testContext, [BASELINE_JPEG, NOT_A_JPEG]);

    expect(result).toMatchObject({
      photoIds: [expect.any(String)],
      error: { code: 'PHOTO_UNREADABLE' },
    });
  });

  it('refuses a selection over maxCount instead of truncating it', async () => {
    const testContext = await createTestContext();

    const result = await pickPhotos(
      testContext,
      [BASELINE_JPEG, BASELINE_JPEG],
      1,
    );

    expect(result).toMatchObject({
      photoIds: [],
      error: { code: 'TOO_MANY_PHOTOS' },
    });
  });

  it('reports a full disk', async () => {
    const testContext = await createTestContext();
    testContext.services.fileSystem.state.freeByteCount = 0;

    const { error } = await pickPhotos(testContext, [BASELINE_JPEG]);

    expect(error.code).toBe('NOT_ENOUGH_SPACE');
  });
});
