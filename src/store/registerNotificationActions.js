import {
  pauseFocusSession,
  resumeFocusSession,
} from '../commands/focusCommands';
import { pauseTimer, resumeTimer, stopTimer } from '../commands/timerCommands';
import { executeCommand } from './executeCommand';
import { reconcileEffects } from './reconcileEffects';
import { runInBackground } from './runInBackground';

const COMMANDS_BY_ACTION_ID = {
  pauseFocusSession,
  resumeFocusSession,
  pauseTimer,
  resumeTimer,
  stopTimer,
};

const runAction = async (runtime, actionId, actionInput) => {
  const { status, store, error } = await runtime.openStore();
  if (status === 'failed') {
    throw error;
  }

  await store.dispatch(
    executeCommand(COMMANDS_BY_ACTION_ID[actionId], actionInput),
  );
  // executeCommand does not wait for side effects, and Android can stop the
  // process as soon as the headless task resolves.
  await store.dispatch(reconcileEffects());
};

/** Runs the command of each notification button, also when no screen is open. */
export const registerNotificationActions = runtime =>
  runtime.services.notifier.setActionHandler((actionId, actionInput) =>
    runInBackground(actionId, runAction(runtime, actionId, actionInput)),
  );
