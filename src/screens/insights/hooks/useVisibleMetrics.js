import { useMemo } from 'react';
import { listVisibleMetrics } from '../../../domain/metrics/chartPrefs';
import { listMetrics } from '../../../domain/metrics/metricCatalog';
import { useSetting } from '../../../hooks/useSettings';

export const useVisibleMetrics = catalog => {
  const chartPrefs = useSetting('chartPrefs');
  return useMemo(
    () => listVisibleMetrics(chartPrefs, listMetrics(catalog)),
    [chartPrefs, catalog],
  );
};
