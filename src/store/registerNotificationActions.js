export const registerNotificationActions = () => {};
