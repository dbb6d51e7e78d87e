import { formatDuration } from '../../localization/formatDuration';
import i18n from '../../localization/i18n';

/** Returns text such as "2h 5m" or "3 times" for a `value` in `measure`. */
export const formatAmount = (value, measure) =>
  measure === 'count'
    ? i18n.t('compare.entryCount', { count: value })
    : formatDuration(value);
