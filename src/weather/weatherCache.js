import { difference } from 'd3-array';
import { DAY_MS, HOUR_MS, HOURS_PER_DAY } from '../domain/durations';
import { parseDate } from '../domain/localTime';

const KEY_PREFIX = 'weather:';

// MMKV decrypts all of its values on launch, and a day has about 3 KB.
const MAX_CACHED_DAY_COUNT = 730;

// Models revise recent hours, and the archive fills missing ones within a week.
const REVISION_PERIOD_MS = 6 * HOUR_MS;
const BACKFILL_PERIOD_MS = 7 * DAY_MS;

const getPositionPrefix = ({ lat, lon }) => `${KEY_PREFIX}${lat},${lon}:`;

/** Returns `{ fetchedAt, samples }` for the UTC `date`, or null. */
export const readCachedDay = (keyValueStorage, position, date) =>
  keyValueStorage.getItem(getPositionPrefix(position) + date);

export const writeCachedDay = (keyValueStorage, position, date, cachedDay) =>
  keyValueStorage.setItem(getPositionPrefix(position) + date, cachedDay);

/** Keeps only the latest days of `position`, and none if that is null. */
export const deleteUnusedDays = (keyValueStorage, position) => {
  const keys = keyValueStorage
    .listKeys()
    .filter(key => key.startsWith(KEY_PREFIX));
  const retainedKeys = keys
    .filter(
      key => position !== null && key.startsWith(getPositionPrefix(position)),
    )
    .sort()
    .slice(-MAX_CACHED_DAY_COUNT);

  for (const key of difference(keys, retainedKeys)) {
    keyValueStorage.removeItem(key);
  }
};

const isComplete = samples =>
  samples.length === HOURS_PER_DAY &&
  samples.every(sample => !Object.values(sample).includes(null));

/** A day with provisional hours is fetched at most once in each clock hour. */
export const needsFetch = (date, cachedDay, now) => {
  // A day that was fetched while the clock was ahead can contain forecasts.
  if (cachedDay === null || cachedDay.fetchedAt > now) {
    return true;
  }
  const { fetchedAt, samples } = cachedDay;
  const finalAt =
    parseDate(date) +
    DAY_MS +
    (isComplete(samples) ? REVISION_PERIOD_MS : BACKFILL_PERIOD_MS);
  return (
    fetchedAt < finalAt &&
    Math.floor(fetchedAt / HOUR_MS) !== Math.floor(now / HOUR_MS)
  );
};
