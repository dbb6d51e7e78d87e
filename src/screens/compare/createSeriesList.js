import { ACCENT_COLORS } from '../../constants/theme';
import { formatAmount } from './formatAmount';

const LINE_PROPS = { fill: 'none', strokeWidth: 2.25, strokeLinejoin: 'round' };
// Side A is dashed, so that colour is not the only difference between the sides.
const DASH_ARRAYS = ['5.5 3', undefined];

const getDistinctColors = ([colorA, colorB]) => {
  if (colorA !== colorB) {
    return [colorA, colorB];
  }
  return [colorB === ACCENT_COLORS.slate.light ? 'brown' : 'slate', colorB];
};

/** Adds a title, a formatted total and a line style to each side of a comparison. */
export const createSeriesList = (
  { sides, measure },
  { titles, groups, getAccent },
) => {
  const colors = getDistinctColors(groups.map(group => group.color));

  return sides.map((side, sideIndex) => {
    const { color, tint } = getAccent(colors[sideIndex]);
    return {
      ...side,
      title: titles[sideIndex],
      totalText: formatAmount(side.total, measure),
      tint,
      strokeProps: {
        ...LINE_PROPS,
        stroke: color,
        strokeDasharray: DASH_ARRAYS[sideIndex],
      },
    };
  });
};
