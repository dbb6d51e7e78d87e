import { MINUTE_MS, MINUTES_PER_HOUR, SECOND_MS } from '../domain/durations';
import i18n from './i18n';

export const padTwoDigits = value => String(value).padStart(2, '0');

const splitDuration = durationMs => {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
};

/** Returns text such as "2h 5m", "2h", "42m" or "20s", rounded down. */
export const formatDuration = durationMs => {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0) {
    return i18n.t(minutes > 0 ? 'duration.hoursMinutes' : 'duration.hours', {
      hours,
      minutes,
    });
  }
  if (minutes === 0 && seconds > 0) {
    return i18n.t('duration.seconds', { seconds });
  }
  return i18n.t('duration.minutes', { minutes });
};

/** Returns digits such as "05:12" or "1:45:12", rounded down. */
export const formatTimerDigits = durationMs => {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const digits = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${digits}` : digits;
};
