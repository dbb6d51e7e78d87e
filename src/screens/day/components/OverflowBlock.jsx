import { View } from 'react-native';
import Touchable from '../../../components/Touchable';
import { useFormatters } from '../../../context/DeviceContext';
import i18n from '../../../localization/i18n';
import ActivityDots from './ActivityDots';
import StickyLabel from './StickyLabel';
import TimelineText from './TimelineText';

/** Represents the overlapping entries that have no lane of their own. */
const OverflowBlock = ({ block, frame, dayModel, scrollOffset, onOpen }) => {
  const { formatTime } = useFormatters();
  const count = block.slices.length;
  const label = i18n.t('day.overflowLabel', {
    count,
    time: formatTime(block.startAt),
  });

  return (
    <Touchable
      label={label}
      className="rounded-[10px] bg-surfaceVariant"
      style={frame}
      onPress={() => onOpen(block.slices, label)}
    >
      <StickyLabel frame={frame} scrollOffset={scrollOffset}>
        <View className="items-center gap-1 py-1.5">
          <TimelineText weight="bold">
            {i18n.t('day.overflowCount', { count })}
          </TimelineText>
          <ActivityDots slices={block.slices} catalog={dayModel.catalog} />
        </View>
      </StickyLabel>
    </Touchable>
  );
};

export default OverflowBlock;
