import { View } from 'react-native';
import RecyclingList from '../../../components/RecyclingList';
import { CARD_GAP, SCREEN_GUTTER } from '../../../constants/layout';
import { useBottomInset } from '../../../hooks/useBottomInset';

const getItemKey = item => item.id;

/** A virtualised list of cards, for a Screen that does not scroll. Items have an `id`. */
const CardList = ({ hasTabBar = false, renderCard, ...listProps }) => (
  <RecyclingList
    keyExtractor={getItemKey}
    renderItem={({ item, index }) => (
      <View style={{ paddingBottom: CARD_GAP }}>{renderCard(item, index)}</View>
    )}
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
