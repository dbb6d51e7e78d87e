import { MINUTE_MS, MINUTES_PER_HOUR } from '../../domain/durations';
import { getActivityWithGroup } from '../../domain/catalog';
import { getActiveMs, isOpen } from '../../domain/timers';
import { padTwoDigits } from '../../localization/formatDuration';
import i18n from '../../localization/i18n';

const ISO_SECONDS_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;
const MINUTE_FRACTION_DIGITS = 2;

const formatIsoTime = (clock, timeZone, timestampMs) => {
  const offsetMinutes = Math.round(
    clock.getUtcOffsetMinutes(timeZone, timestampMs),
  );
  const wallTime = new Date(timestampMs + offsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, ISO_SECONDS_LENGTH);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  return `${wallTime}${sign}${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
};

const getFieldCell = (field, value) => {
  if (value === undefined) {
    return null;
  }
  if (field.kind === 'choice') {
    return field.options.find(option => option.id === value).label;
  }
  return field.kind === 'photo' ? value.length : value;
};

const createFieldColumn = (group, field) => ({
  title: i18n.t(field.unit ? 'csv.fieldWithUnit' : 'csv.field', {
    group: group.name,
    label: field.label,
    unit: field.unit,
  }),
  getCell: entry => getFieldCell(field, entry.values[field.id]),
});

/**
 * Returns the fixed columns, then one for each field of each group.
 *
 * @returns {Array<{ title: string, getCell: (entry: Entry) => string | number | null }>}
 */
export const createCsvColumns = ({ catalog, clock, now }) => {
  const cellGetters = {
    start: entry => formatIsoTime(clock, entry.timeZone, entry.startAt),
    end: entry =>
      isOpen(entry) ? null : formatIsoTime(clock, entry.timeZone, entry.endAt),
    timeZone: entry => entry.timeZone,
    group: entry => getActivityWithGroup(catalog, entry.activityId).group.name,
    activity: entry => catalog.activitiesById[entry.activityId].name,
    kind: entry => entry.kind,
    activeMinutes: entry =>
      Number(
        (getActiveMs(entry, now) / MINUTE_MS).toFixed(MINUTE_FRACTION_DIGITS),
      ),
    note: entry => entry.note,
    photos: entry => entry.photoIds.length,
  };

  return [
    ...Object.entries(cellGetters).map(([name, getCell]) => ({
      title: i18n.t(`csv.columns.${name}`),
      getCell,
    })),
    ...catalog.groups.flatMap(group =>
      group.fields.map(field => createFieldColumn(group, field)),
    ),
  ];
};
