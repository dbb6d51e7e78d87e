import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import AppText from './AppText';
import Overlay from './Overlay';

// The default easing starts slowly, which delays the first visible content.
const ANIMATION_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };

const SheetBackground = ({ style }) => (
  <View className="rounded-t-[28px] bg-surface" style={style} />
);

const SheetHandle = () => (
  <View className="items-center pb-3 pt-2.5">
    <View className="h-[5px] w-10 rounded-full bg-outline" />
  </View>
);

/**
 * A bottom sheet that is open while mounted. `onClose` is a request: a form
 * with unsaved changes shows a confirmation dialog first, and passes
 * `canSwipeToClose={false}`.
 * Content with vertical gestures of its own passes `canDragContent={false}`.
 * A sheet that draws its own heading passes `label` instead of `title`.
 */
const Sheet = ({
  title,
  label = title,
  canSwipeToClose = true,
  canDragContent = true,
  onClose,
  children,
}) => {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef(null);
  const scrollToFocusedInput = useScrollToFocusedInput(scrollViewRef);

  return (
    <Overlay label={label} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={canDragContent}
        enablePanDownToClose={canSwipeToClose}
        keyboardBlurBehavior="restore"
        topInset={top + MIN_TOUCH_TARGET}
        onClose={onClose}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          onContentSizeChange={scrollToFocusedInput}
        >
          <View
            className="gap-4 px-5 pt-1"
            style={{ paddingBottom: bottomInset }}
          >
            {Boolean(title) && (
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
};

export default Sheet;
