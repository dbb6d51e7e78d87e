import { useCallback, useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Includes one line of the input's error or hint.
const INPUT_BOTTOM_MARGIN = 36;

/**
 * Keeps the focused input in view when the keyboard shortens its scroll view,
 * which iOS does not do. Returns the scroll view's `onContentSizeChange`, for an
 * input that grows as the user types.
 */
export const useScrollToFocusedInput = scrollViewRef => {
  const scrollToFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView?.contains(input)) {
      return;
    }

    const viewportRect = scrollView.getBoundingClientRect();
    const inputRect = input.getBoundingClientRect();
    const hiddenHeight =
      inputRect.bottom + INPUT_BOTTOM_MARGIN - viewportRect.bottom;
    // An input that is taller than the viewport stops at the viewport's top.
    const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
    if (distance > 0) {
      scrollView.scrollTo({ y: scrollView.scrollTop + distance });
    }
  }, [scrollViewRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return scrollToFocusedInput;
};
