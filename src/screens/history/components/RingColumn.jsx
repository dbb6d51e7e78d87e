import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { MINUTES_PER_DAY } from '../../../domain/durations';
import { getArcPath } from '../../../utils/getArcPath';

const WIDTH = 40;
const RING_RADIUS = 16.5;
const FILL_RADIUS = 12.75;
const STROKE_WIDTH = 3.25;
// SVG omits an arc whose end points are equal.
const MIN_ARC_MINUTES = 4;

const getRangePath = ({ startMinute, endMinute }, centerY) =>
  getArcPath(
    RING_RADIUS,
    startMinute / MINUTES_PER_DAY,
    Math.max(endMinute, startMinute + MIN_ARC_MINUTES) / MINUTES_PER_DAY,
    centerY,
  );

const getTrackPath = ({ centerY }) => getArcPath(RING_RADIUS, 0, 1, centerY);

const getPathsByGroupId = rings => {
  const paths = {};
  for (const { centerY, ringRanges } of rings) {
    for (const { group, ranges } of ringRanges) {
      const arcs = ranges.map(range => getRangePath(range, centerY));
      paths[group.id] = (paths[group.id] ?? '') + arcs.join('');
    }
  }
  return paths;
};

/**
 * The 24-hour rings of one weekday, with midnight at the top. Each SVG element is
 * a native view, so the rings share one path for each group.
 */
const RingColumn = ({ rings, groups, height }) => {
  const { colors, getAccent } = useTheme();
  const pathsByGroupId = getPathsByGroupId(rings);
  const todayRing = rings.find(ring => ring.isToday);

  return (
    <Svg
      testID="ring-column"
      width={WIDTH}
      height={height}
      viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${height}`}
      fill="none"
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
    >
      <Path
        d={rings.map(getTrackPath).join('')}
        stroke={colors.surfaceVariant}
      />
      {todayRing && (
        <Circle cy={todayRing.centerY} r={FILL_RADIUS} fill={colors.primary} />
      )}
      {groups
        .filter(group => group.id in pathsByGroupId)
        .map(group => (
          <Path
            key={group.id}
            d={pathsByGroupId[group.id]}
            stroke={getAccent(group.color).color}
          />
        ))}
    </Svg>
  );
};

export default RingColumn;
