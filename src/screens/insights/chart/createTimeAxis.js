import { range as listIntegers } from 'd3-array';
import {
  HOURS_PER_DAY,
  MINUTES_PER_HOUR,
  TICK_HOURS,
} from '../../../domain/durations';
import {
  countBuckets,
  isHourlyRange,
  RANGE_DAY_COUNTS,
} from '../../../domain/metrics/chartRanges';
import { addDays } from '../../../domain/localTime';
import i18n from '../../../localization/i18n';

const DATE_TICK_POSITIONS = [0, 1 / 3, 2 / 3, 1];

/**
 * @typedef {object} TimeAxis
 * @property {string} fromDate
 * @property {boolean} isHourly
 * @property {number} bucketCount
 * @property {Array<{ position: number, label: string }>} ticks Positions are 0 to 1.
 * @property {(index: number) => string} formatBucket
 */

const createHourLabels = ({ formatHour, formatMinuteOfDay }) => ({
  ticks: TICK_HOURS.map(hour => ({
    position: hour / HOURS_PER_DAY,
    label: formatHour(hour),
  })),
  formatBucket: hour =>
    i18n.t('insights.interval', {
      start: formatMinuteOfDay(hour * MINUTES_PER_HOUR),
      end: formatMinuteOfDay((hour + 1) * MINUTES_PER_HOUR),
    }),
});

const createDayLabels = (
  { formatDate, formatRelativeDay },
  fromDate,
  dayCount,
) => {
  const getWeekdayTick = index => ({
    position: (index + 0.5) / dayCount,
    label: formatDate(addDays(fromDate, index), 'weekday'),
  });
  const getDateTick = position => {
    const index = Math.round(position * (dayCount - 1));
    return { position, label: formatDate(addDays(fromDate, index), 'short') };
  };

  return {
    ticks:
      dayCount === RANGE_DAY_COUNTS.week
        ? listIntegers(dayCount).map(getWeekdayTick)
        : DATE_TICK_POSITIONS.map(getDateTick),
    formatBucket: index => formatRelativeDay(addDays(fromDate, index), 'full'),
  };
};

/** @returns {TimeAxis} */
export const createTimeAxis = (range, formatters) => {
  const isHourly = isHourlyRange(range);
  const bucketCount = countBuckets(range);
  const labels = isHourly
    ? createHourLabels(formatters)
    : createDayLabels(formatters, range.fromDate, bucketCount);

  return { fromDate: range.fromDate, isHourly, bucketCount, ...labels };
};
