/** Stored settings are merged over these, so a new key needs no migration. */
export const DEFAULT_SETTINGS = {
  hasCompletedOnboarding: false,
  /** 'system', 'light' or 'dark'. */
  appearance: 'system',
  opensEntrySheet: true,
  showsNamesOnLockScreen: false,
  isAppLockEnabled: false,
  focus: {
    focusMin: 25,
    shortMin: 5,
    longMin: 15,
    longEvery: 4,
    dailyGoal: 4,
    goalLabel: '',
    linkedActivityId: null,
  },
  /** `{ metric, visible }` in display order. Empty selects the defaults. */
  chartPrefs: [],
  /** `{ mode: 'approx' | 'city', cityName, lat, lon }`. Null disables weather. */
  weatherConfig: null,
  calendarIds: [],
  isCalendarPromptDismissed: false,
  lastBackupAt: null,
  firstChangeSinceBackupAt: null,
  backupReminderDismissedAt: null,
};
