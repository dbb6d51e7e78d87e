import { sum } from 'd3-array';
import fc from 'fast-check';
import { sliceByDay } from '../../src/domain/daySlices';
import { getDayPartTotals, getTotalMs } from '../../src/domain/dayTotals';
import { addDays, listDates } from '../../src/domain/localTime';
import { createFakeClock } from '../fakes/fakeClock';
import {
  arbitraryHistory,
  PROPERTY_OPTIONS,
} from '../support/arbitraryHistory';
import { sliceEntries } from '../support/sliceEntries';

const getDurationMs = ({ startAt, endAt }) => endAt - startAt;

describe('day totals in any zone', () => {
  it('splits an entry into daily parts that sum to its active time', () => {
    const property = fc.property(arbitraryHistory, ({ date, entries }) => {
      const slices = sliceByDay({
        clock: createFakeClock(),
        records: entries,
        dates: listDates(addDays(date, -4), addDays(date, 8)),
        now: Infinity,
      }).flatMap(day => day.slices);

      for (const entry of entries) {
        const parts = slices
          .filter(slice => slice.record === entry)
          .flatMap(slice => slice.intervals);
        expect(sum(parts, getDurationMs)).toBe(
          getDurationMs(entry) - sum(entry.pauses, getDurationMs),
        );
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('splits a day into three non-negative parts that sum to its total', () => {
    const property = fc.property(arbitraryHistory, ({ date, entries }) => {
      const slices = sliceEntries(entries, { date });

      const partTotals = Object.values(getDayPartTotals(slices));

      expect(Math.min(...partTotals)).toBeGreaterThanOrEqual(0);
      expect(sum(partTotals)).toBe(getTotalMs(slices));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
