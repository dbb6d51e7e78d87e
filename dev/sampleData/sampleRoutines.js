/**
 * An item becomes at most one entry a day.
 *
 * @typedef {object} RoutineItem
 * @property {string} activityId
 * @property {number} hour The typical start, in hours after midnight.
 * @property {number} [minutes] The typical duration. A moment has none.
 * @property {number} [variation] The largest deviation, as a fraction of `minutes`.
 * @property {number} [probability] Of an entry on each day. The default is 1.
 * @property {object} [values] Field values, by field id.
 * @property {number} [speedKmh] Generates the distance and effort values instead.
 * @property {string[]} [notes] Some entries have one of these.
 * @property {boolean} [hasPause]
 */

const SHARED_ITEMS = [
  { activityId: 'water', hour: 9.6, values: { amount: 500 } },
  {
    activityId: 'water',
    hour: 10.9,
    values: { amount: 330 },
    probability: 0.8,
  },
  {
    activityId: 'meal',
    hour: 12.7,
    notes: ['Lentil soup and bread', 'Lunch at the café by the river'],
  },
  {
    activityId: 'coffee',
    hour: 13.4,
    values: { amount: 240, where: 2 },
    probability: 0.75,
  },
  { activityId: 'meal', hour: 19.4, values: { where: 1 } },
  {
    activityId: 'read',
    hour: 21.2,
    minutes: 55,
    probability: 0.8,
    notes: ['Two more chapters', 'Finished the essays'],
  },
  { activityId: 'sleep', hour: 23.1, minutes: 445, variation: 0.05 },
];

export const WEEKDAY_ROUTINE = [
  ...SHARED_ITEMS,
  {
    activityId: 'run',
    hour: 7.4,
    minutes: 35,
    speedKmh: 9.8,
    probability: 0.55,
    notes: ['Cold, clear and quiet'],
  },
  { activityId: 'coffee', hour: 8.4, values: { amount: 200, where: 1 } },
  {
    activityId: 'deep-work',
    hour: 9,
    minutes: 115,
    notes: [
      'Outline for chapter three',
      'Rewrote the method section',
      'Figures and captions',
    ],
  },
  {
    activityId: 'meeting',
    hour: 11.8,
    minutes: 38,
    probability: 0.7,
    notes: ['Weekly planning'],
  },
  {
    activityId: 'deep-work',
    hour: 13.9,
    minutes: 110,
    probability: 0.95,
    hasPause: true,
  },
  { activityId: 'email', hour: 16.7, minutes: 30, probability: 0.85 },
  {
    activityId: 'walk',
    hour: 17.8,
    minutes: 35,
    speedKmh: 5,
    probability: 0.5,
  },
  { activityId: 'podcast', hour: 17.9, minutes: 25, probability: 0.35 },
];

export const WEEKEND_ROUTINE = [
  ...SHARED_ITEMS,
  { activityId: 'coffee', hour: 8.7, values: { amount: 240, where: 1 } },
  {
    activityId: 'run',
    hour: 9.8,
    minutes: 65,
    speedKmh: 9.4,
    probability: 0.7,
    notes: ['Long loop around the lake'],
  },
  {
    activityId: 'walk',
    hour: 14.3,
    minutes: 70,
    speedKmh: 4.6,
    probability: 0.7,
  },
  { activityId: 'read', hour: 16.4, minutes: 60, probability: 0.7 },
];

/** Repeated to fill a day of the large history. */
export const FILLER_ITEMS = [
  { activityId: 'water', values: { amount: 250 } },
  { activityId: 'email', minutes: 8 },
  { activityId: 'podcast', minutes: 12 },
];
