import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { getArcPath } from '../utils/getArcPath';
import Icon from './Icon';

const STROKE_WIDTH = 7;
const ICON_RATIO = 0.2;
const RADII = { outer: 46.5, middle: 36.5, inner: 26 };

// `start` and `end` are fractions of a clockwise turn from the top.
const ARCS = [
  { radius: RADII.outer, color: 'violet', start: 0, end: 0.28 },
  { radius: RADII.outer, color: 'blue', start: 0.36, end: 0.52 },
  { radius: RADII.outer, color: 'blue', start: 0.57, end: 0.72 },
  { radius: RADII.middle, color: 'coral', start: 0.27, end: 0.34 },
  { radius: RADII.middle, color: 'amber', start: 0.5, end: 0.55 },
  { radius: RADII.middle, color: 'teal', start: 0.74, end: 0.92 },
  { radius: RADII.inner, color: 'primary', start: 0.05, end: 0.8 },
];

const RingIllustration = ({ icon = faSeedling, size = 128 }) => {
  const { colors, getAccent } = useTheme();

  return (
    <View aria-hidden className="self-center">
      <Svg width={size} height={size} viewBox="-50 -50 100 100" fill="none">
        {Object.values(RADII).map(radius => (
          <Circle
            key={radius}
            r={radius}
            stroke={colors.surfaceVariant}
            strokeWidth={STROKE_WIDTH}
          />
        ))}
        {ARCS.map(({ radius, color, start, end }) => (
          <Path
            key={start}
            d={getArcPath(radius, start, end)}
            stroke={getAccent(color).color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon
          icon={icon}
          size={Math.round(size * ICON_RATIO)}
          color={colors.primary}
        />
      </View>
    </View>
  );
};

export default RingIllustration;
