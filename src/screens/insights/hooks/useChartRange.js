import { useMemo, useState } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { addDays } from '../../../domain/localTime';
import {
  getChartRange,
  RANGE_DAY_COUNTS,
} from '../../../domain/metrics/chartRanges';

/** Holds the viewed ChartRange. A range that ends today follows the date at midnight. */
export const useChartRange = () => {
  const { todayDate } = useDevice();
  const [{ rangeName, pastToDate }, setSelection] = useState({
    rangeName: 'month',
    pastToDate: null,
  });
  const isLatest = pastToDate === null || pastToDate >= todayDate;
  const toDate = isLatest ? todayDate : pastToDate;

  return useMemo(() => {
    const selectRange = (nextRangeName, nextToDate) =>
      setSelection({
        rangeName: nextRangeName,
        pastToDate: nextToDate < todayDate ? nextToDate : null,
      });

    /** `direction` is -1 for the previous range and 1 for the next. */
    const shiftRange = direction =>
      selectRange(
        rangeName,
        addDays(toDate, direction * RANGE_DAY_COUNTS[rangeName]),
      );

    const range = getChartRange(rangeName, toDate);
    return { rangeName, range, isLatest, selectRange, shiftRange };
  }, [rangeName, toDate, isLatest, todayDate]);
};
