import QueryContent from '../../../components/QueryContent';
import { useDevice } from '../../../context/DeviceContext';
import { addDays } from '../../../domain/localTime';
import { useFocusedQuery } from '../../../hooks/useFocusedQuery';
import { useGetDayRangesQuery } from '../../../store/compareApi';
import DayComparison from './DayComparison';

const SKELETON_HEIGHTS = [350, 200];

const TwoDaysMode = ({ selection, ...callbacks }) => {
  const { todayDate } = useDevice();
  const dates = selection.dates ?? [addDays(todayDate, -1), todayDate];
  const query = useFocusedQuery(useGetDayRangesQuery, dates);

  return (
    <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
      {dayRanges => (
        <DayComparison
          dayRanges={dayRanges}
          selection={selection}
          {...callbacks}
        />
      )}
    </QueryContent>
  );
};

export default TwoDaysMode;
