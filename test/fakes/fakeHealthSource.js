import { createFakePermission } from './fakePermission';

export const createFakeHealthSource = () => {
  const state = { permissionStatus: 'undetermined', promptAnswer: 'granted' };

  return { state, ...createFakePermission(state) };
};
