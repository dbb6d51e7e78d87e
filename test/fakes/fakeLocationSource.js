import { AppError } from '../../src/domain/AppError';
import { createFakePermission } from './fakePermission';

/** A null `state.position` means that the device finds no location. */
export const createFakeLocationSource = () => {
  const state = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    position: { lat: 52.52, lon: 13.4 },
  };

  return {
    state,
    ...createFakePermission(state),
    getApproximatePosition: async () => {
      if (state.position === null) {
        throw new AppError('LOCATION_UNAVAILABLE', 'state.position is null');
      }
      return state.position;
    },
  };
};
