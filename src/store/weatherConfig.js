import { AppError } from '../domain/AppError';
import { deleteUnusedDays } from '../weather/weatherCache';
import { requestPermission } from './requestPermission';
import { updateSettings } from './settingsSlice';

/** Also deletes the samples of the previous position. Null disables weather. */
export const setWeatherConfig =
  weatherConfig =>
  (dispatch, _getState, { keyValueStorage }) => {
    dispatch(updateSettings({ weatherConfig }));
    deleteUnusedDays(keyValueStorage, weatherConfig);
  };

export const setWeatherToCurrentPosition =
  () =>
  async (dispatch, _getState, { locationSource }) => {
    const status = await dispatch(requestPermission('locationSource'));
    if (status !== 'granted') {
      throw new AppError(
        'LOCATION_DENIED',
        `Location permission must be granted, received ${status}`,
      );
    }
    const position = await locationSource.getApproximatePosition();
    dispatch(setWeatherConfig({ mode: 'approx', cityName: null, ...position }));
  };
