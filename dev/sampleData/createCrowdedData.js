import { MINUTE_MS } from '../../src/domain/durations';
import { buildEntry } from '../../test/support/builders';
import { createSampleData } from './createSampleData';
import { createSampleCatalog } from './sampleCatalog';

const CROWDED_HISTORY = { dayCount: 8, entriesPerDay: 60 };
const RUNNING_TIMER_COUNT = 5;
const TIMER_SPACING_MS = 37 * MINUTE_MS;

const EXTRA_GROUPS = [
  {
    name: 'Neighbourhood community garden committee',
    color: 'green',
    icon: 'seedling',
    mode: 'timed',
    activityNames: ['Watering the greenhouse and raised beds!', 'Weeding'],
  },
  {
    name: 'Medicine',
    color: 'rose',
    icon: 'pills',
    mode: 'moment',
    activityNames: [
      'Vitamin D with breakfast on winter days!',
      'Iron',
      'Inhaler',
    ],
  },
  {
    name: 'Music',
    color: 'olive',
    icon: 'music',
    mode: 'timed',
    activityNames: ['Piano', 'Choir'],
  },
  {
    name: 'Home',
    color: 'brown',
    icon: 'house',
    mode: 'timed',
    activityNames: ['Laundry', 'Cooking', 'Cleaning', 'Repairs'],
  },
  {
    name: 'Travel',
    color: 'slate',
    icon: 'train',
    mode: 'timed',
    activityNames: ['Commute'],
  },
  {
    name: 'Dog',
    color: 'amber',
    icon: 'paw',
    mode: 'moment',
    activityNames: ['Fed'],
  },
  {
    name: 'Mood',
    color: 'teal',
    icon: 'faceSmile',
    mode: 'moment',
    activityNames: ['Check in'],
  },
];

/** 12 groups, 40-character names, 5 running timers and 60 entries a day. */
export const createCrowdedData = clock => {
  const { settings, records } = createSampleData({ clock, ...CROWDED_HISTORY });
  const catalog = createSampleCatalog(EXTRA_GROUPS);

  const extraActivities = catalog.activities.slice(records.activities.length);
  const runningEntries = extraActivities
    .filter(activity => activity.mode === 'timed')
    .slice(0, RUNNING_TIMER_COUNT)
    .map((activity, index) => {
      const startAt =
        clock.getCurrentTime() -
        (RUNNING_TIMER_COUNT - index) * TIMER_SPACING_MS;
      return buildEntry({
        activityId: activity.id,
        end: null,
        startAt,
        updatedAt: startAt,
        timeZone: clock.getTimeZone(),
      });
    });
  const stoppedEntries = records.entries.filter(entry => entry.endAt !== null);

  return {
    settings,
    records: {
      ...records,
      ...catalog,
      entries: [...stoppedEntries, ...runningEntries],
    },
  };
};
