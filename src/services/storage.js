export const createStorage = () => ({});
