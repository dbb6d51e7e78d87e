import { memo } from 'react';
import { View } from 'react-native';
import { getDayPercentage } from '../utils/getDayPercentage';

const MIN_SEGMENT_WIDTH = 3;
const RADIUS_RATIO = 0.28;

const Segment = memo(({ startMinute, endMinute, color, height }) => (
  <View
    style={{
      position: 'absolute',
      left: getDayPercentage(startMinute),
      width: getDayPercentage(endMinute - startMinute),
      minWidth: MIN_SEGMENT_WIDTH,
      height,
      borderRadius: height * RADIUS_RATIO,
      backgroundColor: color,
    }}
  />
));

/**
 * A horizontal 24-hour track. `children` are positioned over it.
 *
 * @param {{ segments: Array<{ startMinute: number, endMinute: number, color: string }> }} props
 */
const DayBar = ({ segments, height = 22, children }) => (
  <View aria-hidden>
    <View
      className="overflow-hidden bg-surfaceVariant"
      style={{ height, borderRadius: height * RADIUS_RATIO }}
    >
      {segments.map((segment, index) => (
        <Segment key={index} height={height} {...segment} />
      ))}
    </View>
    {children}
  </View>
);

export default DayBar;
