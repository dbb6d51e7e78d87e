import { addListener } from '@reduxjs/toolkit';
import { DAY_MS } from '../../domain/durations';
import { applyDeadlines } from '../executeCommand';
import { nextDeadlineChanged } from '../reconcileEffects';
import { runInBackground } from '../runInBackground';

/** Keeps one timeout, for the earliest auto-stop or phase end. */
export const subscribeToDeadlines =
  () =>
  (dispatch, _getState, { clock }) => {
    let timeoutId;

    const scheduleTimeout = ({ payload: deadline }) => {
      clearTimeout(timeoutId);
      if (deadline !== null) {
        // A delay over 2^31 ms would overflow and fire at once.
        const delayMs = Math.min(deadline - clock.getCurrentTime(), DAY_MS);
        timeoutId = setTimeout(
          () => runInBackground('applyDeadlines', dispatch(applyDeadlines())),
          delayMs,
        );
      }
    };

    const removeListener = dispatch(
      addListener({
        actionCreator: nextDeadlineChanged,
        effect: scheduleTimeout,
      }),
    );

    return () => {
      removeListener();
      clearTimeout(timeoutId);
    };
  };
