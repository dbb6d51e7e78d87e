import { useMemo } from 'react';
import { getWeatherSeries } from '../../../domain/metrics/weatherSeries';
import { weatherEndpoint } from '../../../store/weatherApi';
import { useServices } from '../../../context/ServicesContext';
import { listBuckets } from '../../../domain/metrics/chartRanges';
import { useExternalChartQuery } from './useExternalChartQuery';

/** `series` is undefined while it loads. All weather charts share one request. */
export const useWeatherSeries = (metric, range, { lat, lon }) => {
  const { clock } = useServices();
  const buckets = useMemo(
    () => listBuckets(clock, range, clock.getCurrentTime()),
    [clock, range],
  );
  const query = useExternalChartQuery(weatherEndpoint, {
    lat,
    lon,
    startAt: buckets[0].startAt,
    endAt: buckets.at(-1).endAt,
  });
  const samples = query.rangeData?.samples;

  const series = useMemo(
    () => samples && getWeatherSeries(metric, samples, buckets),
    [metric, samples, buckets],
  );

  return { query, series, isOffline: query.rangeData?.isOffline };
};
