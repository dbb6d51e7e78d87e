import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_GUTTER } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import ScrollToTopOnTabPress from './ScrollToTopOnTabPress';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header`
 * and `footer`, and scrolling content. A screen with its own list passes
 * `isScrollable={false}` and pads that list with `useBottomInset`.
 */
const Screen = ({
  ref,
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  children,
  ...scrollViewProps
}) => {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset({ hasTabBar });
  const defaultRef = useRef(null);
  const scrollViewRef = ref ?? defaultRef;
  const scrollToFocusedInput = useScrollToFocusedInput(scrollViewRef);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {hasTabBar && <ScrollToTopOnTabPress scrollViewRef={scrollViewRef} />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{
              flexGrow: 1,
              gap: CARD_GAP,
              paddingTop: 4,
              paddingHorizontal: SCREEN_GUTTER,
              paddingBottom: footer ? CARD_GAP : bottomInset,
            }}
            onContentSizeChange={scrollToFocusedInput}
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
