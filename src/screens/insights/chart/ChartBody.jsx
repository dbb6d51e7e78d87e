import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText';
import ChartCursor from './ChartCursor';
import { useChartCursor } from './ChartCursorContext';
import { getChartGeometry, PLOT_HEIGHT } from './chartGeometry';
import ChartMarks from './ChartMarks';
import TimeAxisLabels from './TimeAxisLabels';
import { useCursorGesture } from './useCursorGesture';

/** The plot, its axes and its cursor. A drag does not re-render it. */
const ChartBody = ({ model }) => {
  const { timeAxis, plotWidth, setPlotWidth } = useChartCursor();
  const gesture = useCursorGesture(model.id);
  const geometry = useMemo(
    () => (plotWidth > 0 ? getChartGeometry(model, plotWidth) : null),
    [model, plotWidth],
  );
  const [minimumLabel, maximumLabel] = model.tickLabels;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View aria-hidden collapsable={false} className="flex-row pt-3">
        <View
          testID="chart-plot"
          className="flex-1"
          style={{ pointerEvents: 'none' }}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <View style={{ height: PLOT_HEIGHT }}>
            {geometry && (
              <>
                <ChartMarks
                  model={model}
                  geometry={geometry}
                  plotWidth={plotWidth}
                />
                <ChartCursor model={model} geometry={geometry} />
              </>
            )}
          </View>
          <TimeAxisLabels ticks={timeAxis.ticks} />
        </View>
        <View
          className="w-9 items-end justify-between"
          style={{ height: PLOT_HEIGHT }}
        >
          <AppText
            variant="axis"
            tone="muted"
            numberOfLines={1}
            className="-mt-[7px]"
          >
            {maximumLabel}
          </AppText>
          <AppText
            variant="axis"
            tone="muted"
            numberOfLines={1}
            className="-mb-[7px]"
          >
            {minimumLabel}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
};

export default memo(ChartBody);
