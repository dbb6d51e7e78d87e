import { sort } from 'd3-array';
import { View } from 'react-native';
import Card from '../../../components/Card';
import { useEntryOpener } from '../hooks/useEntryOpener';
import { COLUMN_GAP, TIMELINE_PADDING } from '../timelineDimensions';
import EntryBlock from './EntryBlock';
import FocusBar from './FocusBar';
import GapBlock from './GapBlock';
import HourGrid from './HourGrid';
import MomentCluster from './MomentCluster';
import MomentMarker from './MomentMarker';
import NowLine from './NowLine';
import OverflowBlock from './OverflowBlock';

const CARD_STYLE = {
  paddingTop: 4,
  paddingBottom: 4,
  paddingLeft: TIMELINE_PADDING,
  paddingRight: TIMELINE_PADDING,
};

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

const TimelineCard = ({ dayModel, layout, scrollOffset }) => {
  const { entryListSheet, openSlices } = useEntryOpener(dayModel);

  const renderBlock = block => {
    const Block = block.slices.length === 1 ? EntryBlock : OverflowBlock;
    return (
      <Block
        key={block.slices[0].record.id}
        block={block}
        scrollOffset={scrollOffset}
        frame={getLaneFrame(layout, block)}
        dayModel={dayModel}
        onOpen={openSlices}
      />
    );
  };

  const renderGap = gap => (
    <GapBlock
      key={gap.startAt}
      gap={gap}
      frame={getLaneFrame(layout, gap)}
      date={dayModel.day.date}
    />
  );

  const renderMarker = ({ top, height, slices }) => {
    const Marker = slices.length === 1 ? MomentMarker : MomentCluster;
    const width = layout.markerWidth;
    return (
      <Marker
        key={slices[0].record.id}
        slices={slices}
        frame={{ position: 'absolute', top, right: 0, width, height }}
        showsName={layout.hasNamedMarkers}
        dayModel={dayModel}
        onOpen={openSlices}
      />
    );
  };

  const renderFocusBar = ({ top, height, slice, ...interval }) => (
    <FocusBar
      key={`${slice.record.id}-${interval.startAt}`}
      interval={interval}
      frame={{ top, height }}
    />
  );

  // A screen reader follows the order of the elements, so it is chronological.
  const elements = sort(
    [
      ...layout.blocks.map(renderBlock),
      ...layout.gaps.map(renderGap),
      ...layout.markers.map(renderMarker),
      ...layout.focusBars.map(renderFocusBar),
    ],
    element => element.props.frame.top,
  );

  return (
    <Card style={CARD_STYLE}>
      <View style={{ height: layout.height }}>
        <HourGrid ticks={layout.ticks} nowTop={layout.nowTop} />
        {elements}
        {layout.nowTop !== null && (
          <NowLine top={layout.nowTop} now={dayModel.now} />
        )}
      </View>
      {entryListSheet}
    </Card>
  );
};

export default TimelineCard;
