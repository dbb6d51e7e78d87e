/** Returns "New York" for 'America/New_York'. */
export const getZoneCity = timeZone =>
  timeZone.split('/').at(-1).replaceAll('_', ' ');
