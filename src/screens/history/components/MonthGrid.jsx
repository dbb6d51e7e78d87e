import { memo, useCallback } from 'react';
import { Calendar } from 'react-native-calendars';
import { useDevice } from '../../../context/DeviceContext';
import { getEarliestBrowsableDate } from '../../../domain/calendarMonths';
import { summarizeSlices } from '../../../domain/dayTotals';
import { useDaySlices } from '../../../hooks/useDaySlices';
import { WEEK_MARGIN } from '../monthGridDimensions';
import MonthDay from './MonthDay';
import MonthRings from './MonthRings';
import WeekdayHeader from './WeekdayHeader';

// The header and the days are our components, so the library draws no colour.
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: WEEK_MARGIN,
};
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

const createMarking = ({ slices, ...day }) => ({
  ...day,
  summary: summarizeSlices(slices),
});

const MonthGrid = ({ entryRange, onOpenDay }) => {
  const { todayDate, firstDayOfWeek } = useDevice();
  const { days } = useDaySlices(entryRange);
  const earliestDate = getEarliestBrowsableDate(todayDate);

  // The library derives a day's date, "today" and its limits from Date's local
  // getters, which are stale on Hermes after a zone change.
  const monthDays = days.map(({ date, slices }) => ({
    date,
    slices,
    isToday: date === todayDate,
    isBrowsable: earliestDate <= date && date <= todayDate,
  }));

  const handleDayPress = useCallback(
    ({ dateString }) => onOpenDay(dateString),
    [onOpenDay],
  );

  return (
    <>
      <MonthRings
        days={monthDays}
        catalog={entryRange.catalog}
        firstDayOfWeek={firstDayOfWeek}
      />
      <Calendar
        key={entryRange.fromDate}
        disableMonthChange
        hideExtraDays
        current={entryRange.fromDate}
        firstDay={firstDayOfWeek}
        markedDates={Object.fromEntries(
          monthDays.map(day => [day.date, createMarking(day)]),
        )}
        customHeader={WeekdayHeader}
        dayComponent={MonthDay}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
        onDayPress={handleDayPress}
      />
    </>
  );
};

export default memo(MonthGrid);
