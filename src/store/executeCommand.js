import { completeExpiredTimers } from '../commands/completeExpiredTimers';
import { invalidateDatabaseQueries } from './databaseApi';
import { reconcileEffects } from './reconcileEffects';
import { runInBackground } from './runInBackground';
import { runInTransaction } from './runInTransaction';
import { updateSettings } from './settingsSlice';

const readChangeCount = async transaction => {
  const [{ changeCount }] = await transaction.execute(
    'SELECT total_changes() AS changeCount',
  );
  return changeCount;
};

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
 * The path of every write. Runs `command(context, input)` in a transaction, after
 * expired timers, and resolves to its result. Transactions are serial, so two
 * commands never interleave.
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

/** Takes the path of a write without a command of its own. */
export const applyDeadlines = () => executeCommand(() => null);
