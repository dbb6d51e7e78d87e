import { FlashList } from '@shopify/flash-list';

// By default the list scrolls after a change of its data, to keep an item in view.
const CONTENT_POSITION_OPTIONS = { disabled: true };

// Each mounted item re-renders with the list, also outside the viewport.
const DRAW_DISTANCE = 120;

// The first items are rendered and measured in batches, of two by default.
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

/** A FlashList whose data is replaced or reordered while it is mounted. */
const RecyclingList = listProps => (
  <FlashList
    drawDistance={DRAW_DISTANCE}
    maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
    overrideProps={OVERRIDE_PROPS}
    {...listProps}
  />
);

export default RecyclingList;
