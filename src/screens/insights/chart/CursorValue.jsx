import { useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import i18n from '../../../localization/i18n';
import { useCursorIndex } from './ChartCursorContext';

const CHARACTER_WIDTH = 14;
const MIN_CHARACTER_COUNT = 5;
const MAX_FONT_SCALE = 1.4;

/** Has a fixed width, so that the title beside it does not rewrap during a drag. */
const CursorValue = ({ model }) => {
  const value = model.series[useCursorIndex()];
  const isGap = value === null;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterCount = Math.max(
    model.valueCharacterCount,
    MIN_CHARACTER_COUNT,
  );

  return (
    <AppText
      variant={isGap ? 'label' : 'headline'}
      tone={isGap ? 'muted' : 'foreground'}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="max-w-[55%] text-right"
      style={{ width: characterCount * CHARACTER_WIDTH * fontScale }}
    >
      {isGap ? i18n.t('insights.noData') : model.formatValue(value)}
    </AppText>
  );
};

export default CursorValue;
