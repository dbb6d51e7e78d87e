import { getFocusCountdown } from '../domain/focusCountdown';

/**
 * Returns the content of the Live Activity, or null if there should be none.
 *
 * @param {ActiveState} activeState
 */
export const getLiveActivityState = activeState => {
  const countdown = getFocusCountdown(activeState);
  if (countdown === null) {
    return null;
  }

  const { showsNamesOnLockScreen, focus } = activeState.settings;
  const showsGoalLabel = showsNamesOnLockScreen && focus.goalLabel !== '';
  return { countdown, goalLabel: showsGoalLabel ? focus.goalLabel : null };
};
