import ImageResizer from '@bam.tech/react-native-image-resizer';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { deleteMatchingPaths, getFileUri } from './fileSystem';

/**
 * @typedef {object} ImageResizerService
 * @property {(path: string, options: { maxSide: number, quality: number }) => Promise<{ path: string, width: number, height: number }>} resizeImage
 *   Encodes the pixels, upright, as a temporary JPEG. `quality` is 0 to 100.
 * @property {() => Promise<void>} deleteTemporaryFiles
 */

const OUTPUT_NAME = /^[\da-f-]{36}\.jpe?g$/i;
const ROTATION_DEGREES = 0;
// Null selects the cache directory. iOS nests any other path under Documents.
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

/** @returns {ImageResizerService} */
export const createImageResizer = () => ({
  resizeImage: (path, { maxSide, quality }) =>
    ImageResizer.createResizedImage(
      getFileUri(path),
      maxSide,
      maxSide,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ),

  deleteTemporaryFiles: () =>
    deleteMatchingPaths(CachesDirectoryPath, OUTPUT_NAME),
});
