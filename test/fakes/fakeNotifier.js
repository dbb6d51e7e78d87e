import { createFakePermission } from './fakePermission';

export const createFakeNotifier = () => {
  const state = { permissionStatus: 'undetermined', promptAnswer: 'granted' };

  return { state, ...createFakePermission(state) };
};
