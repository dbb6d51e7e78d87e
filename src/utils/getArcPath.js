const FULL_TURN_RADIANS = 2 * Math.PI;

/**
 * Returns the SVG path of an arc centred on the origin. `start` and `end` are
 * fractions of a clockwise turn from the top.
 */
export const getArcPath = (radius, start, end) => {
  const getPoint = fraction => {
    const x = radius * Math.sin(fraction * FULL_TURN_RADIANS);
    const y = -radius * Math.cos(fraction * FULL_TURN_RADIANS);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const getArcTo = fraction =>
    `A${radius} ${radius} 0 0 1 ${getPoint(fraction)}`;

  // One SVG arc command cannot draw a full turn, so the path has two halves.
  return `M${getPoint(start)}${getArcTo((start + end) / 2)}${getArcTo(end)}`;
};
