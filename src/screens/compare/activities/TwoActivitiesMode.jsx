import QueryContent from '../../../components/QueryContent';
import { useFocusedQuery } from '../../../hooks/useFocusedQuery';
import { useGetEntryRangeQuery } from '../../../store/databaseApi';
import ActivityComparison from './ActivityComparison';

const SKELETON_HEIGHTS = [400, 200];

/** `chartRange` is the result of `useChartRange`. */
const TwoActivitiesMode = ({ chartRange, pickedIds, onPickedIdsChange }) => {
  const query = useFocusedQuery(useGetEntryRangeQuery, chartRange.range);

  return (
    <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
      {entryRange => (
        <ActivityComparison
          entryRange={entryRange}
          chartRange={chartRange}
          pickedIds={pickedIds}
          onPickedIdsChange={onPickedIdsChange}
        />
      )}
    </QueryContent>
  );
};

export default TwoActivitiesMode;
