import { BASELINE_JPEG } from './jpegFixtures';

/** What `readPortableData` finds in each fixture of release 1.0.0. */
export const VERSION_1_RECORDS = {
  groups: [{ name: 'Daily' }],
  activities: [{ name: 'Deep work' }, { name: 'Coffee' }, { name: 'Meeting' }],
  fields: [{ label: 'Amount', unit: 'ml', required: true }],
  quickActions: [{ label: 'Flat white', presetValues: { amount: 160 } }],
  entries: [
    { note: 'Café ☕', values: { amount: 240 }, timeZone: 'Europe/Lisbon' },
    {
      activityId: 'deep-work',
      pauses: [{ startAt: 1799918400000, endAt: 1799919000000 }],
    },
  ],
  tombstones: [{ id: 'deleted' }],
  focusSessions: [{ state: 'completed', plannedSec: 1500 }],
  reflections: [{ text: 'A calm day.' }],
  calendarDays: [{ date: '2027-01-14' }],
  photos: [
    { entryId: 'coffee-08:00', base64: BASELINE_JPEG.toString('base64') },
  ],
};
