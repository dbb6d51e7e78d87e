import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, TAB_BAR_HEIGHT } from '../constants/layout';

/** Returns the distance from the bottom edge that content must keep clear. */
export const useBottomInset = ({ hasTabBar = false } = {}) => {
  const edgeInset = Math.max(useSafeAreaInsets().bottom, SCREEN_GUTTER);
  return hasTabBar ? edgeInset + TAB_BAR_HEIGHT + SCREEN_GUTTER : edgeInset;
};
