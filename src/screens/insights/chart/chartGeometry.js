import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { HOUR_MS, MINUTE_MS } from '../../../domain/durations';

export const PLOT_HEIGHT = 64;
export const VALUE_AXIS_WIDTH = 36;

const TICK_COUNT = 4;
const CONSTANT_DOMAIN_RATIO = 0.9;
const BAR_WIDTH_RATIO = 0.64;
const MAX_BAR_RADIUS = 6;
// A zero keeps this height, which distinguishes it from a gap.
const MIN_BAR_HEIGHT = 2;
const PATH_FRACTION_DIGITS = 1;

/** Returns the amount that both ends of the value axis are a multiple of. */
const getAxisStep = (displayUnit, maximum) => {
  if (displayUnit.name === 'duration') {
    return maximum > HOUR_MS ? HOUR_MS : MINUTE_MS;
  }
  return 10 ** -displayUnit.fractionDigits;
};

/** A constant series extends its axis downwards, so that 100% stays the maximum. */
const getConstantDomain = value =>
  value > 0
    ? [Math.floor(value * CONSTANT_DOMAIN_RATIO), value]
    : [value, value + 1];

/** Returns round `[minimum, maximum]` ticks. The axis of bars includes zero. */
export const getValueDomain = ({ series, chartType, displayUnit }) => {
  const [minimum, maximum] = extent(
    chartType === 'bar' ? [0, ...series] : series,
  );
  const step = getAxisStep(displayUnit, maximum);
  const firstStep = Math.floor(minimum / step);
  const lastStep = Math.ceil(maximum / step);

  return scaleLinear()
    .domain(
      firstStep < lastStep
        ? [firstStep, lastStep]
        : getConstantDomain(firstStep),
    )
    .nice(TICK_COUNT)
    .domain()
    .map(stepCount => stepCount * step);
};

const roundCoordinate = value => Math.round(value * 10) / 10;

const getBarPath = ({ x, top, height }, width) => {
  const radius = roundCoordinate(
    Math.min(MAX_BAR_RADIUS, width / 2, height / 2),
  );
  const innerWidth = roundCoordinate(width - 2 * radius);
  const innerHeight = roundCoordinate(height - 2 * radius);
  const arc = `a${radius},${radius} 0 0 1`;

  return (
    `M${roundCoordinate(x - innerWidth / 2)},${roundCoordinate(top)}` +
    `h${innerWidth}${arc} ${radius},${radius}` +
    `v${innerHeight}${arc} ${-radius},${radius}` +
    `h${-innerWidth}${arc} ${-radius},${-radius}` +
    `v${-innerHeight}${arc} ${radius},${-radius}z`
  );
};

/** `bars` has the vertical extent of each point, or null for a gap. */
const getBarGeometry = (points, bucketWidth, zeroY) => {
  const barWidth = bucketWidth * BAR_WIDTH_RATIO;
  const bars = points.map(point => {
    if (point === null) {
      return null;
    }
    const height = Math.max(Math.abs(zeroY - point.y), MIN_BAR_HEIGHT);
    return { x: point.x, top: Math.max(point.y, zeroY) - height, height };
  });

  return {
    bars,
    barWidth,
    barRadius: Math.min(MAX_BAR_RADIUS, barWidth / 2),
    barsPath: bars
      .filter(bar => bar !== null)
      .map(bar => getBarPath(bar, barWidth))
      .join(''),
  };
};

const getAreaPath = area()
  .defined(point => point !== null)
  .x(point => point.x)
  .y0(PLOT_HEIGHT)
  .y1(point => point.y)
  .curve(curveMonotoneX)
  .digits(PATH_FRACTION_DIGITS);

const getLinePath = getAreaPath.lineY1().digits(PATH_FRACTION_DIGITS);

/** A point between two gaps has no line, so `dotsPath` marks it. */
const getLineGeometry = points => ({
  areaPath: getAreaPath(points),
  linePath: getLinePath(points),
  dotsPath: points
    .filter((point, index) => point && !points[index - 1] && !points[index + 1])
    .map(({ x, y }) => `M${roundCoordinate(x)},${roundCoordinate(y)}h0.1`)
    .join(''),
});

/** Returns the coordinates and SVG paths of a ChartModel, in points. */
export const getChartGeometry = ({ series, domain, chartType }, plotWidth) => {
  const getY = scaleLinear(domain, [PLOT_HEIGHT, 0]);
  const bucketWidth = plotWidth / series.length;
  const points = series.map((value, index) =>
    value === null ? null : { x: (index + 0.5) * bucketWidth, y: getY(value) },
  );
  const marks =
    chartType === 'bar'
      ? getBarGeometry(points, bucketWidth, getY(0))
      : getLineGeometry(points);

  return { bucketWidth, points, ...marks };
};
