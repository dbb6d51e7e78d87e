import { useWindowDimensions, View } from 'react-native';
import { AXIS_LINE_HEIGHT } from '../../../constants/layout';
import { joinDetails } from '../../../localization/joinDetails';
import { MAX_TIMELINE_FONT_SCALE } from '../timelineDimensions';
import IncompleteIcon from './IncompleteIcon';
import TimelineText from './TimelineText';

const MIN_STATUS_WIDTH = 54;
const MIN_REGULAR_WIDTH = 80;
const MIN_TIME_RANGE_WIDTH = 120;
const LINE_HEIGHTS = { axis: AXIS_LINE_HEIGHT, caption: 18 };
const VERTICAL_PADDING = 4;

/** Shows as many of the entry's details as fit in `frame`. */
const EntryBlockLabel = ({ summary, note, frame }) => {
  const { activity, time, duration, statuses, values, isIncomplete } = summary;
  const { fontScale } = useWindowDimensions();
  const isNarrow = frame.width < MIN_REGULAR_WIDTH;
  const variant = isNarrow ? 'axis' : 'caption';
  const lineHeight =
    LINE_HEIGHTS[variant] * Math.min(fontScale, MAX_TIMELINE_FONT_SCALE);
  const detailLineCount = Math.max(
    1,
    Math.floor((frame.height - 2 * VERTICAL_PADDING) / lineHeight) - 1,
  );

  const listDetailLines = () => {
    if (frame.width < MIN_STATUS_WIDTH) {
      return [duration];
    }
    if (detailLineCount === 1) {
      return [joinDetails([duration, ...statuses, ...values, note])];
    }
    if (frame.width < MIN_TIME_RANGE_WIDTH) {
      return [duration, ...statuses];
    }
    return [time, joinDetails([duration, ...statuses, ...values]), note];
  };

  const title = (
    <TimelineText
      variant={variant}
      weight="bold"
      className={isIncomplete ? 'shrink' : ''}
    >
      {activity.name}
    </TimelineText>
  );

  return (
    <View
      className={isNarrow ? 'pl-2 pr-0.5' : 'pl-3 pr-1.5'}
      style={{ paddingVertical: VERTICAL_PADDING }}
    >
      {isIncomplete ? (
        <View className="flex-row items-center gap-1">
          {title}
          <IncompleteIcon />
        </View>
      ) : (
        title
      )}
      <TimelineText
        variant={variant}
        tone="secondary"
        numberOfLines={detailLineCount}
      >
        {listDetailLines().filter(Boolean).join('\n')}
      </TimelineText>
    </View>
  );
};

export default EntryBlockLabel;
