import { sliceByDay } from '../daySlices';
import { HOURS } from '../durations';
import { clipIntervals } from '../intervals';
import { getHourInterval, listDates } from '../localTime';
import { isHourlyRange } from './chartRanges';

const narrowSliceToHour = ({ record, day, intervals }, hour) => {
  const { startAt, endAt } = getHourInterval(day, hour);
  return {
    record,
    day: { ...day, startAt, endAt },
    intervals: clipIntervals(intervals, startAt, endAt),
  };
};

/**
 * Returns the slices of `records` for each bucket of `range`. An hour has all
 * slices of its day, with their `day` bounds and `intervals` narrowed to it.
 *
 * @returns {DaySlice[][]}
 */
export const sliceByBucket = ({ clock, records, range, now }) => {
  const dates = listDates(range.fromDate, range.toDate);
  const days = sliceByDay({ clock, records, dates, now });
  if (!isHourlyRange(range)) {
    return days.map(day => day.slices);
  }
  return HOURS.map(hour =>
    days[0].slices.map(slice => narrowSliceToHour(slice, hour)),
  );
};
