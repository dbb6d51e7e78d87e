export const createFakeWatchConnection = () => ({});
