import { completeExpiredTimers } from '../commands/completeExpiredTimers';
import { readChangeCount } from '../database/readChangeCount';
import { invalidateDatabaseQueries } from './databaseApi';
import { reconcileEffects } from './reconcileEffects';
import { runInBackground } from './runInBackground';
import { runInTransaction } from './runInTransaction';
import { updateSettings } from './settingsSlice';

const recordChangeSinceBackup =
  () =>
  async (dispatch, getState, { clock }) => {
    if (getState().settings.firstChangeSinceBackupAt === null) {
      dispatch(
        updateSettings({ firstChangeSinceBackupAt: clock.getCurrentTime() }),
      );
    }
  };

/**
 * Runs `command(context, input)` in a transaction, after expired timers, and
 * resolves to its result. Transactions are serial, so two commands never
 * interleave.
 *
 * Queries and side effects are refreshed even if no row changed: the time or zone
 * can differ on foreground, and a repeated watch batch needs its acknowledgement.
 */
export const executeCommand = (command, input) => async dispatch => {
  const { result, hasChanges } = await dispatch(
    runInTransaction(async context => {
      const initialChangeCount = await readChangeCount(context.transaction);
      await completeExpiredTimers(context);
      return {
        result: await command(context, input),
        hasChanges:
          (await readChangeCount(context.transaction)) > initialChangeCount,
      };
    }),
  );

  dispatch(invalidateDatabaseQueries());
  if (hasChanges) {
    runInBackground(
      'recordChangeSinceBackup',
      dispatch(recordChangeSinceBackup()),
    );
  }
  dispatch(reconcileEffects());
  return result;
};

/** Completes expired timers, then refreshes queries and side effects. */
export const applyDeadlines = () => executeCommand(() => null);
