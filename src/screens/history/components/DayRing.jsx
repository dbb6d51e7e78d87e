import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { MINUTES_PER_DAY } from '../../../domain/durations';
import { getArcPath } from '../../../utils/getArcPath';

const SIZE = 40;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const RING_RADIUS = 16.5;
const FILL_RADIUS = 12.75;
const STROKE_WIDTH = 3.25;
const SVG_STYLE = { position: 'absolute', pointerEvents: 'none' };

// SVG omits an arc whose end points are equal.
const MIN_ARC_MINUTES = 4;

const getRangePath = ({ startMinute, endMinute }) =>
  getArcPath(
    RING_RADIUS,
    startMinute / MINUTES_PER_DAY,
    Math.max(endMinute, startMinute + MIN_ARC_MINUTES) / MINUTES_PER_DAY,
  );

/** A 24-hour ring with midnight at the top, and one path for each group. */
const DayRing = ({ ringRanges, isFilled }) => {
  const { colors, getAccent } = useTheme();

  return (
    <Svg
      width={SIZE}
      height={SIZE}
      viewBox={VIEW_BOX}
      fill="none"
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      style={SVG_STYLE}
    >
      <Circle r={RING_RADIUS} stroke={colors.surfaceVariant} />
      {isFilled && <Circle r={FILL_RADIUS} fill={colors.primary} />}
      {ringRanges.map(({ group, ranges }) => (
        <Path
          key={group.id}
          d={ranges.map(getRangePath).join('')}
          stroke={getAccent(group.color).color}
        />
      ))}
    </Svg>
  );
};

export default DayRing;
