import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from '../../src/hooks/useScrollToFocusedInput';

/** Returns `scrollTo` of a viewport from y = 100 to 400 that is scrolled by 50. */
const showKeyboard = ({ inputRect, containsInput = true }) => {
  const scrollView = {
    scrollTop: 50,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    scrollTo: jest.fn(),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputRect });
  renderHook(() => useScrollToFocusedInput({ current: scrollView }));

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
};

describe('useScrollToFocusedInput', () => {
  it('scrolls a covered input and its error line into view', () => {
    const scrollTo = showKeyboard({ inputRect: { top: 450, bottom: 500 } });

    expect(scrollTo).toHaveBeenCalledWith({ y: 186 });
  });

  it('keeps the top of an input that is taller than the viewport', () => {
    const scrollTo = showKeyboard({ inputRect: { top: 200, bottom: 700 } });

    expect(scrollTo).toHaveBeenCalledWith({ y: 150 });
  });

  it('does not scroll to a visible input', () => {
    const scrollTo = showKeyboard({ inputRect: { top: 200, bottom: 250 } });

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('does not scroll to an input of another scroll view', () => {
    const scrollTo = showKeyboard({
      inputRect: { top: 450, bottom: 500 },
      containsInput: false,
    });

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
