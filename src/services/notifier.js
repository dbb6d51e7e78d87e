export const createNotifier = () => ({});
