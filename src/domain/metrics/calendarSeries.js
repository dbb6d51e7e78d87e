import { sum } from 'd3-array';
import { getWallHour, isHourlyRange } from './chartRanges';

/**
 * Returns the Series of each calendar metric. A day that was not read is a gap,
 * and today counts up to the current hour.
 */
export const getCalendarSeries = ({
  clock,
  now,
  range,
  buckets,
  calendarDays,
}) => {
  const calendarDaysByDate = new Map(calendarDays.map(day => [day.date, day]));
  const currentHour = getWallHour(clock, clock.getTimeZone(), now);

  const getSeries = property =>
    buckets.map((bucket, index) => {
      const calendarDay = calendarDaysByDate.get(bucket.date);
      if (!calendarDay || !bucket.hasStarted) {
        return null;
      }
      const hourlyValues = calendarDay[property];
      if (isHourlyRange(range)) {
        return hourlyValues[index];
      }
      return sum(
        bucket.endAt > now
          ? hourlyValues.slice(0, currentHour + 1)
          : hourlyValues,
      );
    });

  return {
    events: getSeries('eventCounts'),
    scheduledTime: getSeries('scheduledMinutes'),
  };
};
