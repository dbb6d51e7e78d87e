export const createFakeHaptics = () => {
  const state = { events: [] };

  return {
    state,
    playImpact: () => state.events.push('impact'),
    playSuccess: () => state.events.push('success'),
  };
};
