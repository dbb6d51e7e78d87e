import { SCREEN_GUTTER } from '../../../constants/layout';
import { useBottomInset } from '../../../hooks/useBottomInset';

/** The scroll view extends into the gutters, so that it clips no card shadow. */
export const useSearchScrollProps = () => ({
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false,
  style: { marginHorizontal: -SCREEN_GUTTER },
  contentContainerStyle: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: useBottomInset(),
  },
});
