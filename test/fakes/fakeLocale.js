export const createFakeLocale = () => {
  const state = {
    countryCode: 'GB',
    uses24HourClock: true,
    firstDayOfWeek: 1,
    usesMetricSystem: true,
    temperatureUnit: 'celsius',
    decimalSeparator: '.',
    groupingSeparator: ',',
  };

  return { state, getLocaleSettings: () => ({ ...state }) };
};
