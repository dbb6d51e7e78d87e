import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/durations';

const CYCLES = {
  season: { periodDays: 365.25, peakDay: 205 },
  daylight: { periodDays: 1, peakDay: 0.55 },
  slowStorm: { periodDays: 6.7 },
  fastStorm: { periodDays: 2.9 },
  warmSpell: { periodDays: 9.3 },
  clouds: { periodDays: 0.4 },
};
const FULL_CLOUD_COVER = 100;
const SUNSHINE_SECONDS_PER_PERCENT = HOUR_MS / SECOND_MS / FULL_CLOUD_COVER;
const MIN_SUNSHINE_DAYLIGHT = 0.2;
const MIN_RAIN_CLOUD_COVER = 58;
const CLOUD_COVER_PER_RAIN_MM = 25;
const WIND_PER_CHILL_DEGREE = 8;

/** Returns a value from -1 to 1 that peaks `peakDay` days into each period. */
const getCycleValue = (at, { periodDays, peakDay = 0 }) =>
  Math.cos((2 * Math.PI * (at / DAY_MS - peakDay)) / periodDays);

const roundToTenth = value => Number(value.toFixed(1));

/**
 * Returns a deterministic WeatherSample. Each linear formula is the quantity's
 * mean plus an amplitude for each cycle.
 */
export const createWeatherSample = at => {
  const season = getCycleValue(at, CYCLES.season);
  const daylight = getCycleValue(at, CYCLES.daylight);
  const warmSpell = getCycleValue(at, CYCLES.warmSpell);
  const clouds = getCycleValue(at, CYCLES.clouds);
  const storm =
    0.6 * getCycleValue(at, CYCLES.slowStorm) +
    0.4 * getCycleValue(at, CYCLES.fastStorm);

  const temperature =
    17 + 6 * season + 3.5 * daylight + 2.5 * warmSpell - storm;
  const cloudCover = Math.round(50 + 38 * storm + 12 * clouds);
  const wind = 14 + 7 * storm + 3 * daylight;
  const rainCloudCover = Math.max(0, cloudCover - MIN_RAIN_CLOUD_COVER);
  const sunshineSeconds =
    SUNSHINE_SECONDS_PER_PERCENT * (FULL_CLOUD_COVER - cloudCover);

  return {
    at,
    temperature: roundToTenth(temperature),
    feelsLike: roundToTenth(temperature - wind / WIND_PER_CHILL_DEGREE),
    humidity: Math.round(72 + 12 * storm - 11 * daylight),
    cloudCover,
    wind: roundToTenth(wind),
    pressure: roundToTenth(1016 - 9 * storm),
    precipitation: roundToTenth(rainCloudCover / CLOUD_COVER_PER_RAIN_MM),
    sunshine: daylight > MIN_SUNSHINE_DAYLIGHT ? sunshineSeconds : 0,
  };
};
