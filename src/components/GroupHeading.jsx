import { View } from 'react-native';
import { GROUP_ICONS } from '../constants/groupIcons';
import AppText from './AppText';
import IconTile from './IconTile';

/** `title` beside the icon of `group`. `children` is its trailing control. */
const GroupHeading = ({ group, title, caption, children }) => (
  <View className="flex-row items-center gap-3">
    <IconTile icon={GROUP_ICONS[group.icon]} color={group.color} />
    <View className="flex-1">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {caption}
    </View>
    {children}
  </View>
);

export default GroupHeading;
