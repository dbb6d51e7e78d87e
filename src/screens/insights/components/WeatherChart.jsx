import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetting } from '../../../hooks/useSettings';
import WeatherCredit from '../../weather/components/WeatherCredit';
import ChartMessageCard from '../chart/ChartMessageCard';
import { useWeatherSeries } from '../hooks/useWeatherSeries';
import ChartErrorCard from './ChartErrorCard';
import SeriesCard from './SeriesCard';

// A constant element does not re-render the memoised ChartCard.
const CREDIT = (
  <View className="-mb-3">
    <WeatherCredit />
  </View>
);

const ConfiguredWeatherChart = ({ metric, range, weatherConfig }) => {
  const { t } = useTranslation();
  const { query, series, isOffline } = useWeatherSeries(
    metric,
    range,
    weatherConfig,
  );
  const locationName =
    weatherConfig.mode === 'city'
      ? weatherConfig.cityName
      : t('insights.weather.approximateLocation');

  if (query.isError) {
    return (
      <ChartErrorCard
        metric={metric}
        sourceName={locationName}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <SeriesCard
      metric={metric}
      series={series}
      sourceName={
        isOffline
          ? t('insights.weather.offlineSource', { locationName })
          : locationName
      }
      emptyState={
        isOffline && {
          title: t('insights.weather.unreachable'),
          message: t('insights.weather.unreachableMessage'),
          action: {
            title: t('common.retry'),
            isBusy: query.isFetching,
            onPress: query.refetch,
          },
        }
      }
    >
      {CREDIT}
    </SeriesCard>
  );
};

const WeatherChart = ({ metric, range }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weatherConfig = useSetting('weatherConfig');

  if (weatherConfig === null) {
    return (
      <ChartMessageCard
        metric={metric}
        sourceName={t('insights.sources.weather')}
        title={t('insights.weather.noLocation')}
        message={t('insights.weather.noLocationMessage')}
        action={{
          title: t('insights.weather.chooseLocation'),
          onPress: () => navigation.navigate('WeatherSettings'),
        }}
      />
    );
  }
  return (
    <ConfiguredWeatherChart
      metric={metric}
      range={range}
      weatherConfig={weatherConfig}
    />
  );
};

export default memo(WeatherChart);
