import { createFakePermission } from './fakePermission';

export const createFakeCalendarSource = () => {
  const state = { permissionStatus: 'undetermined', promptAnswer: 'granted' };

  return { state, ...createFakePermission(state) };
};
