import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SwitchRow from '../../../components/SwitchRow';
import {
  isChartVisible,
  setChartVisibility,
} from '../../../domain/metrics/chartPrefs';
import { useUpdateChartPrefs } from '../hooks/useUpdateChartPrefs';
import { getMetricTitle } from '../metricTitles';

/** Selects only its own state, so that a toggle re-renders one row. */
const ChartSwitchRow = ({ metric }) => {
  const { t } = useTranslation();
  const updateChartPrefs = useUpdateChartPrefs();
  const isVisible = useSelector(state =>
    isChartVisible(state.settings.chartPrefs, metric.id),
  );
  const { source, kind, aggregation, unit } = metric;
  const variant = kind === 'field' ? aggregation : unit;

  return (
    <SwitchRow
      icon={metric.icon}
      color={metric.color}
      title={getMetricTitle(metric)}
      subtitle={
        source === 'custom'
          ? t(`insights.editor.descriptions.${kind}.${variant}`)
          : undefined
      }
      isOn={isVisible}
      onChange={isOn =>
        updateChartPrefs(chartPrefs =>
          setChartVisibility(chartPrefs, metric.id, isOn),
        )
      }
    />
  );
};

export default memo(ChartSwitchRow);
