import ColorDot from '../../../components/ColorDot';
import { useTheme } from '../../../context/ThemeContext';
import { useEntrySummary } from '../../../hooks/useEntrySummary';
import IncompleteIcon from './IncompleteIcon';
import MarkerPill from './MarkerPill';
import TimelineText from './TimelineText';

const MomentMarker = ({ slices, frame, showsName, dayModel, onOpen }) => {
  const { getAccent, getActivityColor } = useTheme();
  const entry = slices[0].record;
  const { activity, group, isIncomplete, label } = useEntrySummary(
    entry,
    dayModel.catalog,
    dayModel.now,
  );
  const [initial] = activity.name;

  return (
    <MarkerPill
      label={label}
      accessibilityHint={entry.note}
      frame={frame}
      backgroundColor={getAccent(group.color).tint}
      onPress={() => onOpen(slices)}
    >
      {isIncomplete ? (
        <IncompleteIcon />
      ) : (
        <ColorDot color={getActivityColor(group, activity)} />
      )}
      <TimelineText weight="semibold" className="shrink">
        {showsName ? activity.name : initial}
      </TimelineText>
    </MarkerPill>
  );
};

export default MomentMarker;
