import { View } from 'react-native';
import i18n from '../../../localization/i18n';
import { useChartCursor, useReleasedCursorIndex } from './ChartCursorContext';

const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS_BY_ACTION).map(name => ({ name }));

/** Presents the chart in `children` to screen readers, which step the cursor. */
const CursorSlider = ({ model, children }) => {
  const { timeAxis, lastIndex, moveCursor } = useChartCursor();
  const index = useReleasedCursorIndex();
  const value = model.series[index];

  const handleAction = ({ nativeEvent }) => {
    const nextIndex = index + STEPS_BY_ACTION[nativeEvent.actionName];
    moveCursor((nextIndex + 0.5) / timeAxis.bucketCount);
  };

  return (
    <View
      accessible
      // iOS derives its adjustable trait from this name, and not from role="slider".
      accessibilityRole="adjustable"
      accessibilityActions={ACTIONS}
      aria-label={model.description}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={i18n.t('insights.cursorValue', {
        time: timeAxis.formatBucket(index),
        value:
          value === null ? i18n.t('insights.noData') : model.formatValue(value),
      })}
      className="flex-row"
      onAccessibilityAction={handleAction}
    >
      {children}
    </View>
  );
};

export default CursorSlider;
