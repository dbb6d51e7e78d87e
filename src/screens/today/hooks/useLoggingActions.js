import { startTransition, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { logMoment } from '../../../commands/entryCommands';
import { runQuickAction } from '../../../commands/runQuickAction';
import {
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
  switchTimer,
} from '../../../commands/timerCommands';
import { undoLogResult } from '../../../commands/undoLogResult';
import { useServices } from '../../../context/ServicesContext';
import { executeCommand } from '../../../store/executeCommand';
import { runWithErrorToast, showSuccessToast } from '../../../utils/toasts';

/**
 * Returns Today's handlers as one stable object, so that memoised cards do not
 * re-render. `setLogResult` receives a LogResult, or null when it is dismissed.
 */
export const useLoggingActions = setLogResult => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();

  return useMemo(() => {
    // Resolves to undefined after a failure, and to null if nothing changed.
    const runCommand = async (command, input, onChange) => {
      const { value } = await runWithErrorToast(() =>
        dispatch(executeCommand(command, input)),
      );
      if (value) {
        haptics.playImpact();
        onChange?.(value);
      }
      return value;
    };

    // As a transition, mounting the sheet does not delay the new count and marker.
    const showLogResult = logResult =>
      startTransition(() => setLogResult(logResult));
    const showEntry = entry => showLogResult({ entry });
    const dismissLogResult = () => setLogResult(null);

    return {
      showEntry,
      dismissLogResult,
      logMoment: activityId => runCommand(logMoment, { activityId }, showEntry),
      startTimer: activityId => runCommand(startTimer, { activityId }),
      pauseTimer: entryId => runCommand(pauseTimer, { entryId }),
      resumeTimer: entryId => runCommand(resumeTimer, { entryId }),
      stopTimer: entryId => runCommand(stopTimer, { entryId }, showLogResult),
      switchTimer: (entryId, activityId) =>
        runCommand(switchTimer, { entryId, activityId }, showLogResult),
      runQuickAction: async (quickActionId, activityName) => {
        const input = { quickActionId };
        if ((await runCommand(runQuickAction, input, showEntry)) === null) {
          showSuccessToast(
            t('today.timer.alreadyOpen', { name: activityName }),
          );
        }
      },
      undoLogResult: logResult =>
        runWithErrorToast(() =>
          dispatch(executeCommand(undoLogResult, logResult)),
        ),
    };
  }, [dispatch, haptics, setLogResult, t]);
};
