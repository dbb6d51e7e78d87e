import { useMemo } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { sliceByDay } from '../../../domain/daySlices';
import { getLocalDay } from '../../../domain/localTime';
import { useDaySlices } from '../../../hooks/useDaySlices';

/**
 * @typedef {object} DayModel
 * @property {LocalDay} day In the device's zone.
 * @property {DaySlice[]} slices Entries.
 * @property {DaySlice[]} focusSlices
 * @property {Catalog} catalog
 * @property {number} now
 */

/** @returns {DayModel} */
export const useDayModel = dayRecords => {
  const { clock } = useServices();
  const { timeZone } = useDevice();
  const { days, now } = useDaySlices(dayRecords);
  const { catalog, focusSessions } = dayRecords;

  return useMemo(() => {
    const [{ date, slices }] = days;
    const [{ slices: focusSlices }] = sliceByDay({
      clock,
      records: focusSessions,
      dates: [date],
      now,
    });
    const day = getLocalDay(clock, timeZone, date);
    return { day, slices, focusSlices, catalog, now };
  }, [catalog, clock, days, focusSessions, now, timeZone]);
};
