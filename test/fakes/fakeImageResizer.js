export const createFakeImageResizer = () => ({});
