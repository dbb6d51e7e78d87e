import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../../context/ThemeContext';
import { getCursorIndex, useChartCursor } from './ChartCursorContext';
import { PLOT_HEIGHT } from './chartGeometry';

const LINE_WIDTH = 1.5;
const LINE_OVERHANG = 5;
const DOT_SIZE = 12;

const LINE_STYLE = {
  position: 'absolute',
  left: -LINE_WIDTH / 2,
  top: -LINE_OVERHANG,
  width: LINE_WIDTH,
  height: PLOT_HEIGHT + 2 * LINE_OVERHANG,
  borderRadius: LINE_WIDTH,
};

const DOT_STYLE = {
  position: 'absolute',
  left: -DOT_SIZE / 2,
  top: -DOT_SIZE / 2,
  width: DOT_SIZE,
  height: DOT_SIZE,
  borderRadius: DOT_SIZE / 2,
  borderWidth: 2,
};

const SelectedBar = ({
  geometry: { bars, barWidth, barRadius },
  color,
  sharedIndex,
}) => {
  const extentStyle = useAnimatedStyle(() => {
    const { top, height } = bars[sharedIndex.get()] ?? { top: 0, height: 0 };
    return { height, transform: [{ translateY: top }] };
  });

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: -barWidth / 2,
          width: barWidth,
          borderRadius: barRadius,
          backgroundColor: color,
        },
        extentStyle,
      ]}
    />
  );
};

/** Follows the shared position on the UI thread, without a React render. */
const ChartCursor = ({ model, geometry }) => {
  const { colors, getAccent } = useTheme();
  const { timeAxis, lastIndex, sharedPosition } = useChartCursor();
  const { bucketCount } = timeAxis;
  const { bucketWidth, points } = geometry;
  const { color } = getAccent(model.color);

  const sharedIndex = useDerivedValue(() =>
    getCursorIndex(sharedPosition.get(), bucketCount, lastIndex),
  );
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (sharedIndex.get() + 0.5) * bucketWidth }],
  }));
  const pointStyle = useAnimatedStyle(() => {
    const point = points[sharedIndex.get()];
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateY: point ? point.y : 0 }],
    };
  });

  return (
    <Animated.View
      testID="chart-cursor"
      style={[
        {
          position: 'absolute',
          left: 0,
          top: 0,
          width: 1,
          height: PLOT_HEIGHT,
        },
        columnStyle,
      ]}
    >
      {model.chartType === 'bar' && (
        <SelectedBar
          geometry={geometry}
          color={color}
          sharedIndex={sharedIndex}
        />
      )}
      <View className="bg-foreground" style={LINE_STYLE} />
      <Animated.View
        style={[
          DOT_STYLE,
          { backgroundColor: color, borderColor: colors.surface },
          pointStyle,
        ]}
      />
    </Animated.View>
  );
};

export default ChartCursor;
