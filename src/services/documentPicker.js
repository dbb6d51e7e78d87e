export const createDocumentPicker = () => ({});
