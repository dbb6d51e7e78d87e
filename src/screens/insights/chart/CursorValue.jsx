import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useCursorIndex } from './ChartCursorContext';

const CursorValue = ({ model }) => {
  const { t } = useTranslation();
  const value = model.series[useCursorIndex()];
  const isGap = value === null;

  return (
    <AppText
      variant={isGap ? 'label' : 'headline'}
      tone={isGap ? 'muted' : 'foreground'}
      isTabular
      numberOfLines={1}
      className="max-w-[60%]"
    >
      {isGap ? t('insights.noData') : model.formatValue(value)}
    </AppText>
  );
};

export default CursorValue;
