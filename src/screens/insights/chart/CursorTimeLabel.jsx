import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useChartCursor, useCursorIndex } from './ChartCursorContext';

/** Names the day or the hour that every chart's value belongs to. */
const CursorTimeLabel = () => {
  const { timeAxis } = useChartCursor();
  const index = useCursorIndex();

  return (
    <View className="shrink rounded-full bg-foreground px-3.5 py-1">
      <AppText
        variant="label"
        tone="onPrimary"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {timeAxis.formatBucket(index)}
      </AppText>
    </View>
  );
};

export default CursorTimeLabel;
