import { range } from 'd3-array';
import { pointRadial } from 'd3-shape';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';

export const TICK_COUNT = 60;
const MAJOR_TICK_COUNT = 12;
const TICK_LENGTH = 4;
const MAJOR_TICK_LENGTH = 8;
const TICK_INSET = 10;

const getTicksPath = (radius, tickCount, length) =>
  range(tickCount)
    .map(index => {
      const angle = (2 * Math.PI * index) / tickCount;
      return `M${pointRadial(angle, radius)}L${pointRadial(angle, radius - length)}`;
    })
    .join('');

/** The disc and the tick marks inside a ring of diameter `size`. */
const DialFace = ({ size, ringWidth }) => {
  const { colors } = useTheme();
  const radius = size / 2;
  const tickRadius = radius - ringWidth - TICK_INSET;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-radius} ${-radius} ${size} ${size}`}
      style={StyleSheet.absoluteFill}
    >
      <Circle r={radius - ringWidth / 2} fill={colors.surface} />
      <Path
        d={
          getTicksPath(tickRadius, TICK_COUNT, TICK_LENGTH) +
          getTicksPath(tickRadius, MAJOR_TICK_COUNT, MAJOR_TICK_LENGTH)
        }
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default memo(DialFace);
