import { sort } from 'd3-array';
import { View } from 'react-native';
import Card from '../../../components/Card';
import { useEntryOpener } from '../hooks/useEntryOpener';
import { TIMELINE_PADDING } from '../timelineDimensions';
import HourGrid from './HourGrid';
import NowLine from './NowLine';
import TimelineItem from './TimelineItem';

const CARD_STYLE = {
  paddingTop: 4,
  paddingBottom: 4,
  paddingLeft: TIMELINE_PADDING,
  paddingRight: TIMELINE_PADDING,
};

const getFirstEntryId = ({ slices }) => slices[0].record.id;

const KEY_GETTERS_BY_LIST_NAME = {
  blocks: getFirstEntryId,
  gaps: gap => gap.startAt,
  markers: getFirstEntryId,
  focusBars: ({ slice, startAt }) => `${slice.record.id}-${startAt}`,
};

// A screen reader follows the order of the elements, so it is chronological.
const listItems = layout =>
  sort(
    Object.entries(KEY_GETTERS_BY_LIST_NAME).flatMap(([listName, getKey]) =>
      layout[listName].map(item => ({ key: getKey(item), listName, item })),
    ),
    ({ item }) => item.top,
  );

/** `shouldRender` receives the `{ top, height }` of each item and hour line. */
const TimelineCard = ({ dayModel, layout, scrollOffset, shouldRender }) => {
  const { entryListSheet, openSlices } = useEntryOpener(dayModel);
  const items = listItems(layout).filter(({ item }) => shouldRender(item));

  return (
    <Card style={CARD_STYLE}>
      <View style={{ height: layout.height }}>
        <HourGrid
          ticks={layout.ticks.filter(shouldRender)}
          nowTop={layout.nowTop}
        />
        {items.map(({ key, listName, item }) => (
          <TimelineItem
            key={key}
            listName={listName}
            item={item}
            layout={layout}
            dayModel={dayModel}
            scrollOffset={scrollOffset}
            onOpen={openSlices}
          />
        ))}
        {layout.nowTop !== null && (
          <NowLine top={layout.nowTop} now={dayModel.now} />
        )}
      </View>
      {entryListSheet}
    </Card>
  );
};

export default TimelineCard;
