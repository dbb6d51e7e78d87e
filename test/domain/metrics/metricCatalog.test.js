import {
  listCustomMetrics,
  listMetrics,
} from '../../../src/domain/metrics/metricCatalog';
import {
  buildActivity,
  buildCatalog,
  buildField,
  buildGroup,
} from '../../support/builders';

const listCustomMetricIds = records =>
  listCustomMetrics(buildCatalog(records)).map(({ id }) => id);

it('has 35 built-in metrics with distinct ids', () => {
  const metrics = listMetrics(buildCatalog({ groups: [] }));

  expect(new Set(metrics.map(({ id }) => id)).size).toBe(35);
});

it('adds a metric for each group, activity and number field', () => {
  const metricIds = listCustomMetricIds({
    activities: [buildActivity()],
    fields: [buildField(), buildField({ id: 'mood', kind: 'choice' })],
  });

  expect(metricIds).toEqual([
    'group:group',
    'activity:deep-work',
    'field:amount',
  ]);
});

it('omits archived groups, activities and fields', () => {
  const metricIds = listCustomMetricIds({
    groups: [buildGroup(), buildGroup({ id: 'archived', archivedAt: 1 })],
    activities: [buildActivity({ archivedAt: 1 })],
    fields: [buildField({ archivedAt: 1 })],
  });

  expect(metricIds).toEqual(['group:group']);
});

it.each([
  [['moment'], 'count'],
  [['moment', 'timed'], 'duration'],
])('gives a group with the modes %j the unit %s', (modes, expectedUnit) => {
  const activities = modes.map(mode => buildActivity({ id: mode, mode }));

  expect(listCustomMetrics(buildCatalog({ activities }))[0].unit).toBe(
    expectedUnit,
  );
});

it.each([
  [{ unit: 'km', max: 100 }, 'sum'],
  [{ unit: '' }, 'sum'],
  [{ unit: '', max: 10 }, 'mean'],
  [{ unit: 'Kg' }, 'mean'],
  [{ unit: '°C' }, 'mean'],
  [{ unit: 'mmol/L' }, 'mean'],
])('aggregates the field %j by %s', (properties, expectedAggregation) => {
  const metrics = listCustomMetrics(
    buildCatalog({ fields: [buildField(properties)] }),
  );

  expect(metrics.at(-1).aggregation).toBe(expectedAggregation);
});
