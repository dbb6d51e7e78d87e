import { AppError } from '../domain/AppError';
import {
  deleteTemporaryImages,
  savePickedImage,
} from '../photos/savePickedImage';
import { runCleanupTask, runFileTask } from './runFileTask';

/**
 * Stores up to `maxCount` photos from `source`, 'camera' or 'library'. Resolves
 * to `{ photoIds, error }`: a failure keeps the photos stored before it.
 */
export const addPhotos =
  ({ source, maxCount }) =>
  async (_dispatch, _getState, services) => {
    const photoIds = [];

    const pickAndSaveImages = async () => {
      const paths = await services.imagePicker.pickImages({ source, maxCount });
      // Pickers before Android 13 ignore the selection limit.
      if (paths.length > maxCount) {
        throw new AppError(
          'TOO_MANY_PHOTOS',
          `At most ${maxCount} images can be added, received ${paths.length}`,
          { count: maxCount },
        );
      }
      for (const path of paths) {
        photoIds.push(await savePickedImage(services, path));
      }
    };

    try {
      await runFileTask(services, pickAndSaveImages);
      return { photoIds, error: null };
    } catch (error) {
      return { photoIds, error };
    } finally {
      await runCleanupTask(services, deleteTemporaryImages);
    }
  };
