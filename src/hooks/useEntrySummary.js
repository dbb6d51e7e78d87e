import { useDevice, useFormatters } from '../context/DeviceContext';
import { useServices } from '../context/ServicesContext';
import { getActivityWithGroup } from '../domain/catalog';
import { needsDetails } from '../domain/fieldValidation';
import { getActiveMs, isOpen } from '../domain/timers';
import { formatDuration } from '../localization/formatDuration';
import { formatFieldValue } from '../localization/formatFieldValue';
import { getZoneCity } from '../localization/getZoneCity';
import i18n from '../localization/i18n';

const formatEntryTime = (entry, { formatTime }) => {
  const start = formatTime(entry.startAt, entry.timeZone);
  if (entry.kind === 'moment') {
    return start;
  }
  return isOpen(entry)
    ? i18n.t('entrySummary.openTimeRange', { start })
    : i18n.t('entrySummary.timeRange', {
        start,
        end: formatTime(entry.endAt, entry.timeZone),
      });
};

const listStatuses = ({ entry, now, isIncomplete, hasForeignOffset }) =>
  [
    isIncomplete && i18n.t('entry.badge.needsDetails'),
    entry.state !== 'stopped' && i18n.t(`entrySummary.${entry.state}`),
    !isOpen(entry) && entry.endAt > now && i18n.t('entrySummary.planned'),
    hasForeignOffset &&
      i18n.t('entrySummary.zone', { city: getZoneCity(entry.timeZone) }),
  ].filter(Boolean);

/**
 * Returns the texts that describe `entry` on a timeline or in a list. `duration`
 * is null until it has active time.
 */
export const useEntrySummary = (entry, catalog, now) => {
  const { clock } = useServices();
  const { timeZone } = useDevice();
  const formatters = useFormatters();
  const { activity, group } = getActivityWithGroup(catalog, entry.activityId);
  const hasForeignOffset =
    entry.timeZone !== timeZone &&
    clock.getUtcOffsetMinutes(entry.timeZone, entry.startAt) !==
      clock.getUtcOffsetMinutes(timeZone, entry.startAt);

  const time = formatEntryTime(entry, formatters);
  const activeMs = getActiveMs(entry, now);
  const duration = activeMs > 0 ? formatDuration(activeMs) : null;
  const isIncomplete = needsDetails(entry, group);
  const statuses = listStatuses({ entry, now, isIncomplete, hasForeignOffset });
  const values = group.fields
    .filter(field => entry.values[field.id] !== undefined)
    .map(field => formatFieldValue(field, entry.values[field.id], formatters));
  if (entry.photoIds.length > 0) {
    values.push(i18n.t('entry.photoCount', { count: entry.photoIds.length }));
  }

  return {
    activity,
    group,
    time,
    duration,
    statuses,
    values,
    isIncomplete,
    label: [activity.name, time, duration, ...statuses]
      .filter(Boolean)
      .join(', '),
  };
};
