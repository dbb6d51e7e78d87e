import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { CARD_GAP, SCREEN_GUTTER } from '../../../constants/layout';
import { useBottomInset } from '../../../hooks/useBottomInset';

// By default the list scrolls after a reorder, to keep its first item in view.
const CONTENT_POSITION_OPTIONS = { disabled: true };

// Each mounted chart updates its value during a drag, also outside the viewport.
const DRAW_DISTANCE = 120;

const getItemKey = item => item.id;

/** A virtualised list of cards, for a Screen that does not scroll. Items have an `id`. */
const CardList = ({ hasTabBar = false, renderCard, ...listProps }) => (
  <FlashList
    keyExtractor={getItemKey}
    renderItem={({ item, index }) => (
      <View style={{ paddingBottom: CARD_GAP }}>{renderCard(item, index)}</View>
    )}
    maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
    drawDistance={DRAW_DISTANCE}
    showsVerticalScrollIndicator={false}
    contentContainerStyle={{
      paddingTop: 4,
      paddingHorizontal: SCREEN_GUTTER,
      paddingBottom: useBottomInset({ hasTabBar }),
    }}
    {...listProps}
  />
);

export default CardList;
