import { range } from 'd3-array';
import { View } from 'react-native';
import { DAYS_PER_WEEK } from '../../../domain/calendarMonths';
import { listRingRanges } from '../../../domain/historySummaries';
import { parseDate } from '../../../domain/localTime';
import { WEEK_HEIGHT } from '../monthGridDimensions';
import RingColumn from './RingColumn';

/** Draws the ring of each browsable day behind the weeks of the calendar. */
const MonthRings = ({ days, catalog, firstDayOfWeek }) => {
  const firstWeekday = new Date(parseDate(days[0].date)).getUTCDay();
  const leadingCellCount =
    (firstWeekday - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  const columns = range(DAYS_PER_WEEK).map(() => []);

  days.forEach(({ slices, isBrowsable, isToday }, dayIndex) => {
    const cellIndex = leadingCellCount + dayIndex;
    if (isBrowsable) {
      columns[cellIndex % DAYS_PER_WEEK].push({
        centerY: (Math.floor(cellIndex / DAYS_PER_WEEK) + 0.5) * WEEK_HEIGHT,
        ringRanges: listRingRanges(slices, catalog),
        isToday,
      });
    }
  });

  return (
    <View
      aria-hidden
      className="absolute inset-x-0 bottom-0 flex-row justify-around"
    >
      {columns.map((rings, columnIndex) => (
        <RingColumn
          key={columnIndex}
          rings={rings}
          groups={catalog.groups}
          height={weekCount * WEEK_HEIGHT}
        />
      ))}
    </View>
  );
};

export default MonthRings;
