export const createBrowserDocumentPicker = () => ({});
