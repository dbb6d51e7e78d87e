import fc from 'fast-check';
import {
  buildActivity,
  buildEntry,
  buildField,
  buildFocusSession,
  buildGroup,
  buildQuickAction,
  buildReflection,
} from '../support/builders';
import { BASELINE_JPEG, PROGRESSIVE_JPEG } from '../support/jpegFixtures';

const ACTIVITY_IDS = ['run', 'read'];

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    '',
    '007',
    'null',
    '["a"]',
    '"quoted"\r\n\t\\',
    "'); DROP TABLE entries; --",
    'PK\x07\x08',
  ),
);
const timestamp = fc.integer({ min: 0, max: Date.parse('2027-01-01T00:00Z') });
const timeZone = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const decimal = fc.integer().map(thousandths => thousandths / 1000);
const images = fc.subarray([BASELINE_JPEG, PROGRESSIVE_JPEG]);
const hourlyNumbers = fc.array(fc.nat(60), { minLength: 24, maxLength: 24 });

const createRecord = (buildRecord, properties) =>
  fc.record(properties).map(buildRecord);

const createList = (record, key = 'id') =>
  fc.uniqueArray(record, { selector: item => item[key], maxLength: 8 });

const interval = fc
  .uniqueArray(timestamp, { minLength: 4, maxLength: 4 })
  .map(times => [...times].sort((first, second) => first - second))
  .map(([startAt, pausedAt, resumedAt, endAt]) => ({
    startAt,
    endAt,
    pauses: [{ startAt: pausedAt, endAt: resumedAt }],
  }));
const moment = timestamp.map(startAt => ({
  kind: 'moment',
  startAt,
  endAt: startAt,
}));

const group = createRecord(buildGroup, {
  name: text,
  archivedAt: fc.option(timestamp),
});

const activities = ACTIVITY_IDS.map(id =>
  createRecord(buildActivity, {
    id: fc.constant(id),
    name: text,
    mode: fc.constantFrom('moment', 'timed'),
    autoStopMinutes: fc.option(fc.integer({ min: 1, max: 1440 })),
    calendarEventId: fc.option(text),
    sortOrder: fc.nat(20),
    archivedAt: fc.option(timestamp),
  }),
);

const fields = ['number', 'choice', 'text'].map(kind =>
  createRecord(buildField, {
    id: fc.constant(kind),
    kind: fc.constant(kind),
    label: text,
    unit: text,
    min: fc.option(decimal),
    max: fc.option(decimal),
    options: fc.tuple(
      fc.record({
        id: fc.constant(1),
        label: text,
        archivedAt: fc.option(timestamp),
      }),
    ),
    required: fc.boolean(),
    archivedAt: fc.option(timestamp),
  }),
);

const values = fc.record(
  {
    number: fc.double({ noNaN: true, noDefaultInfinity: true }),
    choice: fc.constant(1),
    text,
  },
  { requiredKeys: [] },
);

const quickAction = createRecord(buildQuickAction, {
  activityId: fc.constantFrom(...ACTIVITY_IDS),
  label: text,
  presetValues: values,
  slot: fc.constantFrom(1, 2),
});

const entry = createRecord(
  ({ timing, ...properties }) => buildEntry({ ...properties, ...timing }),
  {
    id: fc.uuid(),
    activityId: fc.constantFrom(...ACTIVITY_IDS),
    state: fc.constantFrom('stopped', 'autoStopped'),
    timing: fc.oneof(interval, moment),
    timeZone,
    autoStopMinutes: fc.option(fc.integer({ min: 1, max: 1440 })),
    values,
    note: text,
    source: fc.constantFrom('phone', 'watch', 'calendar'),
    calendarEventId: fc.option(fc.uuid()),
    calendarEventStartAt: fc.option(timestamp),
    updatedAt: timestamp,
    images,
  },
);

const focusSession = createRecord(
  ({ timing, ...properties }) =>
    buildFocusSession({ ...properties, ...timing }),
  {
    id: fc.uuid(),
    phase: fc.constantFrom('focus', 'shortBreak', 'longBreak'),
    state: fc.constantFrom('completed', 'ended'),
    timing: interval,
    timeZone,
    linkedActivityId: fc.constantFrom(null, ...ACTIVITY_IDS),
  },
);

const date = timestamp.map(time => new Date(time).toISOString().split('T')[0]);

const reflection = createRecord(buildReflection, {
  id: fc.uuid(),
  date,
  text,
  createdAt: timestamp,
  timeZone,
  images,
});

/** Records for `seedStorage`. An entry or a reflection lists `images` to attach. */
export const recordsArbitrary = fc.record({
  groups: fc.tuple(group),
  activities: fc.tuple(...activities),
  fields: fc.tuple(...fields),
  quickActions: fc.array(quickAction, { maxLength: 1 }),
  entries: createList(entry),
  tombstones: createList(fc.record({ id: fc.ulid(), deletedAt: timestamp })),
  focusSessions: createList(focusSession),
  reflections: createList(reflection),
  calendarDays: createList(
    fc.record({
      date,
      eventCounts: hourlyNumbers,
      scheduledMinutes: hourlyNumbers,
    }),
    'date',
  ),
});
