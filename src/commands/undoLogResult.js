import { undoTrackedEvent } from './calendarCommands';
import { deleteEntry } from './entryCommands';
import { undoStop } from './timerCommands';

/**
 * A TimerStop, or `{ entry }` for an entry that was just created.
 *
 * @typedef {TimerStop | { entry: Entry }} LogResult
 */

/** @param {LogResult} logResult */
export const undoLogResult = (context, logResult) => {
  const { entry, previousEntry } = logResult;
  if (previousEntry) {
    return undoStop(context, logResult);
  }
  return entry.source === 'calendar'
    ? undoTrackedEvent(context, entry)
    : deleteEntry(context, { entryId: entry.id });
};
