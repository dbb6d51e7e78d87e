const FULL_TURN_RADIANS = 2 * Math.PI;
// One arc command draws at most half a turn, and is imprecise close to that.
const MAX_SINGLE_ARC_FRACTION = 0.25;

/**
 * Returns the SVG path of an arc centred on (0, `centerY`). `start` and `end` are
 * fractions of a clockwise turn from the top.
 */
export const getArcPath = (radius, start, end, centerY = 0) => {
  const getPoint = fraction => {
    const x = radius * Math.sin(fraction * FULL_TURN_RADIANS);
    const y = centerY - radius * Math.cos(fraction * FULL_TURN_RADIANS);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const getArcTo = fraction =>
    `A${radius} ${radius} 0 0 1 ${getPoint(fraction)}`;

  const firstHalf =
    end - start > MAX_SINGLE_ARC_FRACTION ? getArcTo((start + end) / 2) : '';
  return `M${getPoint(start)}${firstHalf}${getArcTo(end)}`;
};
