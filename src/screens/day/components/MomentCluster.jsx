import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import i18n from '../../../localization/i18n';
import ActivityDots from './ActivityDots';
import MarkerPill from './MarkerPill';
import TimelineText from './TimelineText';

const MomentCluster = ({ slices, frame, showsName, dayModel, onOpen }) => {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { startAt, timeZone } = slices[0].record;
  const count = slices.length;
  const label = i18n.t('day.clusterLabel', {
    count,
    time: formatTime(startAt, timeZone),
  });

  return (
    <MarkerPill
      label={label}
      frame={frame}
      backgroundColor={colors.surfaceVariant}
      onPress={() => onOpen(slices, label)}
    >
      {showsName && <ActivityDots slices={slices} catalog={dayModel.catalog} />}
      <TimelineText weight="bold">
        {i18n.t('day.clusterCount', { count })}
      </TimelineText>
    </MarkerPill>
  );
};

export default MomentCluster;
