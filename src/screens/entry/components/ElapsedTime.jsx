import AppText from '../../../components/AppText';
import { SECOND_MS } from '../../../domain/durations';
import { sumDurations } from '../../../domain/intervals';
import { getActiveMs } from '../../../domain/timers';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatTimerDigits } from '../../../localization/formatDuration';

const RunningDigits = ({ entry }) => {
  // With this origin, each tick falls on a whole second of active time.
  const originAt = entry.startAt + sumDurations(entry.pauses);
  const now = useCurrentTime(SECOND_MS, originAt);
  return formatTimerDigits(getActiveMs(entry, now));
};

/** The active time of an open entry. Only its digits re-render on a tick. */
const ElapsedTime = ({ entry, ...textProps }) => (
  <AppText role="timer" isTabular {...textProps}>
    {entry.state === 'running' ? (
      <RunningDigits entry={entry} />
    ) : (
      formatTimerDigits(getActiveMs(entry, entry.pauses.at(-1).startAt))
    )}
  </AppText>
);

export default ElapsedTime;
