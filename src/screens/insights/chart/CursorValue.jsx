import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import { useCursorIndex } from './ChartCursorContext';

const CHARACTER_WIDTH = 14;
const MIN_CHARACTER_COUNT = 5;

/** Has a fixed width, so that the title beside it does not rewrap during a drag. */
const CursorValue = ({ model }) => {
  const { t } = useTranslation();
  const value = model.series[useCursorIndex()];
  const isGap = value === null;
  const { fontScale } = useWindowDimensions();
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
      className="max-w-[55%] text-right"
      style={{ width: characterCount * CHARACTER_WIDTH * fontScale }}
    >
      {isGap ? t('insights.noData') : model.formatValue(value)}
    </AppText>
  );
};

export default CursorValue;
