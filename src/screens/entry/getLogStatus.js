import { isOpen } from '../../domain/timers';

/** Names what just happened to `entry`, as a key of its status strings. */
export const getLogStatus = entry => {
  if (entry.source === 'calendar') {
    return 'tracked';
  }
  if (entry.kind === 'moment') {
    return 'logged';
  }
  return isOpen(entry) ? 'started' : 'stopped';
};
