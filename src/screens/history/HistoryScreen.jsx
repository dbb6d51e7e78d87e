import { useCallback, useState } from 'react';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { useDevice } from '../../context/DeviceContext';
import {
  DAYS_PER_WEEK,
  getMonthRange,
  getMonthStart,
} from '../../domain/calendarMonths';
import { addDays } from '../../domain/localTime';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useGetEntryRangeQuery } from '../../store/databaseApi';
import HistoryHeader from './components/HistoryHeader';
import MonthCard from './components/MonthCard';
import WeekCard from './components/WeekCard';

const SKELETON_HEIGHTS = [252, 336];

const HistoryScreen = ({ navigation }) => {
  const { todayDate } = useDevice();
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? getMonthStart(todayDate);
  const weekQuery = useFocusedQuery(useGetEntryRangeQuery, {
    fromDate: addDays(todayDate, 1 - DAYS_PER_WEEK),
    toDate: todayDate,
  });
  const monthQuery = useFocusedQuery(
    useGetEntryRangeQuery,
    getMonthRange(month),
  );

  const handleOpenDay = useCallback(
    date => navigation.navigate('Day', { date }),
    [navigation],
  );

  return (
    <Screen hasTabBar header={<HistoryHeader />}>
      <QueryContent
        queries={[weekQuery, monthQuery]}
        skeletonHeights={SKELETON_HEIGHTS}
      >
        {(weekRange, monthRange) => (
          <>
            <WeekCard entryRange={weekRange} onOpenDay={handleOpenDay} />
            <MonthCard
              month={month}
              entryRange={monthRange}
              onChangeMonth={setSelectedMonth}
              onOpenDay={handleOpenDay}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};

export default HistoryScreen;
