export const createFakeSplashScreen = () => {
  const state = { isVisible: true };

  return {
    state,
    hideSplash: async () => {
      state.isVisible = false;
    },
  };
};
