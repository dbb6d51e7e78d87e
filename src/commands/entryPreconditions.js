import { findActivity } from '../database/catalogRepository';
import { findEntry, findOpenEntry } from '../database/entryRepository';
import { AppError } from '../domain/AppError';

export const requireEntry = async (transaction, entryId) => {
  const entry = await findEntry(transaction, entryId);
  if (entry === null) {
    throw new AppError('ENTRY_NOT_FOUND', `entry ${entryId} does not exist`);
  }
  return entry;
};

export const requireActivity = async (transaction, activityId) => {
  const activity = await findActivity(transaction, activityId);
  if (activity === null) {
    throw new AppError(
      'ACTIVITY_NOT_FOUND',
      `activity ${activityId} does not exist`,
    );
  }
  return activity;
};

export const assertNoOpenEntry = async (transaction, activity) => {
  if (await findOpenEntry(transaction, activity.id)) {
    throw new AppError(
      'TIMER_ALREADY_OPEN',
      `activity ${activity.id} already has an open entry`,
      { name: activity.name },
    );
  }
};
