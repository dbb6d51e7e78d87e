import { View } from 'react-native';
import AppText from './AppText';

/** The header of a tab's first screen. `children` are its icon buttons. */
const ScreenHeader = ({ caption, title, children }) => (
  <View className="flex-row items-center gap-2 pb-2 pl-5 pr-4 pt-3">
    <View className="flex-1">
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
    </View>
    {children}
  </View>
);

export default ScreenHeader;
