import { sliceByDay } from '../../src/domain/daySlices';
import { createFakeClock } from '../fakes/fakeClock';
import { parseTime, TODAY } from './builders';

/** Returns the DaySlices of `records` on `date`, at a time after all of them. */
export const sliceEntries = (
  records,
  { date = TODAY, now = '2030-01-01T00:00' } = {},
) => {
  const [{ slices }] = sliceByDay({
    clock: createFakeClock(),
    records,
    dates: [date],
    now: parseTime(now),
  });
  return slices;
};
