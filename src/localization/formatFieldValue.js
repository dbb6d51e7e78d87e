import i18n from './i18n';

const MAX_FRACTION_DIGITS = 6;

/**
 * Returns text such as "7.2 km", an option's label or "2 photos".
 *
 * @param {{ formatNumber: Function }} formatters The result of `useFormatters`.
 */
export const formatFieldValue = (field, value, { formatNumber }) => {
  switch (field.kind) {
    case 'number':
      return `${formatNumber(value, MAX_FRACTION_DIGITS)} ${field.unit}`.trim();
    case 'choice':
      return field.options.find(option => option.id === value).label;
    case 'photo':
      return i18n.t('entry.photoCount', { count: value.length });
    default:
      return value;
  }
};
