/**
 * The records of format version 1. Released files must stay readable, so these
 * shapes never change with the database: a new shape is a new format version.
 * Export writes exactly these properties.
 */
import { z } from 'zod';
import { HOURS_PER_DAY, MINUTES_PER_DAY } from '../../domain/durations';

const id = z.string().min(1);
// These ids are keys of plain objects.
const catalogId = id.refine(value => !(value in Object.prototype));
const sortOrder = z.int().min(0);
const autoStopMinutes = z.int().min(1).max(MINUTES_PER_DAY).nullable();
const hourlyNumbers = z.array(z.number().min(0)).length(HOURS_PER_DAY);
const fieldValues = z.record(
  z.string(),
  z.union([z.number(), z.string(), z.array(id)]),
);

const MIN_TIMESTAMP = Date.parse('1000-01-01T00:00Z');
const MAX_TIMESTAMP = Date.parse('9000-01-01T00:00Z');

// Each entry has several timestamps, and one check is faster than three chained ones.
export const timestampSchema = z.custom(
  value =>
    Number.isInteger(value) && value >= MIN_TIMESTAMP && value <= MAX_TIMESTAMP,
  `Expected an integer from ${MIN_TIMESTAMP} to ${MAX_TIMESTAMP}`,
);

// No timer in a file is open, so `endAt` is never null.
const interval = { startAt: timestampSchema, endAt: timestampSchema };
const timer = {
  ...interval,
  pauses: z.array(z.object(interval)),
  timeZone: z.string(),
};

const hasValidTiming = ({ kind, startAt, endAt, pauses }) =>
  (kind === 'moment' ? endAt === startAt : endAt > startAt) &&
  pauses.every(pause => pause.endAt >= pause.startAt);

export const RECORD_SCHEMAS = {
  groups: z.object({
    id: catalogId,
    name: z.string(),
    color: z.string().regex(/^#[\da-f]{6}$/i),
    icon: z.string(),
    sortOrder,
    createdAt: timestampSchema,
    archivedAt: timestampSchema.nullable(),
  }),
  activities: z.object({
    id: catalogId,
    groupId: id,
    name: z.string(),
    mode: z.enum(['moment', 'timed']),
    autoStopMinutes,
    calendarEventId: z.string().nullable(),
    sortOrder,
    archivedAt: timestampSchema.nullable(),
  }),
  fields: z.object({
    id: catalogId,
    groupId: id,
    kind: z.enum(['number', 'choice', 'text', 'photo']),
    label: z.string(),
    unit: z.string(),
    min: z.number().nullable(),
    max: z.number().nullable(),
    options: z.array(
      z.object({
        id: z.int(),
        label: z.string(),
        archivedAt: timestampSchema.nullable(),
      }),
    ),
    required: z.boolean(),
    sortOrder,
    archivedAt: timestampSchema.nullable(),
  }),
  quickActions: z.object({
    id,
    groupId: id,
    activityId: id,
    label: z.string(),
    presetValues: fieldValues,
    slot: z.literal([1, 2]),
  }),
  entries: z
    .object({
      id,
      activityId: id,
      kind: z.enum(['moment', 'timed']),
      state: z.enum(['stopped', 'autoStopped']),
      ...timer,
      autoStopMinutes,
      values: fieldValues,
      note: z.string(),
      photoIds: z.array(id),
      source: z.enum(['phone', 'watch', 'calendar']),
      calendarEventId: z.string().nullable(),
      calendarEventStartAt: timestampSchema.nullable(),
      updatedAt: timestampSchema,
    })
    .refine(hasValidTiming),
  tombstones: z.object({ id, deletedAt: timestampSchema }),
  focusSessions: z
    .object({
      id,
      phase: z.enum(['focus', 'shortBreak', 'longBreak']),
      state: z.enum(['completed', 'ended']),
      plannedSec: z.int().positive(),
      ...timer,
      linkedActivityId: id.nullable(),
    })
    .refine(hasValidTiming),
  reflections: z.object({
    id,
    date: z.iso.date(),
    text: z.string(),
    photoIds: z.array(id),
    createdAt: timestampSchema,
    timeZone: z.string(),
  }),
  calendarDays: z.object({
    date: z.iso.date(),
    eventCounts: hourlyNumbers,
    scheduledMinutes: hourlyNumbers,
  }),
  photos: z
    .object({
      // The id becomes a member name when the photo is exported again.
      id: z.string().regex(/^[\w-]{1,64}$/),
      entryId: id.nullable(),
      reflectionId: id.nullable(),
      width: z.int().min(0),
      height: z.int().min(0),
    })
    .refine(
      photo => (photo.entryId === null) !== (photo.reflectionId === null),
    ),
};
