import { max, min } from 'd3-array';
import { MINUTE_MS } from '../../../domain/durations';
import { formatDuration } from '../../../localization/formatDuration';
import i18n from '../../../localization/i18n';
import { formatAmount } from '../formatAmount';

/** Returns the text alternative of the line and timeline of `series`. */
export const describeTimeline = (series, formatMinuteOfDay) => {
  const { title, totalText, minuteRanges } = series;
  if (minuteRanges.length === 0) {
    return i18n.t('compare.emptySeries', { title });
  }
  return i18n.t('compare.days.timeline', {
    title,
    total: totalText,
    start: formatMinuteOfDay(min(minuteRanges, range => range.startMinute)),
    end: formatMinuteOfDay(max(minuteRanges, range => range.endMinute)),
  });
};

/** Returns "+25m" for the `style` 'signed', and "up 25m" for 'spoken'. */
export const formatDelta = ({ delta, totals, measure }, style) => {
  if (delta === 0) {
    return i18n.t('compare.days.delta.zero', {
      amount: formatAmount(totals.at(-1), measure),
    });
  }
  const direction = delta > 0 ? 'increase' : 'decrease';
  return i18n.t(`compare.days.delta.${style}.${direction}`, {
    amount: formatAmount(Math.abs(delta), measure),
  });
};

const describeShift = ({ shiftMinutes, measure }) => {
  if (shiftMinutes === 0) {
    return i18n.t(`compare.days.shift.${measure}.zero`);
  }
  const direction = shiftMinutes < 0 ? 'earlier' : 'later';
  return i18n.t(`compare.days.shift.${measure}.${direction}`, {
    duration: formatDuration(Math.abs(shiftMinutes) * MINUTE_MS),
  });
};

/** Describes the shift of a DayDifference, or its totals if it has no shift. */
export const describeDifference = (difference, [dayTitleA, dayTitleB]) => {
  if (difference.shiftMinutes !== null) {
    return describeShift(difference);
  }
  const [totalA, totalB] = difference.totals;
  if (totalA === 0 || totalB === 0) {
    return i18n.t('compare.days.oneDayOnly', {
      day: totalA === 0 ? dayTitleB : dayTitleA,
    });
  }
  return i18n.t('compare.days.totalChange', {
    from: formatAmount(totalA, difference.measure),
    to: formatAmount(totalB, difference.measure),
  });
};
