import { View } from 'react-native';
import AppText from './AppText';
import DisclosureIcon from './DisclosureIcon';
import IconTile from './IconTile';
import Touchable from './Touchable';

const ROW_CLASSES = 'min-h-[58px] flex-row items-center gap-3 py-2';

/**
 * With `onPress`, the row is one control whose `trailing` defaults to a
 * chevron. Without it, `trailing` may contain controls of its own.
 */
const ListRow = ({
  icon,
  color,
  title,
  titleTone,
  subtitle,
  trailing,
  onPress,
  ...touchableProps
}) => {
  const content = (
    <>
      {icon && <IconTile icon={icon} color={color} />}
      <View className="flex-1">
        <AppText variant="label" tone={titleTone}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }

  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      className={ROW_CLASSES}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
      {trailing === undefined && <DisclosureIcon />}
    </Touchable>
  );
};

export default ListRow;
