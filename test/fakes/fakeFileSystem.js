export const createFakeFileSystem = () => ({ deletePath: async () => {} });
