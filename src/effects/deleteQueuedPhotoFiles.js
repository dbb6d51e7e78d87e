export const deleteQueuedPhotoFiles = async () => {};
