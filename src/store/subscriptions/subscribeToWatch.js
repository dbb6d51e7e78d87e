import { processWatchInbox } from '../processWatchInbox';
import { reconcileEffects } from '../reconcileEffects';
import { runInBackground } from '../runInBackground';

/** Processes the inbox on launch, on foreground and when a message arrives. */
export const subscribeToWatch =
  () =>
  (dispatch, _getState, { appState, watchConnection }) => {
    const processInbox = () =>
      runInBackground('processWatchInbox', dispatch(processWatchInbox()));

    const handleConnectionChange = () => {
      processInbox();
      // A newly installed watch app has sent nothing, but needs a snapshot.
      dispatch(reconcileEffects());
    };

    processInbox();
    const unsubscribers = [
      appState.subscribeToForeground(processInbox),
      watchConnection.subscribeToChanges(handleConnectionChange),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
