import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../domain/AppError';
import { deleteMatchingPaths, getUriPath } from './fileSystem';

/**
 * @typedef {object} ImagePicker
 * @property {(request: { source: 'camera' | 'library', maxCount: number }) => Promise<string[]>} pickImages
 *   Resolves to paths of temporary copies, which still have their metadata.
 *   Empty when the user cancels.
 * @property {() => Promise<void>} deleteTemporaryFiles
 */

const LAUNCHERS = { camera: launchCamera, library: launchImageLibrary };
const ERROR_CODES = {
  camera_unavailable: 'CAMERA_UNAVAILABLE',
  permission: 'PHOTO_ACCESS_DENIED',
};

// Android makes two copies of each photo and returns the URI of only one.
const ANDROID_COPY_NAME = /^rn_image_picker_lib_temp_/;
const IOS_COPY_NAME = /^[\dA-F-]{36}\.\w+$/;

/** @returns {ImagePicker} */
export const createImagePicker = () => ({
  pickImages: async ({ source, maxCount }) => {
    const { didCancel, errorCode, errorMessage, assets } = await LAUNCHERS[
      source
    ]({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (errorCode) {
      throw new AppError(
        ERROR_CODES[errorCode] ?? 'PHOTO_UNREADABLE',
        `Image picker failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    return didCancel ? [] : assets.map(({ uri }) => getUriPath(uri));
  },

  deleteTemporaryFiles: async () => {
    await deleteMatchingPaths(CachesDirectoryPath, ANDROID_COPY_NAME);
    await deleteMatchingPaths(TemporaryDirectoryPath, IOS_COPY_NAME);
  },
});
