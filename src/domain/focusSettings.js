import { isActive } from './catalog';

/** The inclusive range of each integer in `settings.focus`. */
export const FOCUS_SETTING_RANGES = {
  dailyGoal: { min: 1, max: 20 },
  focusMin: { min: 5, max: 90 },
  shortMin: { min: 1, max: 30 },
  longMin: { min: 5, max: 60 },
  longEvery: { min: 2, max: 8 },
};

export const MAX_GOAL_LABEL_LENGTH = 40;

export const isLinkable = activity => activity.mode === 'timed';

/**
 * Returns the activity that the next focus phase is logged as, or null. The stored
 * id can refer to one that has been deleted, archived or changed to a moment.
 */
export const getLinkedActivityId = ({ linkedActivityId }, catalog) => {
  const activity = catalog.activitiesById[linkedActivityId];
  const isAvailable =
    activity !== undefined &&
    isLinkable(activity) &&
    isActive(activity) &&
    isActive(catalog.groupsById[activity.groupId]);
  return isAvailable ? activity.id : null;
};
