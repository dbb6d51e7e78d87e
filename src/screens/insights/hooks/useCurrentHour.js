import { useMemo } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import {
  HOUR_MS,
  HOURS_PER_DAY,
  MINUTES_PER_HOUR,
} from '../../../domain/durations';
import { getLocalDay, getMinuteOfDay } from '../../../domain/localTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

/** Returns today's wall-clock `hour` (0 to 23) and its `startAt`. */
export const useCurrentHour = () => {
  const { clock } = useServices();
  const { timeZone, todayDate } = useDevice();
  const today = useMemo(
    () => getLocalDay(clock, timeZone, todayDate),
    [clock, timeZone, todayDate],
  );
  const startAt = useCurrentTime(HOUR_MS, today.startAt);
  const hour = Math.floor(getMinuteOfDay(today, startAt) / MINUTES_PER_HOUR);

  // The tick at midnight can precede the change of todayDate.
  return { hour: Math.min(hour, HOURS_PER_DAY - 1), startAt };
};
