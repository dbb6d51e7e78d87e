import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DayBar from '../../../components/DayBar';

const BAR_HEIGHT = 16;

const SeriesTimeline = ({ series: { title, minuteRanges, strokeProps } }) => (
  <View className="gap-0.5">
    <AppText variant="axis" tone="muted">
      {title}
    </AppText>
    <DayBar
      height={BAR_HEIGHT}
      segments={minuteRanges.map(range => ({
        ...range,
        color: strokeProps.stroke,
      }))}
    />
  </View>
);

export default SeriesTimeline;
