/** `state.content` is what the Lock Screen shows, or null. */
export const createFakeLiveActivity = () => {
  const state = { isEnabled: true, content: null };

  return {
    state,
    isEnabled: async () => state.isEnabled,
    showActivity: async content => {
      state.content = content;
    },
    endActivity: async () => {
      state.content = null;
    },
  };
};
