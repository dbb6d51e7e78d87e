const DECIMAL_COUNT = 2;

/** Two decimals identify an area of about one kilometre. */
export const roundCoordinate = degrees =>
  Number(degrees.toFixed(DECIMAL_COUNT));
