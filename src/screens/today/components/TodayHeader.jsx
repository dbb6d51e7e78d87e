import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import { useDevice, useFormatters } from '../../../context/DeviceContext';

const TodayHeader = ({ hasButtons }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { todayDate } = useDevice();
  const { formatDate } = useFormatters();

  return (
    <ScreenHeader
      caption={formatDate(todayDate, 'full')}
      title={t('tabs.today')}
    >
      {hasButtons && (
        <>
          <IconButton
            icon={faMagnifyingGlass}
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={faPlus}
            label={t('today.newGroup')}
            onPress={() => navigation.navigate('GroupEditor', {})}
          />
        </>
      )}
    </ScreenHeader>
  );
};

export default memo(TodayHeader);
