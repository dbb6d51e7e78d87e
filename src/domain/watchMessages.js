import { z } from 'zod';
import { MINUTES_PER_DAY } from './durations';
import { isKnownTimeZone } from './localTime';

// docs/watch-protocol.md defines these messages.
export const WATCH_PROTOCOL_VERSION = 1;

const MAX_ID_LENGTH = 128;
const MAX_TIMESTAMP_MS = Date.UTC(2200, 0);

// A running timer has no endAt, and a paused timer's last pause has none either.
const OPEN_BOUNDARY_COUNTS = {
  running: 1,
  paused: 2,
  stopped: 0,
  autoStopped: 0,
};

const hasOrderedBoundaries = ({ state, startAt, endAt, pauses }) => {
  const boundaries = [
    startAt,
    ...pauses.flatMap(pause => [pause.startAt, pause.endAt]),
    endAt,
  ];
  const closedCount = boundaries.length - OPEN_BOUNDARY_COUNTS[state];

  return boundaries.every((boundary, index) => {
    if (index >= closedCount) {
      return boundary === null;
    }
    return (
      index === 0 || (boundary !== null && boundary >= boundaries[index - 1])
    );
  });
};

const hasDurationOfKind = ({ kind, startAt, endAt }) =>
  kind === 'moment' ? endAt === startAt : endAt !== startAt;

// Swift's JSONEncoder omits the key of a nil value.
const defaultToNull = schema => schema.nullable().default(null);

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);

// It implies every CHECK constraint of the entries table, so that no record can
// roll back the merge of the others.
const recordSchema = z
  .object({
    id: idSchema,
    activityId: idSchema,
    kind: z.enum(['moment', 'timed']),
    state: z.enum(Object.keys(OPEN_BOUNDARY_COUNTS)),
    startAt: timestampSchema,
    endAt: defaultToNull(timestampSchema),
    pauses: z.array(
      z.object({
        startAt: timestampSchema,
        endAt: defaultToNull(timestampSchema),
      }),
    ),
    timeZone: idSchema,
    autoStopMinutes: defaultToNull(z.int().min(1).max(MINUTES_PER_DAY)),
    updatedAt: timestampSchema,
    deviceId: idSchema,
  })
  .refine(
    hasOrderedBoundaries,
    'pauses and endAt must be ordered and match state',
  )
  .refine(hasDurationOfKind, 'endAt must equal startAt only for a moment');

const batchSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  batchId: idSchema,
  datasetId: idSchema,
  records: z.array(recordSchema),
});

// Every later read of an entry resolves its zone, and would fail on this one.
const assertKnownTimeZone = (clock, { timeZone }) => {
  if (!isKnownTimeZone(clock, timeZone)) {
    throw new RangeError(`timeZone must be an IANA name, received ${timeZone}`);
  }
};

/** Throws if `message` is malformed, has another version or an unknown zone. */
export const parseChangeBatch = (message, clock) => {
  const batch = batchSchema.parse(JSON.parse(message));
  batch.records.forEach(record => assertKnownTimeZone(clock, record));
  return batch;
};

/** Returns the timing and state of `entry`, without its values, note or photos. */
export const getWatchRecord = entry =>
  Object.fromEntries(
    Object.keys(recordSchema.shape).map(key => [key, entry[key]]),
  );
