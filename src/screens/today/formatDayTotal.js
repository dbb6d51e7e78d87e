import { floorToMinute } from '../../domain/durations';
import { formatDuration } from '../../localization/formatDuration';

/** Today's totals update once a minute, so a count of seconds would be stale. */
export const formatDayTotal = totalMs => formatDuration(floorToMinute(totalMs));
