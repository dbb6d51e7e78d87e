import { listOpenEntries } from '../database/entryRepository';
import { stopTimer } from './timerCommands';

/** Stops the running and paused timers of `activities`, and keeps their entries. */
export const stopActivityTimers = async (context, activities) => {
  for (const entry of await listOpenEntries(context.transaction)) {
    if (activities.some(activity => activity.id === entry.activityId)) {
      await stopTimer(context, { entryId: entry.id });
    }
  }
};
