import {
  DAY_MS,
  HOURS_PER_DAY,
  MINUTE_MS,
  MINUTES_PER_HOUR,
} from '../domain/durations';
import { addDays, getWallTime, parseDate } from '../domain/localTime';
import { padTwoDigits } from './formatDuration';
import i18n from './i18n';

const HOURS_PER_HALF_DAY = 12;
const MONTH_FIRST_COUNTRY_CODES = ['US', 'CA', 'PH'];

const DAY_FIRST_PATTERNS = {
  full: 'weekday day month',
  fullWithYear: 'weekday day month year',
  medium: 'shortWeekday day month',
  mediumWithYear: 'shortWeekday day shortMonth year',
  short: 'day shortMonth',
  shortWithYear: 'day shortMonth year',
  monthYear: 'month year',
  month: 'shortMonth',
  weekday: 'shortWeekday',
  weekdayInitial: 'weekdayInitial',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  full: 'weekday, month day',
  fullWithYear: 'weekday, month day, year',
  medium: 'shortWeekday, month day',
  mediumWithYear: 'shortWeekday, shortMonth day, year',
  short: 'shortMonth day',
  shortWithYear: 'shortMonth day, year',
};

const WEEKDAY_NAMES = i18n.t('time.weekdays', { returnObjects: true });
const MONTH_NAMES = i18n.t('time.months', { returnObjects: true });
const ABBREVIATION_LENGTH = 3;

const getDateParts = date => {
  const utcDate = new Date(parseDate(date));
  const weekday = WEEKDAY_NAMES[utcDate.getUTCDay()];
  const month = MONTH_NAMES[utcDate.getUTCMonth()];

  return {
    weekday,
    shortWeekday: weekday.slice(0, ABBREVIATION_LENGTH),
    weekdayInitial: weekday[0],
    day: utcDate.getUTCDate(),
    month,
    shortMonth: month.slice(0, ABBREVIATION_LENGTH),
    year: utcDate.getUTCFullYear(),
  };
};

const getYear = date => date.split('-')[0];

const getTwelveHourParts = hour => ({
  hour: hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY,
  period: i18n.t(
    hour % HOURS_PER_DAY < HOURS_PER_HALF_DAY ? 'time.am' : 'time.pm',
  ),
});

const numberFormatsByDigitCount = new Map();

// Constructing an Intl.NumberFormat takes milliseconds on Hermes.
const getNumberFormat = maximumFractionDigits => {
  if (!numberFormatsByDigitCount.has(maximumFractionDigits)) {
    numberFormatsByDigitCount.set(
      maximumFractionDigits,
      new Intl.NumberFormat('en-US', { maximumFractionDigits }),
    );
  }
  return numberFormatsByDigitCount.get(maximumFractionDigits);
};

/** `device` is the LocaleSettings with `timeZone` and `todayDate`. */
export const createFormatters = (clock, device) => {
  const datePatterns = MONTH_FIRST_COUNTRY_CODES.includes(device.countryCode)
    ? MONTH_FIRST_PATTERNS
    : DAY_FIRST_PATTERNS;

  /** `style` is a key of DAY_FIRST_PATTERNS. */
  const formatDate = (date, style) => {
    const parts = getDateParts(date);
    return datePatterns[style].replace(/\w+/g, partName => parts[partName]);
  };

  /** Adds the year to 'full', 'medium' or 'short' outside the current year. */
  const formatDay = (date, style) =>
    formatDate(
      date,
      getYear(date) === getYear(device.todayDate) ? style : `${style}WithYear`,
    );

  const formatRelativeDay = (date, style) => {
    if (date === device.todayDate) {
      return i18n.t('time.today');
    }
    return date === addDays(device.todayDate, -1)
      ? i18n.t('time.yesterday')
      : formatDay(date, style);
  };

  /** Returns an axis label for `hour` (0 to 24), such as "06" or "6 AM". */
  const formatHour = hour => {
    if (device.uses24HourClock) {
      return padTwoDigits(hour);
    }
    const parts = getTwelveHourParts(hour);
    return `${parts.hour} ${parts.period}`;
  };

  const formatMinuteOfDay = minuteOfDay => {
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minute = padTwoDigits(Math.floor(minuteOfDay % MINUTES_PER_HOUR));
    if (device.uses24HourClock) {
      return `${padTwoDigits(hour)}:${minute}`;
    }
    const parts = getTwelveHourParts(hour);
    return `${parts.hour}:${minute} ${parts.period}`;
  };

  const formatTime = (timestampMs, timeZone = device.timeZone) =>
    formatMinuteOfDay(
      (getWallTime(clock, timeZone, timestampMs) % DAY_MS) / MINUTE_MS,
    );

  const formatNumber = (value, maximumFractionDigits = 2) => {
    const separators = {
      '.': device.decimalSeparator,
      ',': device.groupingSeparator,
    };
    return getNumberFormat(maximumFractionDigits)
      .format(value)
      .replace(/^-0$/, '0')
      .replace(/[.,]/g, separator => separators[separator]);
  };

  return {
    formatDate,
    formatDay,
    formatRelativeDay,
    formatHour,
    formatMinuteOfDay,
    formatTime,
    formatNumber,
  };
};
