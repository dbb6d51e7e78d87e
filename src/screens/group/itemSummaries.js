import { isActive } from '../../domain/catalog';
import { findById } from '../../domain/catalogItems';
import { MINUTE_MS } from '../../domain/durations';
import { formatDuration } from '../../localization/formatDuration';
import { formatFieldValue } from '../../localization/formatFieldValue';
import i18n from '../../localization/i18n';
import { joinDetails } from '../../localization/joinDetails';

export const describeGroup = group =>
  i18n.t('groupEditor.activityCount', {
    count: group.activities.filter(isActive).length,
  });

export const describeActivity = ({ mode, autoStopMinutes }) =>
  joinDetails([
    i18n.t(`activityEditor.modes.${mode}`),
    autoStopMinutes !== null &&
      i18n.t('activityEditor.stopsAfter', {
        duration: formatDuration(autoStopMinutes * MINUTE_MS),
      }),
  ]);

const describeRange = (field, formatters) => {
  const { min, max } = field;
  const formatBound = (value, unit = field.unit) =>
    formatFieldValue({ ...field, unit }, value, formatters);

  if (min !== null && max !== null) {
    return i18n.t('fieldEditor.range', {
      min: formatBound(min, ''),
      max: formatBound(max),
    });
  }
  if (min !== null) {
    return i18n.t('fieldEditor.rangeFrom', { min: formatBound(min) });
  }
  if (max !== null) {
    return i18n.t('fieldEditor.rangeTo', { max: formatBound(max) });
  }
  return field.unit;
};

export const describeField = (field, formatters) =>
  joinDetails([
    field.kind === 'choice'
      ? field.options
          .filter(isActive)
          .map(option => option.label)
          .join(', ')
      : i18n.t(`fieldEditor.kinds.${field.kind}`),
    field.kind === 'number' && describeRange(field, formatters),
    field.required && i18n.t('fieldEditor.requiredSummary'),
  ]);

/** `quickAction` must be valid for `activities` and `fields`. */
export const describeQuickAction = (
  { activityId, presetValues },
  { activities, fields },
  formatters,
) =>
  joinDetails([
    findById(activities, activityId).name,
    ...fields
      .filter(field => field.id in presetValues)
      .map(field =>
        formatFieldValue(field, presetValues[field.id], formatters),
      ),
  ]);
