import { clipIntervals } from './intervals';

const clipPauses = (pauses, startAt, endAt) =>
  clipIntervals(
    pauses.map(pause => ({ ...pause, endAt: pause.endAt ?? Infinity })),
    startAt,
    endAt ?? Infinity,
  ).map(pause =>
    pause.endAt === Infinity ? { ...pause, endAt: null } : pause,
  );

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
