import { DAY_MS, HOUR_MS } from '../domain/durations';
import { getLocalDay } from '../domain/localTime';
import { selectRecords } from './records';

// UTC offsets range from -12 h to +14 h.
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

/**
 * Returns, by start, the entries or focus sessions that can fall on the dates
 * from `fromDate` to `toDate`. The result is exact for records in the device's
 * zone, and a superset for others, which `sliceByDay` then clips.
 *
 * A record of up to 24 h starts at most 24 h before the range, so its index scan
 * is bounded on both sides and costs the same for any length of history. Longer
 * and open records are rare and have partial indexes.
 */
export const selectTimersInRange = (
  transaction,
  table,
  { clock, fromDate, toDate },
) => {
  const timeZone = clock.getTimeZone();
  const { startAt } = getLocalDay(clock, timeZone, fromDate);
  const { endAt } = getLocalDay(clock, timeZone, toDate);
  const wideStartAt = startAt - MAX_ZONE_DIFFERENCE_MS;
  const wideEndAt = endAt + MAX_ZONE_DIFFERENCE_MS;

  return selectRecords(
    transaction,
    table,
    `SELECT * FROM (
      SELECT * FROM ${table.name} INDEXED BY ${table.name}_by_time
        WHERE start_at >= ?1 - ${DAY_MS} AND start_at < ?2
          AND end_at >= ?1 AND end_at - start_at <= ${DAY_MS}
      UNION ALL
      SELECT * FROM ${table.name} INDEXED BY long_${table.name}
        WHERE end_at - start_at > ${DAY_MS} AND end_at > ?1 AND start_at < ?2
      UNION ALL
      SELECT * FROM ${table.name} INDEXED BY open_${table.name}
        WHERE end_at IS NULL AND start_at < ?2
    )
    WHERE time_zone <> ?3
      OR (start_at < ?5 AND (start_at >= ?4 OR end_at > ?4 OR end_at IS NULL))
    ORDER BY start_at`,
    [wideStartAt, wideEndAt, timeZone, startAt, endAt],
  );
};
