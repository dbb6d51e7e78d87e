import { useMemo } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { MINUTE_MS } from '../../../domain/durations';
import { getWallHour } from '../../../domain/metrics/chartRanges';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

// In every zone, an hour starts on a quarter hour of UTC.
const TICK_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the device's wall-clock hour, from 0 to 23. */
export const useCurrentHour = () => {
  const { clock } = useServices();
  const { timeZone } = useDevice();
  const now = useCurrentTime(TICK_INTERVAL_MS);

  return useMemo(
    () => getWallHour(clock, timeZone, now),
    [clock, timeZone, now],
  );
};
