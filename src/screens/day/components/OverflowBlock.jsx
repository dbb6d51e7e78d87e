import { useTranslation } from 'react-i18next';
import Touchable from '../../../components/Touchable';
import { useFormatters } from '../../../context/DeviceContext';
import ActivityDots from './ActivityDots';
import TimelineText from './TimelineText';

/** Stands for the overlapping entries that have no lane of their own. */
const OverflowBlock = ({ block, frame, dayModel, onOpen }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const count = block.slices.length;
  const label = t('day.overflowLabel', {
    count,
    time: formatTime(block.startAt),
  });

  return (
    <Touchable
      label={label}
      className="items-center gap-1 rounded-[10px] bg-surfaceVariant pt-1.5"
      style={frame}
      onPress={() => onOpen(block.slices, label)}
    >
      <TimelineText weight="bold">
        {t('day.overflowCount', { count })}
      </TimelineText>
      <ActivityDots slices={block.slices} catalog={dayModel.catalog} />
    </Touchable>
  );
};

export default OverflowBlock;
