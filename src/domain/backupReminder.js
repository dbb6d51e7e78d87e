import { DAY_MS } from './durations';

const REMINDER_DELAY_MS = 14 * DAY_MS;

/** Dismissing the reminder postpones it by the same delay. */
export const isBackupReminderDue = (
  { firstChangeSinceBackupAt, backupReminderDismissedAt },
  now,
) =>
  firstChangeSinceBackupAt !== null &&
  now - (backupReminderDismissedAt ?? firstChangeSinceBackupAt) >=
    REMINDER_DELAY_MS;

/** Returns the settings of a device whose records are all in a backup. */
export const getBackedUpSettings = createdAt => ({
  lastBackupAt: createdAt,
  firstChangeSinceBackupAt: null,
  backupReminderDismissedAt: null,
});
