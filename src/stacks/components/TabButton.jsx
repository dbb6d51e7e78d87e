import { memo } from 'react';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

const TabButton = ({
  routeKey,
  routeName,
  title,
  icon,
  isSelected,
  navigation,
}) => {
  const { colors } = useTheme();

  const handlePress = () => {
    navigation.emit({ type: 'tabPress', target: routeKey });
    navigation.navigate(routeName);
  };

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      className={`flex-1 items-center justify-center gap-1 rounded-[27px] ${isSelected ? 'bg-primaryContainer' : 'bg-surface'}`}
      onPress={handlePress}
    >
      <Icon
        icon={icon}
        size={19}
        color={isSelected ? colors.primary : colors.foregroundMuted}
      />
      <AppText
        variant="axis"
        weight={isSelected ? 'bold' : 'semibold'}
        tone={isSelected ? 'primary' : 'muted'}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

export default memo(TabButton);
