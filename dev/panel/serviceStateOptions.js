const getNamedOptions = (...values) =>
  Object.fromEntries(values.map(value => [value, value]));

const PERMISSION_OPTIONS = getNamedOptions('undetermined', 'granted', 'denied');
const CONNECTION_OPTIONS = getNamedOptions('available', 'slow', 'unreachable');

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
  Store: [
    {
      title: 'Pro',
      serviceName: 'purchaseStore',
      property: 'ownership',
      options: getNamedOptions('notOwned', 'pending', 'owned'),
    },
    {
      title: 'Connection',
      serviceName: 'purchaseStore',
      property: 'connection',
      options: CONNECTION_OPTIONS,
    },
    {
      title: 'Dialog outcome',
      serviceName: 'purchaseStore',
      property: 'dialogOutcome',
      options: getNamedOptions('owned', 'pending', 'cancelled', 'failed'),
    },
    {
      title: 'Pending purchases',
      serviceName: 'purchaseStore',
      property: 'listsPending',
      options: { 'listed (Android)': true, 'unlisted (iOS)': false },
    },
  ],
  Outcomes: [
    {
      title: 'Weather',
      serviceName: 'weatherSource',
      property: 'outcome',
      options: CONNECTION_OPTIONS,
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
      title: 'Each launch',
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
    {
      title: 'Temperature',
      serviceName: 'locale',
      property: 'temperatureUnit',
      options: getNamedOptions('celsius', 'fahrenheit'),
    },
  ],
};
