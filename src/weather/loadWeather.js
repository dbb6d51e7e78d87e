import { group } from 'd3-array';
import { DAY_MS } from '../domain/durations';
import {
  addDays,
  getWallDate,
  listDates,
  parseDate,
} from '../domain/localTime';
import { appendToNetworkLog } from './networkLog';
import { needsFetch, readCachedDay, writeCachedDay } from './weatherCache';

const FORECAST_HISTORY_DAYS = 92;

/** Splits ascending `dates` into consecutive ranges that each have one host. */
const splitIntoRanges = (dates, now) => {
  const firstForecastDate = addDays(getWallDate(now), -FORECAST_HISTORY_DAYS);
  const ranges = [];
  for (const date of dates) {
    const last = ranges.at(-1);
    if (
      last &&
      addDays(last.toDate, 1) === date &&
      date !== firstForecastDate
    ) {
      last.toDate = date;
    } else {
      ranges.push({
        fromDate: date,
        toDate: date,
        isArchive: date < firstForecastDate,
      });
    }
  }
  return ranges;
};

const fetchIntoCache = async (services, range, now) => {
  const samples = await services.weatherSource.fetchSamples(range, request =>
    appendToNetworkLog(services, request),
  );
  // Hours after now are forecasts, which the charts never show.
  const samplesByMidnight = group(
    samples.filter(sample => sample.at <= now),
    sample => sample.at - (sample.at % DAY_MS),
  );
  for (const date of listDates(range.fromDate, range.toDate)) {
    writeCachedDay(services.keyValueStorage, range, date, {
      fetchedAt: now,
      samples: samplesByMidnight.get(parseDate(date)) ?? [],
    });
  }
};

/**
 * Fetches the missing and provisional days, then reads the range from the cache.
 *
 * @returns {Promise<{ samples: WeatherSample[], isOffline: boolean }>}
 */
export const loadWeather = async (services, { lat, lon, startAt, endAt }) => {
  const now = services.clock.getCurrentTime();
  const dates = listDates(
    getWallDate(startAt),
    getWallDate(Math.min(endAt - 1, now)),
  );
  const readDay = date =>
    readCachedDay(services.keyValueStorage, { lat, lon }, date);

  const daysByDate = new Map(dates.map(date => [date, readDay(date)]));
  const staleDates = dates.filter(date =>
    needsFetch(date, daysByDate.get(date), now),
  );
  const results = await Promise.allSettled(
    splitIntoRanges(staleDates, now).map(range =>
      fetchIntoCache(services, { ...range, lat, lon }, now),
    ),
  );

  // `fetchIntoCache` has replaced these days, unless its request failed.
  staleDates.forEach(date => daysByDate.set(date, readDay(date)));

  return {
    samples: dates
      .flatMap(date => daysByDate.get(date)?.samples ?? [])
      .filter(({ at }) => at >= startAt && at < endAt),
    isOffline: results.some(({ status }) => status === 'rejected'),
  };
};
