import i18n from '../../localization/i18n';

export const getMetricTitle = metric =>
  metric.source === 'custom'
    ? metric.name
    : i18n.t(`insights.metrics.${metric.id}`);
