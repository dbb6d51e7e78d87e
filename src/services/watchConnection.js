export const createWatchConnection = () => ({});
