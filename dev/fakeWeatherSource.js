export const createFakeWeatherSource = () => ({});
