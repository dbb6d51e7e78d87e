export const createFakeSystemAppearance = () => {
  const state = { appearance: 'system' };

  return {
    state,
    setAppearance: appearance => {
      state.appearance = appearance;
    },
  };
};
