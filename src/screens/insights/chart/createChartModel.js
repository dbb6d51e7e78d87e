import { extent, max } from 'd3-array';
import { aggregateValues } from '../../../domain/metrics/aggregateValues';
import {
  convertSeries,
  getDisplayUnit,
} from '../../../domain/metrics/metricUnits';
import i18n from '../../../localization/i18n';
import { getMetricTitle } from '../metricTitles';
import { getValueDomain } from './chartGeometry';
import { createValueFormatters } from './createValueFormatters';

/**
 * @typedef {object} ChartModel What a chart shows, whatever its width and cursor.
 * @property {string} id
 * @property {string} color
 * @property {'bar' | 'line'} chartType
 * @property {Series} series In the device's unit.
 * @property {[number, number]} domain
 * @property {[string, string]} tickLabels
 * @property {string} caption
 * @property {string} description The text alternative.
 * @property {(value: number) => string} formatValue
 * @property {number} valueCharacterCount The length of the longest value text.
 */

/** One day is summarised as its own bucket would be, and more days by their mean. */
const getCaption = ({ metric, sourceName, isHourly }, series, formatters) => {
  const aggregation = isHourly ? metric.aggregation : 'mean';
  const value = formatters.formatAverage(aggregateValues(aggregation, series));
  return sourceName
    ? i18n.t(`insights.sourceSummary.${aggregation}`, { sourceName, value })
    : i18n.t(`insights.summary.${aggregation}`, { value });
};

/**
 * @param {{ metric: Metric, series: Series, sourceName?: string, isHourly: boolean }} chart
 *   `series` has at least one value.
 * @returns {ChartModel}
 */
export const createChartModel = (chart, device, formatNumber) => {
  const { metric } = chart;
  const displayUnit = getDisplayUnit(metric.unit, device);
  const formatters = createValueFormatters(metric, displayUnit, formatNumber);
  const series = convertSeries(chart.series, displayUnit);
  const chartType = metric.aggregation === 'mean' ? 'line' : 'bar';
  const domain = getValueDomain({ series, chartType, displayUnit });
  const caption = getCaption(chart, series, formatters);
  const [minimum, maximum] = extent(series);

  return {
    id: metric.id,
    color: metric.color,
    chartType,
    series,
    domain,
    tickLabels: domain.map(formatters.formatTick),
    caption,
    description: i18n.t('insights.chartDescription', {
      title: getMetricTitle(metric),
      caption,
      minimum: formatters.formatValue(minimum),
      maximum: formatters.formatValue(maximum),
    }),
    formatValue: formatters.formatValue,
    valueCharacterCount: max([minimum, maximum], formatters.countMaxCharacters),
  };
};
