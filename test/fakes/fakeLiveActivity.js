export const createFakeLiveActivity = () => ({});
