export const createLocationSource = () => ({});
