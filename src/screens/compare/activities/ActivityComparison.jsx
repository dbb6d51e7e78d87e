import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/DeviceContext';
import { compareActivities } from '../../../domain/comparison/activityComparison';
import { resolveActivities } from '../../../domain/comparison/resolveActivities';
import { useDaySlices } from '../../../hooks/useDaySlices';
import DeletedActivityNotice from '../components/DeletedActivityNotice';
import TooFewActivitiesState from '../components/TooFewActivitiesState';
import ActivityComparisonCard from './ActivityComparisonCard';
import ActivityDifferences from './ActivityDifferences';
import RangePicker from './RangePicker';

const ActivityComparison = ({
  entryRange,
  chartRange,
  pickedIds,
  onPickedIdsChange,
}) => {
  const { t } = useTranslation();
  const { todayDate } = useDevice();
  const { catalog, toDate } = entryRange;
  const { days, now } = useDaySlices(entryRange);
  const activities = useMemo(() => {
    const slices = days.flatMap(day => day.slices);
    return resolveActivities({ pickedIds, catalog, slices });
  }, [pickedIds, catalog, days]);
  const comparison = useMemo(
    () => activities && compareActivities(days, activities),
    [days, activities],
  );

  if (activities === null) {
    return <TooFewActivitiesState message={t('compare.empty.activities')} />;
  }

  // The default activities depend on the range, so the displayed ones are stored.
  const handleRangeChange = () =>
    onPickedIdsChange(activities.map(activity => activity.id));

  return (
    <>
      <DeletedActivityNotice pickedIds={pickedIds} catalog={catalog} />
      <ActivityComparisonCard
        comparison={comparison}
        activities={activities}
        catalog={catalog}
        cutoffAt={toDate === todayDate ? now : null}
        rangePicker={
          <RangePicker chartRange={chartRange} onChange={handleRangeChange} />
        }
        onActivityIdsChange={onPickedIdsChange}
      />
      <ActivityDifferences comparison={comparison} activities={activities} />
    </>
  );
};

export default ActivityComparison;
