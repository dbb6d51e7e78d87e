export const createLiveActivity = () => ({});
