const getNamedOptions = (...values) =>
  Object.fromEntries(values.map(value => [value, value]));

const PERMISSION_OPTIONS = getNamedOptions('undetermined', 'granted', 'denied');

/** Each control sets `services[serviceName].state[property]` to one of `options`. */
export const SERVICE_STATE_CONTROLS = {
  Permissions: [
    {
      title: 'Notifications',
      serviceName: 'notifier',
      property: 'permissionStatus',
      options: PERMISSION_OPTIONS,
    },
    {
      title: 'Exact alarms',
      serviceName: 'notifier',
      property: 'allowsExactAlarms',
      options: { granted: true, denied: false },
    },
    {
      title: 'Health',
      serviceName: 'healthSource',
      property: 'permissionStatus',
      options: {
        ...PERMISSION_OPTIONS,
        ...getNamedOptions('unknown', 'unavailable'),
      },
    },
    {
      title: 'Calendar',
      serviceName: 'calendarSource',
      property: 'permissionStatus',
      options: PERMISSION_OPTIONS,
    },
    {
      title: 'Location',
      serviceName: 'locationSource',
      property: 'permissionStatus',
      options: PERMISSION_OPTIONS,
    },
  ],
  Outcomes: [
    {
      title: 'Pro',
      serviceName: 'purchaseStore',
      property: 'ownership',
      options: getNamedOptions('notOwned', 'pending', 'owned'),
    },
    {
      title: 'Weather',
      serviceName: 'weatherSource',
      property: 'outcome',
      options: getNamedOptions('available', 'slow', 'unreachable'),
    },
    {
      title: 'Authentication',
      serviceName: 'deviceSecurity',
      property: 'outcome',
      options: getNamedOptions('authenticated', 'cancelled', 'unavailable'),
    },
    {
      title: 'Writes',
      serviceName: 'storage',
      property: 'writeError',
      options: { succeed: null, fail: { message: 'The disk is full' } },
    },
    {
      title: 'Next launch',
      serviceName: 'storage',
      property: 'openError',
      options: {
        opens: null,
        'key missing': { code: 'STORAGE_KEY_MISSING' },
        'newer version': { code: 'STORAGE_TOO_NEW' },
      },
    },
  ],
  Locale: [
    {
      title: 'Hours',
      serviceName: 'locale',
      property: 'uses24HourClock',
      options: { '24-hour': true, '12-hour': false },
    },
    {
      title: 'Week starts on',
      serviceName: 'locale',
      property: 'firstDayOfWeek',
      options: { Monday: 1, Sunday: 0 },
    },
    {
      title: 'Units',
      serviceName: 'locale',
      property: 'usesMetricSystem',
      options: { metric: true, imperial: false },
    },
  ],
};
