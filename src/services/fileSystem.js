export const createFileSystem = () => ({});
