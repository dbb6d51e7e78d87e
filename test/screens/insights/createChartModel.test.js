import { HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { BUILT_IN_METRICS } from '../../../src/domain/metrics/builtInMetrics';
import { createFormatters } from '../../../src/localization/createFormatters';
import { createChartModel } from '../../../src/screens/insights/chart/createChartModel';
import { createFakeLocale } from '../../fakes/fakeLocale';

const US_LOCALE = { usesMetricSystem: false, temperatureUnit: 'fahrenheit' };
const FIELD_METRIC = {
  id: 'field',
  source: 'custom',
  name: 'Amount',
  aggregation: 'sum',
  unit: 'custom',
  unitLabel: 'l',
};

const createModel = (metricId, series, { locale, isHourly = false } = {}) => {
  const device = { ...createFakeLocale().state, ...locale };
  const metric = [...BUILT_IN_METRICS, FIELD_METRIC].find(
    ({ id }) => id === metricId,
  );
  return createChartModel(
    { metric, series, isHourly },
    device,
    createFormatters(null, device).formatNumber,
  );
};

const formatSourceValue = (metricId, value, locale) => {
  const { series, formatValue } = createModel(metricId, [value], { locale });
  return formatValue(series[0]);
};

describe('units', () => {
  it.each([
    ['distance', 8046.72, '8 km', '5 mi'],
    ['weight', 70, '70 kg', '154.3 lb'],
    ['temperature', -10, '-10°C', '14°F'],
    ['precipitation', 12.7, '12.7 mm', '0.5 in'],
    ['wind', 16.1, '16 km/h', '10 mph'],
    ['pressure', 1013.25, '1,013 hPa', '29.92 inHg'],
    ['sunshine', 5400, '1h 30m', '1h 30m'],
    ['exerciseTime', 42, '42m', '42m'],
    ['steps', 10432, '10,432', '10,432'],
    ['field', 1.25, '1.25 l', '1.25 l'],
  ])(
    'formats %s %d as "%s", and as "%s" in the US',
    (metricId, value, metricText, imperialText) => {
      expect(formatSourceValue(metricId, value)).toBe(metricText);
      expect(formatSourceValue(metricId, value, US_LOCALE)).toBe(imperialText);
    },
  );

  it('takes the temperature unit from its own setting', () => {
    expect(
      formatSourceValue('temperature', 20, { usesMetricSystem: false }),
    ).toBe('20°C');
  });

  it('keeps a gap when the conversion has an offset', () => {
    expect(
      createModel('temperature', [0, null], { locale: US_LOCALE }).series,
    ).toEqual([32, null]);
  });

  it.each(BUILT_IN_METRICS.map(({ id }) => id))(
    'has a title and a unit string for %s',
    metricId => {
      expect(createModel(metricId, [1]).description).not.toContain('insights.');
    },
  );
});

it.each([
  ['focusTime', [0, 2 * HOUR_MS], '1h 59m'],
  ['weight', [70, 72], '71.5 kg'],
  ['temperature', [-12, 3], '-12°C'],
])('reserves for %s %j the length of "%s"', (metricId, series, longestText) => {
  expect(createModel(metricId, series).valueCharacterCount).toBe(
    longestText.length,
  );
});

describe('caption', () => {
  it('averages days without their gaps', () => {
    expect(createModel('moments', [3, null, 0]).caption).toBe('Average 1.5');
  });

  it.each([
    ['steps', [100, null, 300], 'Total 400'],
    ['heartRate', [60, null, 80], 'Average 70 bpm'],
    ['longestTimer', [HOUR_MS, null, 2 * HOUR_MS], 'Longest 2h'],
  ])(
    'applies the aggregation of %s to the hours of a day',
    (metricId, series, expectedCaption) => {
      expect(createModel(metricId, series, { isHourly: true }).caption).toBe(
        expectedCaption,
      );
    },
  );
});

it.each([
  ['focusTime', [155 * MINUTE_MS], ['0', '3h']],
  ['focusTime', [37 * MINUTE_MS], ['0', '40m']],
  ['focusTime', [55 * MINUTE_MS], ['0', '1h']],
  ['hoursLogged', [14.2 * HOUR_MS], ['0', '15h']],
  ['steps', [13420], ['0', '15k']],
  ['steps', [7300], ['0', '8,000']],
  ['reflections', [0], ['0', '1']],
  ['temperature', [-3.2, 12.4], ['-5°C', '15°C']],
  ['weight', [71.2, 72.9], ['71', '73']],
  ['completionRate', [100, 100], ['90%', '100%']],
  ['completionRate', [0], ['0%', '1%']],
  ['field', [-0.7, 1.2], ['-1', '1.5']],
])('rounds the ticks of %s %j to %j', (metricId, series, expectedLabels) => {
  expect(createModel(metricId, series).tickLabels).toEqual(expectedLabels);
});
