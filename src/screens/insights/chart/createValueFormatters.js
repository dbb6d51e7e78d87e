import { HOUR_MS } from '../../../domain/durations';
import { formatDuration } from '../../../localization/formatDuration';
import i18n from '../../../localization/i18n';

const SMALL_COUNT_LIMIT = 100;

// A tick has room for a symbol, but not for the name of a unit.
const TICK_UNIT_NAMES = ['duration', 'percent', 'celsius', 'fahrenheit'];

// Hermes on iOS has no compact number notation.
const TICK_MAGNITUDES = [
  { minimum: 1e6, divisor: 1e6, key: 'insights.ticks.millions' },
  { minimum: 1e4, divisor: 1e3, key: 'insights.ticks.thousands' },
];

/** Each formatter takes a value that is already in `displayUnit`. */
export const createValueFormatters = (metric, displayUnit, formatNumber) => {
  const formatValue = (value, fractionDigits = displayUnit.fractionDigits) => {
    if (displayUnit.name === 'duration') {
      return formatDuration(value);
    }
    return i18n
      .t(`insights.units.${displayUnit.name}`, {
        value: formatNumber(value, fractionDigits),
        unit: metric.unitLabel,
      })
      .trim();
  };

  /** The average of a small count needs a fraction, such as 0.4 reflections. */
  const formatAverage = value => {
    const isSmallCount =
      displayUnit.name === 'count' && value < SMALL_COUNT_LIMIT;
    return formatValue(value, isSmallCount ? 1 : displayUnit.fractionDigits);
  };

  const formatTick = value => {
    const isZeroDuration = displayUnit.name === 'duration' && value === 0;
    if (TICK_UNIT_NAMES.includes(displayUnit.name) && !isZeroDuration) {
      return formatValue(value);
    }
    const magnitude = TICK_MAGNITUDES.find(
      ({ minimum }) => Math.abs(value) >= minimum,
    );
    return magnitude
      ? i18n.t(magnitude.key, {
          value: formatNumber(value / magnitude.divisor),
        })
      : formatNumber(value);
  };

  /** Returns the length of the longest text near `value`, such as "2h 59m" for 2h. */
  const countMaxCharacters = value => {
    if (displayUnit.name === 'duration') {
      return formatValue(value - (value % HOUR_MS) + HOUR_MS - 1).length;
    }
    const { fractionDigits } = displayUnit;
    const fractionLength = fractionDigits > 0 ? fractionDigits + 1 : 0;
    return formatValue(value, 0).length + fractionLength;
  };

  return { formatValue, formatAverage, formatTick, countMaxCharacters };
};
