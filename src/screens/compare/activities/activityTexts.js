import { MINUTE_MS } from '../../../domain/durations';
import { formatDuration } from '../../../localization/formatDuration';
import i18n from '../../../localization/i18n';

// Each function takes the result of `compareActivities` and its two activities.

export const describeTotals = (
  { totalDelta, measure },
  [activityA, activityB],
) => {
  if (totalDelta === 0) {
    return i18n.t('compare.activities.total.equal');
  }
  const { name } = totalDelta > 0 ? activityB : activityA;
  const amount = Math.abs(totalDelta);
  return measure === 'count'
    ? i18n.t('compare.activities.total.moreEntries', { name, count: amount })
    : i18n.t('compare.activities.total.moreTime', {
        name,
        duration: formatDuration(amount),
      });
};

export const describeDayCounts = (
  { dayCountDelta },
  [activityA, activityB],
) => {
  if (dayCountDelta === 0) {
    return i18n.t('compare.activities.dayCount.equal');
  }
  return i18n.t('compare.activities.dayCount.more', {
    name: dayCountDelta > 0 ? activityB.name : activityA.name,
    count: Math.abs(dayCountDelta),
  });
};

export const describeStarts = ({ shiftMinutes }, [activityA, activityB]) => {
  if (shiftMinutes === null) {
    return i18n.t('compare.activities.start.unknown');
  }
  if (shiftMinutes === 0) {
    return i18n.t('compare.activities.start.equal');
  }
  return i18n.t('compare.activities.start.earlier', {
    name: shiftMinutes < 0 ? activityB.name : activityA.name,
    duration: formatDuration(Math.abs(shiftMinutes) * MINUTE_MS),
  });
};
