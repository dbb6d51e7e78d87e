import { isHourlyRange } from '../../domain/metrics/chartRanges';
import i18n from '../../localization/i18n';

/** Returns text such as "8 Jan – 14 Jan" or "Thursday 14 January". */
export const formatChartRange = (range, { formatDate, formatDay }) =>
  isHourlyRange(range)
    ? formatDay(range.toDate, 'full')
    : i18n.t('insights.interval', {
        start: formatDate(range.fromDate, 'short'),
        end: formatDay(range.toDate, 'short'),
      });
