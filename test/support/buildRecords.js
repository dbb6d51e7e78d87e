import { BASIC_CATALOG, buildField } from './builders';

export const WHERE_FIELD = buildField({
  id: 'where',
  kind: 'choice',
  label: 'Where',
  options: [
    { id: 1, label: 'Home', archivedAt: null },
    { id: 2, label: 'Office', archivedAt: null },
  ],
});

/** BASIC_CATALOG with `records`, and with `autoStopMinutes` on Deep work. */
export const buildRecords = ({ autoStopMinutes = null, ...records } = {}) => ({
  ...BASIC_CATALOG,
  activities: BASIC_CATALOG.activities.map(activity =>
    activity.id === 'deep-work' ? { ...activity, autoStopMinutes } : activity,
  ),
  ...records,
});
