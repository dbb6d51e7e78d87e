import { GROUP_ICONS } from '../../constants/groupIcons';
import { isActive } from '../catalog';
import { BUILT_IN_METRICS } from './builtInMetrics';

/**
 * @typedef {object} CustomMetric Also a Metric.
 * @property {'group' | 'activity' | 'field'} kind
 * @property {string} recordId The id of its group, activity or field.
 * @property {string} name
 * @property {Group} group
 * @property {string} [unitLabel] The unit that the user gave a field.
 */

// Readings in these units describe a state, so that their sum has no meaning.
const MEASUREMENT_UNIT_PATTERN = /^(kgs?|lbs?|bpm|mmhg|mph|stars?)$|[%°/]/i;

/** Amounts are summed. Measurements, and ratings on a scale, are averaged. */
const getFieldAggregation = ({ unit, max }) => {
  const isRating = unit === '' && max !== null;
  return isRating || MEASUREMENT_UNIT_PATTERN.test(unit) ? 'mean' : 'sum';
};

const getActivityUnit = activities =>
  activities.some(({ mode }) => mode === 'timed') ? 'duration' : 'count';

/** @returns {CustomMetric[]} */
const listGroupMetrics = group => {
  const createMetric = (kind, record, properties) => ({
    id: `${kind}:${record.id}`,
    source: 'custom',
    aggregation: 'sum',
    icon: GROUP_ICONS[group.icon],
    color: group.color,
    kind,
    recordId: record.id,
    name: record.name,
    group,
    ...properties,
  });
  const activities = group.activities.filter(isActive);
  const numberFields = group.fields.filter(
    field => isActive(field) && field.kind === 'number',
  );

  return [
    createMetric('group', group, { unit: getActivityUnit(activities) }),
    ...activities.map(activity =>
      createMetric('activity', activity, { unit: getActivityUnit([activity]) }),
    ),
    ...numberFields.map(field =>
      createMetric('field', field, {
        name: field.label,
        aggregation: getFieldAggregation(field),
        unit: 'custom',
        unitLabel: field.unit,
      }),
    ),
  ];
};

export const listCustomMetrics = catalog =>
  catalog.groups.filter(isActive).flatMap(listGroupMetrics);

export const listMetrics = catalog => [
  ...BUILT_IN_METRICS,
  ...listCustomMetrics(catalog),
];
