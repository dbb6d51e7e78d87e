export const createFakeImagePicker = () => ({});
