import { isGoalReached } from '../../domain/focusPhases';
import i18n from '../../localization/i18n';

/** @param {FocusDay} focusDay */
export const formatFocusCaption = ({
  completedCount,
  focusSession,
  settings,
}) => {
  const goal = settings.focus.dailyGoal;
  const isFocusPhase = focusSession?.phase === 'focus';

  if (isGoalReached(completedCount, settings.focus)) {
    return isFocusPhase
      ? i18n.t('focus.caption.extraSession', { number: completedCount + 1 })
      : i18n.t('focus.caption.goalReached');
  }
  // A break that continues past midnight follows none of the new day's sessions.
  if (focusSession && !isFocusPhase && completedCount > 0) {
    return i18n.t('focus.caption.break', { number: completedCount, goal });
  }
  return i18n.t('focus.caption.session', { number: completedCount + 1, goal });
};
