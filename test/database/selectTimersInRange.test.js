import fc from 'fast-check';
import {
  listEntriesInRange,
  upsertEntries,
} from '../../src/database/entryRepository';
import { sliceByDay } from '../../src/domain/daySlices';
import { addDays, listDates } from '../../src/domain/localTime';
import { createFakeClock } from '../fakes/fakeClock';
import {
  arbitraryHistory,
  PROPERTY_OPTIONS,
} from '../support/arbitraryHistory';
import {
  BASIC_CATALOG,
  buildEntry,
  buildMoment,
  TODAY,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const dateFormatsByZone = {};

/** An oracle that shares no code with domain/localTime.js. */
const formatIsoDate = (timestampMs, timeZone) => {
  dateFormatsByZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
  });
  return dateFormatsByZone[timeZone].format(timestampMs);
};

const isInRange = (entry, { fromDate, toDate }) => {
  const { startAt, endAt, pauses, timeZone } = entry;
  const finalPause = pauses.findLast(pause => pause.endAt === endAt);
  const lastActiveAt = (finalPause?.startAt ?? endAt) - 1;
  return (
    formatIsoDate(startAt, timeZone) <= toDate &&
    formatIsoDate(Math.max(startAt, lastActiveAt), timeZone) >= fromDate
  );
};

const getIdSet = entries => new Set(entries.map(entry => entry.id));

describe('the range query', () => {
  it.each([
    ['a moment at the first instant', buildMoment({ start: '00:00' }), 1],
    [
      'a moment at the next midnight',
      buildMoment({ start: '2027-01-15T00:00' }),
      0,
    ],
    [
      'an entry that ends at the first instant',
      buildEntry({ start: '2027-01-13T22:00', end: '00:00' }),
      0,
    ],
    [
      'an entry of several weeks',
      buildEntry({ start: '2026-12-01T09:00', end: '2027-02-01T09:00' }),
      1,
    ],
    [
      'a timer that has run for weeks',
      buildEntry({ start: '2026-12-01T09:00', end: null }),
      1,
    ],
  ])('applies the day’s bounds to %s', async (_name, entry, expectedCount) => {
    const { readDatabase } = await createTestContext({
      records: { ...BASIC_CATALOG, entries: [entry] },
    });

    const entries = await readDatabase(({ transaction, clock }) =>
      listEntriesInRange(transaction, {
        clock,
        fromDate: TODAY,
        toDate: TODAY,
      }),
    );

    expect(entries).toHaveLength(expectedCount);
  });

  it('equals a brute-force filter once its result is sliced by day', async () => {
    const { readDatabase } = await createTestContext({
      records: BASIC_CATALOG,
    });

    const property = fc.asyncProperty(
      arbitraryHistory,
      fc.nat(2),
      async ({ timeZone, date, entries }, extraDayCount) => {
        const clock = createFakeClock(timeZone);
        const range = { fromDate: date, toDate: addDays(date, extraDayCount) };

        const records = await readDatabase(async ({ transaction }) => {
          await transaction.execute('DELETE FROM entries');
          await upsertEntries(transaction, entries);
          return listEntriesInRange(transaction, { clock, ...range });
        });
        const slicedEntries = sliceByDay({
          clock,
          records,
          dates: listDates(range.fromDate, range.toDate),
          now: Infinity,
        }).flatMap(day => day.slices.map(slice => slice.record));

        expect(getIdSet(slicedEntries)).toEqual(
          getIdSet(entries.filter(entry => isInRange(entry, range))),
        );
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
