export const deleteUnusedFiles = () => async () => {};
