import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faCircleStop } from '@fortawesome/free-solid-svg-icons/faCircleStop';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudMoon } from '@fortawesome/free-solid-svg-icons/faCloudMoon';
import { faCloudRain } from '@fortawesome/free-solid-svg-icons/faCloudRain';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faDumbbell } from '@fortawesome/free-solid-svg-icons/faDumbbell';
import { faFeather } from '@fortawesome/free-solid-svg-icons/faFeather';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faGauge } from '@fortawesome/free-solid-svg-icons/faGauge';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faLungs } from '@fortawesome/free-solid-svg-icons/faLungs';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPercent } from '@fortawesome/free-solid-svg-icons/faPercent';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faShoePrints } from '@fortawesome/free-solid-svg-icons/faShoePrints';
import { faStairs } from '@fortawesome/free-solid-svg-icons/faStairs';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faTemperatureLow } from '@fortawesome/free-solid-svg-icons/faTemperatureLow';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { faWaveSquare } from '@fortawesome/free-solid-svg-icons/faWaveSquare';
import { faWeightScale } from '@fortawesome/free-solid-svg-icons/faWeightScale';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';

/**
 * @typedef {object} Metric
 * @property {string} id Stored in the `chartPrefs` setting.
 * @property {'logs' | 'focus' | 'health' | 'weather' | 'calendar' | 'custom'} source
 * @property {'sum' | 'mean' | 'max'} aggregation Combines a bucket's samples.
 * @property {string} unit The unit of its series, a key of UNITS.
 * @property {object} icon
 * @property {string} color An argument of the theme's `getAccent`.
 */

// Columns: id, aggregation, unit, icon, color.
const METRIC_ROWS_BY_SOURCE = {
  logs: [
    ['hoursLogged', 'sum', 'duration', faClock, 'blue'],
    ['moments', 'sum', 'count', faCircleDot, 'amber'],
    ['timersStarted', 'sum', 'count', faPlay, 'teal'],
    ['longestTimer', 'max', 'duration', faStopwatch, 'violet'],
    ['pausedTime', 'sum', 'duration', faPause, 'slate'],
    ['reflections', 'sum', 'count', faFeather, 'brown'],
  ],
  focus: [
    ['focusTime', 'sum', 'duration', faBullseye, 'green'],
    ['completedSessions', 'sum', 'count', faCircleCheck, 'green'],
    ['endedSessions', 'sum', 'count', faCircleStop, 'coral'],
    ['completionRate', 'mean', 'percent', faPercent, 'olive'],
    ['breakTime', 'sum', 'duration', faMugHot, 'teal'],
  ],
  health: [
    ['steps', 'sum', 'count', faShoePrints, 'coral'],
    ['distance', 'sum', 'meters', faRoute, 'teal'],
    ['activeEnergy', 'sum', 'kilocalories', faFire, 'amber'],
    ['exerciseTime', 'sum', 'minutes', faDumbbell, 'olive'],
    ['floors', 'sum', 'count', faStairs, 'brown'],
    ['heartRate', 'mean', 'beatsPerMinute', faHeartPulse, 'rose'],
    ['restingHeartRate', 'mean', 'beatsPerMinute', faHeart, 'rose'],
    ['heartRateVariability', 'mean', 'milliseconds', faWaveSquare, 'rose'],
    ['sleep', 'sum', 'duration', faMoon, 'violet'],
    ['deepSleep', 'sum', 'duration', faBed, 'violet'],
    ['remSleep', 'sum', 'duration', faCloudMoon, 'violet'],
    ['respiratoryRate', 'mean', 'breathsPerMinute', faLungs, 'teal'],
    ['bloodOxygen', 'mean', 'percent', faDroplet, 'coral'],
    ['weight', 'mean', 'kilograms', faWeightScale, 'slate'],
  ],
  weather: [
    ['temperature', 'mean', 'celsius', faTemperatureHalf, 'amber'],
    ['feelsLike', 'mean', 'celsius', faTemperatureLow, 'coral'],
    ['humidity', 'mean', 'percent', faWater, 'teal'],
    ['precipitation', 'sum', 'millimeters', faCloudRain, 'blue'],
    ['cloudCover', 'mean', 'percent', faCloud, 'slate'],
    ['wind', 'mean', 'kilometersPerHour', faWind, 'teal'],
    ['pressure', 'mean', 'hectopascals', faGauge, 'violet'],
    ['sunshine', 'sum', 'seconds', faSun, 'amber'],
  ],
  calendar: [
    ['events', 'sum', 'count', faCalendarDay, 'slate'],
    ['scheduledTime', 'sum', 'minutes', faCalendarCheck, 'slate'],
  ],
};

/** @type {Metric[]} Each title is the string `insights.metrics.<id>`. */
export const BUILT_IN_METRICS = Object.entries(METRIC_ROWS_BY_SOURCE).flatMap(
  ([source, rows]) =>
    rows.map(([id, aggregation, unit, icon, color]) => ({
      id,
      source,
      aggregation,
      unit,
      icon,
      color,
    })),
);
