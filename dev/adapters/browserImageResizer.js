export const createBrowserImageResizer = () => ({});
