import { restoreRecords } from '../backup/restoreRecords';
import { getBackedUpSettings } from '../domain/backupReminder';
import { deleteUnreferencedPhotoFiles } from '../photos/photoFiles';
import { invalidateDatabaseQueries } from './databaseApi';
import { reconcileEffects } from './reconcileEffects';
import { runCleanupTask, runFileTask } from './runFileTask';
import { runInBackground } from './runInBackground';
import { updateSettings } from './settingsSlice';
import { setWeatherConfig } from './weatherConfig';

/** Returns false instead of throwing, because the records are already replaced. */
const applySettings =
  ({ manifest, settings }) =>
  dispatch => {
    try {
      dispatch(setWeatherConfig(settings.weatherConfig));
      dispatch(
        updateSettings({
          ...settings,
          ...getBackedUpSettings(manifest.createdAt),
          hasCompletedOnboarding: true,
        }),
      );
      return true;
    } catch {
      return false;
    }
  };

/**
 * Replaces all records and the portable settings with those of a VerifiedBackup.
 * A rejection means that nothing changed.
 */
export const importBackup =
  ({ backup, reportProgress }) =>
  async (dispatch, _getState, services) => {
    try {
      await runFileTask(services, () =>
        restoreRecords(services, backup, reportProgress),
      );
    } catch (error) {
      await runCleanupTask(services, deleteUnreferencedPhotoFiles);
      throw error;
    }

    // Delivered notifications can name the replaced records.
    runInBackground(
      'cancelAll',
      services.enqueueEffects(services.notifier.cancelAll),
    );
    dispatch(invalidateDatabaseQueries());
    dispatch(reconcileEffects());
    return { areSettingsApplied: dispatch(applySettings(backup)) };
  };
