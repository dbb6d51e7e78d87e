import { useTranslation } from 'react-i18next';
import { listTopDifferences } from '../../../domain/comparison/dayDifferences';
import { resolveActivities } from '../../../domain/comparison/resolveActivities';
import DeletedActivityNotice from '../components/DeletedActivityNotice';
import TooFewActivitiesState from '../components/TooFewActivitiesState';
import DayComparisonCard from './DayComparisonCard';
import DayDifferences from './DayDifferences';
import { useDayPair } from './useDayPair';

const DayComparison = ({
  dayRanges,
  selection,
  onSelectionChange,
  onDifferenceSelect,
}) => {
  const { t } = useTranslation();
  const dayPair = useDayPair(dayRanges);
  const [{ catalog }] = dayRanges;
  const dates = dayRanges.map(range => range.fromDate);
  const differences = listTopDifferences(dayPair, catalog);
  const mostChangedId = differences[0]?.activity.id ?? null;
  const pickedIds = [selection.activityId ?? mostChangedId];
  const activities = resolveActivities({
    pickedIds,
    catalog,
    slices: dayPair.slicesBySide.flat(),
  });

  if (activities === null) {
    return <TooFewActivitiesState message={t('compare.empty.days')} />;
  }
  const [activity] = activities;

  const handleActivityChange = activityId =>
    onSelectionChange({ ...selection, activityId });

  // The default activity depends on the dates, so the displayed one is stored.
  const handleDatesChange = nextDates =>
    onSelectionChange({ dates: nextDates, activityId: activity.id });

  const handleDifferenceSelect = activityId => {
    handleActivityChange(activityId);
    onDifferenceSelect();
  };

  return (
    <>
      <DeletedActivityNotice pickedIds={pickedIds} catalog={catalog} />
      <DayComparisonCard
        dayPair={dayPair}
        dates={dates}
        activity={activity}
        catalog={catalog}
        onActivityChange={handleActivityChange}
        onDatesChange={handleDatesChange}
      />
      <DayDifferences
        differences={differences}
        dayPair={dayPair}
        dates={dates}
        catalog={catalog}
        onSelect={handleDifferenceSelect}
      />
    </>
  );
};

export default DayComparison;
