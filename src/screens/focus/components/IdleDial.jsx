import { useTranslation } from 'react-i18next';
import { getPhaseDurationMs, isGoalReached } from '../../../domain/focusPhases';
import { PHASE_COLORS } from '../phaseColors';
import Dial from './Dial';

const IdleDial = ({ focusDay: { completedCount, settings } }) => {
  const { t } = useTranslation();
  const durationMs = getPhaseDurationMs('focus', settings.focus);
  const isReached = isGoalReached(completedCount, settings.focus);

  return (
    <Dial
      title={t(isReached ? 'focus.dial.goalReached' : 'focus.dial.ready')}
      detail={t(
        isReached ? 'focus.dial.goalReachedDetail' : 'focus.dial.readyDetail',
      )}
      color={PHASE_COLORS.focus}
      durationMs={durationMs}
      remainingMs={durationMs}
      isPlaying={false}
    />
  );
};

export default IdleDial;
