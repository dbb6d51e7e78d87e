const WeatherSettingsRow = () => null;

export default WeatherSettingsRow;
