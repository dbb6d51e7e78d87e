import { sum } from 'd3-array';
import { HOURS, MINUTES_PER_HOUR } from '../durations';
import { clipIntervals, getUnionMs } from '../intervals';
import { getHourInterval } from '../localTime';
import { getMedianMinuteOfDay } from './getMedianMinuteOfDay';
import {
  filterSlicesByActivity,
  getDelta,
  getFirstStartMinute,
  getMeasure,
  getShiftMinutes,
  listStartMinutes,
  measureSlices,
} from './measures';

const countStartsByHour = slices => {
  const counts = HOURS.map(() => 0);
  for (const startMinute of listStartMinutes(slices)) {
    counts[Math.floor(startMinute / MINUTES_PER_HOUR)] += 1;
  }
  return counts;
};

const sumDurationsByHour = slices =>
  HOURS.map(hour => {
    const hourIntervals = slices.flatMap(({ day, intervals }) => {
      const { startAt, endAt } = getHourInterval(day, hour);
      return clipIntervals(intervals, startAt, endAt);
    });
    return getUnionMs(hourIntervals);
  });

const getMedianStartMinute = slicesByDay =>
  getMedianMinuteOfDay(
    slicesByDay.map(getFirstStartMinute).filter(minute => minute !== null),
  );

const summarizeRange = (slicesByDay, measure) => ({
  total: sum(slicesByDay, slices => measureSlices(slices, measure)),
  dayCount: slicesByDay.filter(slices => slices.length > 0).length,
  medianStartMinute: getMedianStartMinute(slicesByDay),
  hourlyValues:
    measure === 'count'
      ? countStartsByHour(slicesByDay.flat())
      : sumDurationsByHour(slicesByDay.flat()),
});

/**
 * Compares two `activities` over the result of `sliceByDay`. Each delta is the
 * second minus the first. If either has no duration, both are counted.
 */
export const compareActivities = (days, activities) => {
  const dailySlicesBySide = activities.map(activity =>
    days.map(day => filterSlicesByActivity(day.slices, activity)),
  );
  const [measureA, measureB] = activities.map((activity, sideIndex) =>
    getMeasure(activity, dailySlicesBySide[sideIndex].flat()),
  );
  const hasMixedMeasures = measureA !== measureB;
  const measure = hasMixedMeasures ? 'count' : measureA;
  const [sideA, sideB] = dailySlicesBySide.map(slicesByDay =>
    summarizeRange(slicesByDay, measure),
  );

  return {
    measure,
    hasMixedMeasures,
    sides: [sideA, sideB],
    totalDelta: getDelta([sideA.total, sideB.total], measure),
    dayCountDelta: sideB.dayCount - sideA.dayCount,
    shiftMinutes: getShiftMinutes([
      sideA.medianStartMinute,
      sideB.medianStartMinute,
    ]),
  };
};
