export const createFakeDeviceSecurity = () => {
  const state = { outcome: 'authenticated', promptCount: 0 };

  return {
    state,
    authenticateUser: async () => {
      state.promptCount += 1;
      return state.outcome;
    },
  };
};
