export const reconcileNotifications = async () => {};
