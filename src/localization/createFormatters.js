import { UTCDate } from '@date-fns/utc/date';
import { format } from 'date-fns/format';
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
  full: 'EEEE d MMMM',
  fullWithYear: 'EEEE d MMMM yyyy',
  medium: 'EEE d MMMM',
  mediumWithYear: 'EEE d MMM yyyy',
  dayMonth: 'd MMMM',
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  monthYear: 'MMMM yyyy',
  month: 'MMM',
  weekday: 'EEE',
  weekdayInitial: 'EEEEE',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  full: 'EEEE, MMMM d',
  fullWithYear: 'EEEE, MMMM d, yyyy',
  medium: 'EEE, MMMM d',
  mediumWithYear: 'EEE, MMM d, yyyy',
  dayMonth: 'MMMM d',
  short: 'MMM d',
  shortWithYear: 'MMM d, yyyy',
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
  const formatDate = (date, style) =>
    format(new UTCDate(parseDate(date)), datePatterns[style]);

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
