export const reconcileOngoingNotifications = async () => {};
