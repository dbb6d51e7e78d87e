export const reconcileLiveActivity = async () => {};
