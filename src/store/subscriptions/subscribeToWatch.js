export const subscribeToWatch = () => () => () => {};
