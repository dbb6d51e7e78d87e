import { ACCENT_COLORS } from '../../constants/theme';
import { formatAmount } from './formatAmount';

const LINE_PROPS = { fill: 'none', strokeWidth: 2.25, strokeLinejoin: 'round' };
// Side A is dashed, so that colour is not the only difference between the sides.
const DASH_ARRAYS = ['5.5 3', undefined];
const SIDE_A_COLOR = ACCENT_COLORS.slate.light;

/**
 * Adds a title, a formatted total and a line style to each side of a comparison.
 * Side B has `groupColor`, unless that is the colour of side A.
 */
export const createSeriesList = (
  { sides, measure },
  { titles, groupColor, getAccent },
) => {
  const sideBColor = groupColor === SIDE_A_COLOR ? 'primary' : groupColor;
  const accents = [getAccent(SIDE_A_COLOR), getAccent(sideBColor)];

  return sides.map((side, sideIndex) => ({
    ...side,
    title: titles[sideIndex],
    totalText: formatAmount(side.total, measure),
    tint: accents[sideIndex].tint,
    strokeProps: {
      ...LINE_PROPS,
      stroke: accents[sideIndex].color,
      strokeDasharray: DASH_ARRAYS[sideIndex],
    },
  }));
};
