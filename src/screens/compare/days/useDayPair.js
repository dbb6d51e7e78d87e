import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { createDayPair } from '../../../domain/comparison/dayComparison';
import { getLocalDay } from '../../../domain/localTime';
import { useDaySlices } from '../../../hooks/useDaySlices';

/** Returns the DayPair of two one-day entry ranges. Its cut-off follows the clock. */
export const useDayPair = ([rangeA, rangeB]) => {
  const { clock } = useServices();
  const { timeZone, todayDate } = useDevice();
  const { days: daysA, now } = useDaySlices(rangeA);
  const { days: daysB } = useDaySlices(rangeB);

  return createDayPair({
    days: [...daysA, ...daysB],
    today: getLocalDay(clock, timeZone, todayDate),
    now,
  });
};
