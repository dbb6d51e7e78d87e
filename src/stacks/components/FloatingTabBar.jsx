import { Platform, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { TAB_BAR_HEIGHT } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import TabBarBackdrop from './TabBarBackdrop';

// VoiceOver announces tabs only inside a 'tabbar', a role that Android rejects.
const TAB_BAR_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' });

const FloatingTabBar = ({ state, descriptors, navigation }) => {
  const { colors, elevations } = useTheme();
  const bottomInset = useBottomInset();

  // A tab's stack has no state until it navigates.
  const isDetailScreenOpen = state.routes[state.index].state?.index > 0;
  if (isDetailScreenOpen) {
    return null;
  }

  const handlePress = route => {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  };

  return (
    <>
      <TabBarBackdrop height={bottomInset + TAB_BAR_HEIGHT} />
      <View
        accessibilityRole={TAB_BAR_ROLE}
        className="absolute left-4 right-4 flex-row rounded-full bg-surface p-1.5"
        style={[
          elevations.floating,
          { bottom: bottomInset, height: TAB_BAR_HEIGHT },
        ]}
      >
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              className={`flex-1 items-center justify-center gap-1 rounded-[27px] ${isSelected ? 'bg-primaryContainer' : 'bg-surface'}`}
              onPress={() => handlePress(route)}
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
        })}
      </View>
    </>
  );
};

export default FloatingTabBar;
