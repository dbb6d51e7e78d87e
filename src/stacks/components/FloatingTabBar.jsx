import { Platform, View } from 'react-native';
import { TAB_BAR_HEIGHT } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import TabBarBackdrop from './TabBarBackdrop';
import TabButton from './TabButton';

// VoiceOver announces tabs only inside a 'tabbar', a role that Android rejects.
const TAB_BAR_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' });

const FloatingTabBar = ({ state, descriptors, navigation }) => {
  const { elevations } = useTheme();
  const bottomInset = useBottomInset();

  // A tab's stack has no state until it navigates.
  const isDetailScreenOpen = state.routes[state.index].state?.index > 0;
  if (isDetailScreenOpen) {
    return null;
  }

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
          return (
            <TabButton
              key={route.key}
              routeKey={route.key}
              routeName={route.name}
              title={title}
              icon={icon}
              isSelected={index === state.index}
              navigation={navigation}
            />
          );
        })}
      </View>
    </>
  );
};

export default FloatingTabBar;
