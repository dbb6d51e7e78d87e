import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { buildEntry, buildMoment } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270114, numRuns: 300 };

/** Offset changes at night, at midnight and by half an hour, and extreme offsets. */
const ZONE_DATES = [
  { timeZone: 'Europe/Berlin', date: '2027-03-28' },
  { timeZone: 'Europe/Berlin', date: '2026-10-25' },
  { timeZone: 'America/Havana', date: '2026-03-08' },
  { timeZone: 'America/Havana', date: '2026-11-01' },
  { timeZone: 'America/Santiago', date: '2026-04-04' },
  { timeZone: 'America/Santiago', date: '2026-09-06' },
  { timeZone: 'Australia/Lord_Howe', date: '2026-04-05' },
  { timeZone: 'Australia/Lord_Howe', date: '2026-10-04' },
  { timeZone: 'Asia/Kathmandu', date: '2027-01-14' },
  { timeZone: 'Pacific/Kiritimati', date: '2027-01-14' },
  { timeZone: 'Pacific/Pago_Pago', date: '2027-01-14' },
];

// Half-hour steps make bounds coincide with midnights and transitions.
const STEP_MS = 30 * MINUTE_MS;

const createDurationArbitrary = maxMs =>
  fc.oneof(
    fc.integer({ min: 1, max: maxMs }),
    fc.integer({ min: 1, max: maxMs / STEP_MS }).map(count => count * STEP_MS),
  );

/** `durationsMs` alternates active time and pauses, and is empty for a moment. */
const createEntry = ({ startAt, durationsMs, timeZone }, index) => {
  const bounds = [startAt];
  durationsMs.forEach(durationMs => bounds.push(bounds.at(-1) + durationMs));
  const pauses = [];
  for (let boundIndex = 1; boundIndex + 1 < bounds.length; boundIndex += 2) {
    pauses.push({ startAt: bounds[boundIndex], endAt: bounds[boundIndex + 1] });
  }

  const buildRecord = durationsMs.length === 0 ? buildMoment : buildEntry;
  return buildRecord({
    id: `entry-${index}`,
    startAt,
    endAt: bounds.at(-1),
    pauses,
    timeZone,
  });
};

const createEntriesArbitrary = ({ timeZone, date }) =>
  fc
    .array(
      fc.record({
        startAt: createDurationArbitrary(5 * DAY_MS).map(
          offsetMs => Date.parse(date) - 3 * DAY_MS + offsetMs,
        ),
        durationsMs: fc.array(
          fc.oneof(
            createDurationArbitrary(2 * STEP_MS),
            createDurationArbitrary(DAY_MS),
          ),
          { maxLength: 5 },
        ),
        timeZone: fc.oneof(
          fc.constant(timeZone),
          fc.constantFrom(...ZONE_DATES.map(item => item.timeZone)),
        ),
      }),
      { minLength: 1, maxLength: 30, size: 'max' },
    )
    .map(items => items.map(createEntry));

/**
 * Generates `{ timeZone, date, entries }`. The entries lie between 4 days before
 * and 8 days after `date`, and about half of them are from other zones.
 */
export const arbitraryHistory = fc
  .constantFrom(...ZONE_DATES)
  .chain(zoneDate =>
    createEntriesArbitrary(zoneDate).map(entries => ({ ...zoneDate, entries })),
  );
