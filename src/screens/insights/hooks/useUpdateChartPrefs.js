import { useStore } from 'react-redux';
import { useUpdateSettings } from '../../../hooks/useSettings';

/** Returns a function that stores `getNextPrefs(chartPrefs)`. It subscribes to nothing. */
export const useUpdateChartPrefs = () => {
  const store = useStore();
  const updateSettings = useUpdateSettings();

  return getNextPrefs =>
    updateSettings({
      chartPrefs: getNextPrefs(store.getState().settings.chartPrefs),
    });
};
