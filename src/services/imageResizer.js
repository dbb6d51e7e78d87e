export const createImageResizer = () => ({});
