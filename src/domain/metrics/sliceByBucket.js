import { sliceByDay } from '../daySlices';
import { clipIntervals } from '../intervals';
import { listDates } from '../localTime';
import { getHourBucket, HOURS, isHourlyRange } from './chartRanges';

const narrowSliceToHour = ({ record, day, intervals }, hour) => {
  const { startAt, endAt } = getHourBucket(day, hour);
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

export const isStartSlice = ({ record, day }) =>
  record.startAt >= day.startAt && record.startAt < day.endAt;
