import i18n from '../../localization/i18n';

export const getMetricTitle = ({ id, source, name }) =>
  source === 'custom' ? name : i18n.t(`insights.metrics.${id}`);

export const getSourceTitle = ({ source, group }) =>
  source === 'custom' ? group.name : i18n.t(`insights.sources.${source}`);
