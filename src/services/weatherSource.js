export const createWeatherSource = () => ({});
