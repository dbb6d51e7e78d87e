import { useDeferredValue } from 'react';

/**
 * Returns true on mount, and false from an interruptible render that follows.
 * Work that is skipped while it is true does not delay a screen's first frame.
 */
export const useIsFirstRender = () => useDeferredValue(false, true);
