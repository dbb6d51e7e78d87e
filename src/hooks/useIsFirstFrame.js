import { useDeferredValue } from 'react';

/**
 * Returns true from mounting until an interruptible render has followed. Work
 * that is skipped while it is true does not delay a screen's first frame.
 */
export const useIsFirstFrame = () => {
  const initialValue = true;
  return useDeferredValue(false, initialValue);
};
