export const createBrowserImagePicker = () => ({});
