import { createFakePermission } from './fakePermission';

export const createFakeLocationSource = () => {
  const state = { permissionStatus: 'undetermined', promptAnswer: 'granted' };

  return { state, ...createFakePermission(state) };
};
