export const createFakeLinking = () => {
  const state = { settingsOpenCount: 0, openedUrls: [] };

  return {
    state,
    openSystemSettings: async () => {
      state.settingsOpenCount += 1;
    },
    openUrl: async url => {
      state.openedUrls.push(url);
    },
  };
};
