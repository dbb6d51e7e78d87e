import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import {
  useChartCursor,
  useCursorIndex,
} from '../../insights/chart/ChartCursorContext';

/** Hidden once the cursor has moved, because the date beside it needs the width. */
const DragHint = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lastIndex } = useChartCursor();
  const cursorIndex = useCursorIndex();

  if (cursorIndex !== lastIndex) {
    return null;
  }
  return (
    <>
      <Icon icon={faHandPointer} size={14} color={colors.primary} />
      <AppText
        variant="caption"
        weight="semibold"
        tone="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {t('purchase.dragHint')}
      </AppText>
    </>
  );
};

export default DragHint;
