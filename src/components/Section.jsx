import { View } from 'react-native';
import AppText from './AppText';

const Section = ({ title, action, footnote, children }) => (
  <View className="mt-1 gap-2">
    <View className="flex-row items-center justify-between pl-1">
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        tone="secondary"
        className="shrink"
      >
        {title}
      </AppText>
      {action}
    </View>
    {children}
    {Boolean(footnote) && (
      <AppText variant="caption" tone="muted" className="px-1">
        {footnote}
      </AppText>
    )}
  </View>
);

export default Section;
