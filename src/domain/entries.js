/**
 * @typedef {object} Entry Also a Timer.
 * @property {string} id
 * @property {string} activityId
 * @property {'moment' | 'timed'} kind A moment has `endAt === startAt`.
 * @property {'running' | 'paused' | 'stopped' | 'autoStopped'} state
 * @property {string} timeZone IANA name of the zone whose days it belongs to.
 * @property {number | null} autoStopMinutes Copied from the activity at start.
 * @property {Record<string, number | string | string[]>} values By field id: a
 *   number, a choice option's integer id, text, or photo ids. Empty values are
 *   absent.
 * @property {string} note
 * @property {string[]} photoIds The photos that belong to no field.
 * @property {'phone' | 'watch' | 'calendar'} source
 * @property {string | null} calendarEventId
 * @property {number | null} calendarEventStartAt Identifies the occurrence.
 * @property {number} updatedAt Advances only when timing or state is changed.
 * @property {string} deviceId The device that made that change.
 */

/**
 * Returns a moment at `context.now`, unless `properties` say otherwise.
 *
 * @returns {Entry}
 */
export const createEntry = (
  { now, timeZone, deviceId, createId },
  properties,
) => ({
  id: createId(),
  kind: 'moment',
  state: 'stopped',
  startAt: now,
  endAt: now,
  pauses: [],
  timeZone,
  autoStopMinutes: null,
  values: {},
  note: '',
  photoIds: [],
  source: 'phone',
  calendarEventId: null,
  calendarEventStartAt: null,
  updatedAt: now,
  deviceId,
  ...properties,
});

/** Records a change of timing or state, which a watch merge then orders. */
export const markTimingChanged = ({ now, deviceId }, entry) => ({
  ...entry,
  updatedAt: Math.max(now, entry.updatedAt + 1),
  deviceId,
});

/** Returns the ids of the entry's own photos and those of its photo fields. */
export const getEntryPhotoIds = entry => [
  ...entry.photoIds,
  ...Object.values(entry.values).filter(Array.isArray).flat(),
];
