import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { getMetricTitle } from '../metricTitles';

/** The card and heading of a chart in any state. */
const ChartFrame = ({ metric, caption, value, children }) => (
  <Card style={{ paddingTop: 12, paddingBottom: 12 }}>
    <View className="min-h-[46px] flex-row items-center gap-3">
      <IconTile icon={metric.icon} color={metric.color} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText
            role="heading"
            variant="label"
            weight="bold"
            className="flex-1 py-1"
          >
            {getMetricTitle(metric)}
          </AppText>
          {value}
        </View>
        {Boolean(caption) && (
          <AppText variant="caption" tone="muted" className="-mt-1 mb-1">
            {caption}
          </AppText>
        )}
      </View>
    </View>
    {children}
  </Card>
);

export default ChartFrame;
