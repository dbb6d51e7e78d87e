export const createImagePicker = () => ({});
