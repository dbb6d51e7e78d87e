import { memo } from 'react';
import { COLUMN_GAP } from '../timelineDimensions';
import EntryBlock from './EntryBlock';
import FocusBar from './FocusBar';
import GapBlock from './GapBlock';
import MomentCluster from './MomentCluster';
import MomentMarker from './MomentMarker';
import OverflowBlock from './OverflowBlock';

const getLaneFrame = (
  { laneAreaLeft, laneAreaWidth },
  { top, height, laneIndex = 0, laneSpan = 1, laneCount = 1 },
) => ({
  position: 'absolute',
  top,
  height,
  left: laneAreaLeft + (laneAreaWidth * laneIndex) / laneCount,
  width: (laneAreaWidth * laneSpan) / laneCount - COLUMN_GAP,
});

/** `item` is an element of `layout[listName]`. */
const TimelineItem = ({
  listName,
  item,
  layout,
  dayModel,
  scrollOffset,
  onOpen,
}) => {
  const { top, height, slices } = item;

  if (listName === 'focusBars') {
    return <FocusBar interval={item} frame={{ top, height }} />;
  }
  if (listName === 'gaps') {
    return (
      <GapBlock
        gap={item}
        frame={getLaneFrame(layout, item)}
        date={dayModel.day.date}
      />
    );
  }
  if (listName === 'markers') {
    const Marker = slices.length === 1 ? MomentMarker : MomentCluster;
    const width = layout.markerWidth;
    return (
      <Marker
        slices={slices}
        frame={{ position: 'absolute', top, right: 0, width, height }}
        showsName={layout.hasNamedMarkers}
        dayModel={dayModel}
        onOpen={onOpen}
      />
    );
  }
  const Block = slices.length === 1 ? EntryBlock : OverflowBlock;
  return (
    <Block
      block={item}
      scrollOffset={scrollOffset}
      frame={getLaneFrame(layout, item)}
      dayModel={dayModel}
      onOpen={onOpen}
    />
  );
};

export default memo(TimelineItem);
