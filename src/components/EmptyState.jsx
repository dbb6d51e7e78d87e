import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import RingIllustration from './RingIllustration';

/** An illustration, one sentence and, as `children`, one action. */
const EmptyState = ({ icon, title, message, children }) => (
  <Card>
    <View className="gap-4 p-2 pt-3">
      <RingIllustration icon={icon} />
      <View className="gap-1.5">
        <AppText role="heading" variant="headline" className="text-center">
          {title}
        </AppText>
        <AppText tone="secondary" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  </Card>
);

export default EmptyState;
