import AppText from '../../../components/AppText';
import { MAX_TIMELINE_FONT_SCALE } from '../timelineDimensions';

const TimelineText = textProps => (
  <AppText
    variant="caption"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
    {...textProps}
  />
);

export default TimelineText;
