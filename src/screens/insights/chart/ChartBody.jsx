import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { AXIS_LINE_HEIGHT } from '../../../constants/layout';
import ChartCursor from './ChartCursor';
import { useChartCursor } from './ChartCursorContext';
import {
  getChartGeometry,
  PLOT_HEIGHT,
  VALUE_AXIS_WIDTH,
} from './chartGeometry';
import ChartMarks from './ChartMarks';
import TimeAxisLabels from './TimeAxisLabels';

const styles = StyleSheet.create({
  plot: { flex: 1, paddingTop: PLOT_HEIGHT, pointerEvents: 'none' },
  valueAxis: {
    width: VALUE_AXIS_WIDTH,
    height: PLOT_HEIGHT + AXIS_LINE_HEIGHT,
    marginTop: -AXIS_LINE_HEIGHT / 2,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});

/** The plot, its axes and its cursor, for a row. A drag does not re-render it. */
const ChartBody = ({ model }) => {
  const { timeAxis, plotWidth, reportPlotWidth } = useChartCursor();
  const geometry = useMemo(
    () => getChartGeometry(model, plotWidth),
    [model, plotWidth],
  );

  return (
    <>
      <View
        aria-hidden
        testID="chart-plot"
        style={styles.plot}
        onLayout={event => reportPlotWidth(event.nativeEvent.layout.width)}
      >
        <ChartMarks model={model} geometry={geometry} plotWidth={plotWidth} />
        <ChartCursor model={model} geometry={geometry} />
        <TimeAxisLabels ticks={timeAxis.ticks} />
      </View>
      <View aria-hidden style={styles.valueAxis}>
        {model.tickLabels.map((label, index) => (
          <AppText key={index} variant="axis" tone="muted" numberOfLines={1}>
            {label}
          </AppText>
        ))}
      </View>
    </>
  );
};

export default memo(ChartBody);
