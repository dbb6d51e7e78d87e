import { getChartGeometry } from '../../../src/screens/insights/chart/chartGeometry';

const getGeometry = (chartType, series, domain = [0, 8]) =>
  getChartGeometry({ chartType, series, domain }, 10 * series.length);

const countSubpaths = path => path.split('M').length - 1;

it('draws a minimal bar for zero and none for a gap', () => {
  const { bars, barsPath } = getGeometry('bar', [4, 0, null]);

  expect(bars).toEqual([
    { x: 5, top: 32, height: 32 },
    { x: 15, top: 62, height: 2 },
    null,
  ]);
  expect(countSubpaths(barsPath)).toBe(2);
});

it('draws a negative bar downwards from zero', () => {
  expect(getGeometry('bar', [-2], [-4, 4]).bars).toEqual([
    { x: 5, top: 32, height: 16 },
  ]);
});

it('interrupts a line at a gap', () => {
  expect(getGeometry('line', [0, 4, null, 8, 4]).linePath).toBe(
    'M5,64L15,32M35,0L45,32',
  );
});

it('draws a dot for a value between two gaps', () => {
  expect(getGeometry('line', [1, 2, null, 4, null]).dotsPath).toBe(
    'M35,32h0.1',
  );
});
