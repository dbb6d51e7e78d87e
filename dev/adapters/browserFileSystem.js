export const createBrowserFileSystem = () => ({ deletePath: async () => {} });
