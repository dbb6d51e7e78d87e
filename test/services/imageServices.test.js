import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from '../../src/services/imagePicker';
import { createImageResizer } from '../../src/services/imageResizer';
import { listUnlinkedPaths } from './nativeFileSystemMock';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./nativeFileSystemMock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => require('./nativeBase64Mock'));

const UUID = '6F9619FF-8B86-4011-B42D-00C04FC964FF';

describe('imagePicker', () => {
  const imagePicker = createImagePicker();
  const takePhoto = () =>
    imagePicker.pickImages({ source: 'camera', maxCount: 1 });

  it('requests neither library access nor a copy in the gallery', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [] });

    await imagePicker.pickImages({ source: 'library', maxCount: 3 });

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
    });
  });

  it('converts file URIs to paths', async () => {
    launchCamera.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a%20b.jpg' }],
    });

    expect(await takePhoto()).toEqual(['/tmp/a b.jpg']);
  });

  it('resolves to no paths when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await takePhoto()).toEqual([]);
  });

  it.each([
    ['camera_unavailable', 'CAMERA_UNAVAILABLE'],
    ['permission', 'PHOTO_ACCESS_DENIED'],
    ['others', 'PHOTO_UNREADABLE'],
  ])('rejects the errorCode %s as %s', async (errorCode, code) => {
    launchCamera.mockResolvedValue({ errorCode });

    await expect(takePhoto()).rejects.toMatchObject({ code });
  });

  it('deletes the copies of both platforms and nothing else', async () => {
    const paths = await listUnlinkedPaths(imagePicker.deleteTemporaryFiles, {
      '/Caches': ['rn_image_picker_lib_temp_1.jpg', 'exports', UUID],
      '/tmp': [`${UUID}.heic`, 'other.tmp'],
    });

    expect(paths).toEqual([
      '/Caches/rn_image_picker_lib_temp_1.jpg',
      `/tmp/${UUID}.heic`,
    ]);
  });
});

describe('imageResizer', () => {
  const imageResizer = createImageResizer();

  it('encodes a JPEG in the cache, without metadata or upscaling', async () => {
    await imageResizer.resizeImage('/tmp/a.heic', {
      maxSide: 2048,
      quality: 80,
    });

    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      'file:///tmp/a.heic',
      2048,
      2048,
      'JPEG',
      80,
      0,
      null,
      false,
      {
        mode: 'contain',
        onlyScaleDown: true,
      },
    );
  });

  it('deletes the output of both platforms and nothing else', async () => {
    const paths = await listUnlinkedPaths(imageResizer.deleteTemporaryFiles, {
      '/Caches': [`${UUID}.jpg`, `${UUID}.JPEG`, UUID, 'exports'],
    });

    expect(paths).toEqual([`/Caches/${UUID}.jpg`, `/Caches/${UUID}.JPEG`]);
  });
});
