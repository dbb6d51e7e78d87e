import { applyDeadlines } from '../executeCommand';
import { invalidateExternalQueries } from '../externalApi';
import { runInBackground } from '../runInBackground';

/** Deadlines pass and permissions change while JavaScript is suspended. */
export const subscribeToForeground =
  () =>
  (dispatch, _getState, { appState }) =>
    appState.subscribeToForeground(() => {
      runInBackground('applyDeadlines', dispatch(applyDeadlines()));
      dispatch(invalidateExternalQueries());
    });
