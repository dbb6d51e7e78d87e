import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/** An inline message, such as a denied permission. `children` are buttons. */
const Notice = ({ icon, color = 'amber', title, message, children }) => (
  <Card className="flex-row gap-3">
    <IconTile icon={icon} color={color} />
    <View className="flex-1">
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" tone="muted">
        {message}
      </AppText>
      {children && (
        <View className="mt-3 flex-row flex-wrap gap-2">{children}</View>
      )}
    </View>
  </Card>
);

export default Notice;
