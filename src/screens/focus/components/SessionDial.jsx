import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/DeviceContext';
import { ceilToSecond, SECOND_MS } from '../../../domain/durations';
import { getPhaseDeadline, getRemainingMs } from '../../../domain/focusPhases';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { PHASE_COLORS } from '../phaseColors';
import Dial from './Dial';

const PAUSED_COLOR = 'slate';

/** The only part of the screen that renders every second. */
const SessionDial = ({ focusDay }) => {
  const { focusSession: session, nextBreak, now: readAt } = focusDay;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isScreenFocused = useIsFocused();
  const deadline = getPhaseDeadline(session);
  const now = Math.max(useCurrentTime(SECOND_MS, deadline ?? readAt), readAt);

  const isPaused = session.state === 'paused';
  const isPlaying = isScreenFocused && !isPaused;

  const formatDetail = () => {
    if (isPaused) {
      return t('focus.dial.paused');
    }
    const key = nextBreak
      ? `focus.dial.next.${nextBreak.phase}`
      : 'focus.dial.breakEnd';
    return t(key, { time: formatTime(deadline) });
  };

  return (
    <Dial
      title={t(`focus.phases.${session.phase}`)}
      detail={formatDetail()}
      color={isPaused ? PAUSED_COLOR : PHASE_COLORS[session.phase]}
      durationMs={session.plannedSec * SECOND_MS}
      remainingMs={ceilToSecond(getRemainingMs(session, now))}
      isPlaying={isPlaying}
      // The query runs again on foreground, which changes `readAt`.
      ringKey={`${session.id}:${isPlaying}:${readAt}`}
    />
  );
};

export default SessionDial;
