import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_GUTTER } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`
 * and `footer`, and scrolling content. A screen with its own list passes
 * `isScrollable={false}` and pads that list with `useBottomInset`.
 */
const Screen = ({
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  children,
  ...scrollViewProps
}) => {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset({ hasTabBar });

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{
              flexGrow: 1,
              gap: CARD_GAP,
              paddingTop: 4,
              paddingHorizontal: SCREEN_GUTTER,
              paddingBottom: footer ? CARD_GAP : bottomInset,
            }}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View
            className="gap-2 px-4 pt-2"
            style={{ paddingBottom: bottomInset }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;
