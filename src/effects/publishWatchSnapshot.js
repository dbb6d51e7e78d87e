export const publishWatchSnapshot = async () => {};
