import { formatDuration } from '../../localization/formatDuration';
import i18n from '../../localization/i18n';

const formatSummary = ({ totalMs, momentCount }) => {
  if (totalMs > 0) {
    return i18n.t('history.logged', { duration: formatDuration(totalMs) });
  }
  return momentCount > 0
    ? i18n.t('history.momentCount', { count: momentCount })
    : i18n.t('history.nothingLogged');
};

/** Returns the text alternative of a day's bar or ring. */
export const formatDayLabel = (dayName, summary) =>
  i18n.t('history.dayLabel', { day: dayName, summary: formatSummary(summary) });
