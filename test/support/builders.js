import { ACCENT_COLORS } from '../../src/constants/theme';
import { createCatalog } from '../../src/domain/catalog';

export const TODAY = '2027-01-14';

/**
 * Parses 'HH:mm[:ss]' on TODAY, or an ISO date and time. Text without an offset
 * is UTC, the default zone of tests.
 */
export const parseTime = text => {
  const dateTime = text.includes('T') ? text : `${TODAY}T${text}`;
  return Date.parse(/T.*[Z+-]/.test(dateTime) ? dateTime : `${dateTime}Z`);
};

/** `end` is null for an open interval. */
export const buildInterval = (start, end) => ({
  startAt: parseTime(start),
  endAt: end && parseTime(end),
});

export const buildGroup = properties => ({
  id: 'group',
  name: 'Daily',
  color: ACCENT_COLORS.blue.light,
  icon: 'briefcase',
  sortOrder: 0,
  createdAt: parseTime('2027-01-01T00:00'),
  archivedAt: null,
  ...properties,
});

export const buildActivity = properties => ({
  id: 'deep-work',
  groupId: 'group',
  name: 'Deep work',
  mode: 'timed',
  autoStopMinutes: null,
  calendarEventId: null,
  sortOrder: 0,
  archivedAt: null,
  ...properties,
});

export const buildField = properties => ({
  id: 'amount',
  groupId: 'group',
  kind: 'number',
  label: 'Amount',
  unit: '',
  min: null,
  max: null,
  options: [],
  required: false,
  sortOrder: 0,
  archivedAt: null,
  ...properties,
});

export const buildQuickAction = properties => ({
  id: 'flat-white',
  groupId: 'group',
  activityId: 'coffee',
  label: 'Flat white',
  presetValues: {},
  slot: 1,
  ...properties,
});

/** One group with the activities 'deep-work', 'coffee' and 'meeting'. */
export const BASIC_CATALOG = {
  groups: [buildGroup()],
  activities: [
    buildActivity(),
    buildActivity({
      id: 'coffee',
      name: 'Coffee',
      mode: 'moment',
      sortOrder: 1,
    }),
    buildActivity({ id: 'meeting', name: 'Meeting', sortOrder: 2 }),
  ],
};

/** The Catalog of BASIC_CATALOG, with the lists in `records` replaced. */
export const buildCatalog = records =>
  createCatalog({ ...BASIC_CATALOG, fields: [], quickActions: [], ...records });

/** A timed entry, which is running if `end` is null. */
export const buildEntry = ({
  start = '09:00',
  end = '10:00',
  activityId = 'deep-work',
  ...properties
} = {}) => ({
  id: `${activityId}-${start}`,
  activityId,
  kind: 'timed',
  state: end === null ? 'running' : 'stopped',
  ...buildInterval(start, end),
  pauses: [],
  timeZone: 'UTC',
  autoStopMinutes: null,
  values: {},
  note: '',
  photoIds: [],
  source: 'phone',
  calendarEventId: null,
  calendarEventStartAt: null,
  updatedAt: parseTime(end ?? start),
  deviceId: 'phone',
  ...properties,
});

export const buildMoment = ({ start = '09:00', ...properties } = {}) =>
  buildEntry({
    activityId: 'coffee',
    kind: 'moment',
    start,
    end: start,
    ...properties,
  });

/** A focus phase, which is running if `end` is null. */
export const buildFocusSession = ({
  start = '09:00',
  end = '09:25',
  ...properties
} = {}) => ({
  id: `focus-${start}`,
  phase: 'focus',
  state: end === null ? 'running' : 'completed',
  plannedSec: 1500,
  ...buildInterval(start, end),
  pauses: [],
  timeZone: 'UTC',
  linkedActivityId: null,
  ...properties,
});

export const buildReflection = properties => ({
  id: 'reflection',
  date: TODAY,
  text: 'A calm day.',
  photoIds: [],
  createdAt: parseTime('12:00'),
  timeZone: 'UTC',
  ...properties,
});
