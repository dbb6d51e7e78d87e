import { View } from 'react-native';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useEntrySummary } from '../../../hooks/useEntrySummary';
import EntryBlockLabel from './EntryBlockLabel';
import StickyLabel from './StickyLabel';

const Segment = ({ segment: { top, height, isPlanned }, color, tint }) =>
  isPlanned ? (
    <View
      className="absolute inset-x-0 rounded-[10px] border border-dashed bg-surface"
      style={{ top, height, borderColor: color }}
    />
  ) : (
    <View
      className="absolute inset-x-0 overflow-hidden rounded-[10px]"
      style={{ top, height, backgroundColor: tint }}
    >
      <View className="w-1 flex-1" style={{ backgroundColor: color }} />
    </View>
  );

const EntryBlock = ({
  block,
  frame,
  dayModel: { catalog, now },
  scrollOffset,
  onOpen,
}) => {
  const { getAccent, getActivityColor } = useTheme();
  const entry = block.slices[0].record;
  const summary = useEntrySummary(entry, catalog, now);
  const color = getActivityColor(summary.group, summary.activity);
  const { tint } = getAccent(summary.group.color);
  const isFilled = block.segments.some(({ height }) => height >= frame.height);
  // The label does not continue across a pause or into planned time.
  const labelFrame = {
    ...frame,
    height: block.segments[0]?.height ?? frame.height,
  };

  return (
    <Touchable
      label={summary.label}
      accessibilityHint={entry.note}
      className="overflow-hidden"
      style={frame}
      onPress={() => onOpen(block.slices)}
    >
      {/* The outline connects the segments on both sides of a pause. */}
      {!isFilled && (
        <View
          className="absolute inset-0 rounded-[10px] border bg-surface"
          style={{ borderColor: tint }}
        />
      )}
      {block.segments.map((segment, index) => (
        <Segment key={index} segment={segment} color={color} tint={tint} />
      ))}
      <StickyLabel frame={frame} scrollOffset={scrollOffset}>
        <EntryBlockLabel
          summary={summary}
          note={entry.note}
          frame={labelFrame}
        />
      </StickyLabel>
    </Touchable>
  );
};

export default EntryBlock;
