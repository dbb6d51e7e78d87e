import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { createSeriesList } from '../createSeriesList';
import ActivitySide from './ActivitySide';
import HourlyChart from './HourlyChart';

/** `cutoffAt` is null if the range ends before today. */
const ActivityComparisonCard = ({
  comparison,
  activities,
  catalog,
  cutoffAt,
  rangePicker,
  onActivityIdsChange,
}) => {
  const { t } = useTranslation();
  const { getAccent } = useTheme();
  const { formatTime } = useFormatters();
  const [idA, idB] = activities.map(activity => activity.id);
  const [seriesA, seriesB] = createSeriesList(comparison, {
    titles: activities.map(activity => activity.name),
    groupColor: getActivityWithGroup(catalog, idB).group.color,
    getAccent,
  });

  return (
    <Card className="gap-3">
      <View className="gap-2">
        <ActivitySide
          sideName={t('compare.activities.first')}
          series={seriesA}
          activityId={idA}
          groups={catalog.groups}
          onChange={id => onActivityIdsChange([id, idB])}
        />
        <ActivitySide
          sideName={t('compare.activities.second')}
          series={seriesB}
          activityId={idB}
          groups={catalog.groups}
          onChange={id => onActivityIdsChange([idA, id])}
        />
      </View>
      {rangePicker}
      <HourlyChart
        seriesList={[seriesA, seriesB]}
        measure={comparison.measure}
      />
      {cutoffAt !== null && (
        <AppText variant="caption" tone="muted" className="-mt-1.5 text-center">
          {t('compare.activities.cutoff', { time: formatTime(cutoffAt) })}
        </AppText>
      )}
    </Card>
  );
};

export default ActivityComparisonCard;
