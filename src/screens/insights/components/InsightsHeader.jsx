import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import { useFormatters } from '../../../context/DeviceContext';
import { formatChartRange } from '../formatChartRange';

const InsightsHeader = ({ range }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = formatChartRange(range, useFormatters());

  return (
    <ScreenHeader caption={caption} title={t('tabs.insights')}>
      <IconButton
        icon={faCodeCompare}
        label={t('insights.compare')}
        onPress={() => navigation.navigate('Compare')}
      />
      <IconButton
        icon={faSliders}
        label={t('insights.editCharts')}
        onPress={() => navigation.navigate('EditCharts')}
      />
    </ScreenHeader>
  );
};

export default memo(InsightsHeader);
