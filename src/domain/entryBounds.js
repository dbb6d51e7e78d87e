import { clipPauses } from './timers';

/**
 * Sets the bounds of `entry` and clips its pauses to them. An omitted bound is
 * unchanged. An entry whose end is edited is no longer auto-stopped.
 */
export const applyBounds = (
  entry,
  { startAt = entry.startAt, endAt = entry.endAt },
) => {
  if (entry.kind === 'moment') {
    return { ...entry, startAt, endAt: startAt };
  }
  return {
    ...entry,
    state: endAt === entry.endAt ? entry.state : 'stopped',
    startAt,
    endAt,
    pauses: clipPauses(entry.pauses, startAt, endAt),
  };
};
