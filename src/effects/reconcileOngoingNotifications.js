import { getOngoingNotifications } from './getOngoingNotifications';

const subtractNotifications = (notifications, excludedNotifications) => {
  const excludedTexts = excludedNotifications.map(item => JSON.stringify(item));
  return notifications.filter(
    item => !excludedTexts.includes(JSON.stringify(item)),
  );
};

/**
 * Posts only the difference, because Android drops frequent updates. A changed
 * notification is cancelled first, so that its old timeout cannot remove the new one.
 */
export const reconcileOngoingNotifications = async (
  { notifier },
  activeState,
) => {
  const expected = getOngoingNotifications(activeState);
  const displayed = await notifier.listOngoing();

  for (const { id } of subtractNotifications(displayed, expected)) {
    await notifier.cancel(id);
  }
  for (const notification of subtractNotifications(expected, displayed)) {
    await notifier.showOngoing(notification);
  }
};
