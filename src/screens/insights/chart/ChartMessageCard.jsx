import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ChartFrame from './ChartFrame';

/** Explains why a chart has no plot. `action` is `{ title, onPress }`. */
const ChartMessageCard = ({ metric, sourceName, title, message, action }) => (
  <ChartFrame metric={metric} caption={sourceName}>
    <View className="mb-1 mt-2 min-h-[84px] items-center justify-center rounded-2xl bg-surfaceVariant p-3">
      <AppText variant="label" className="text-center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="caption" tone="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {action && (
        <Button variant="text" size="small" className="-mb-2.5" {...action} />
      )}
    </View>
  </ChartFrame>
);

export default ChartMessageCard;
