import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';

const HistoryHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenHeader caption={t('history.caption')} title={t('tabs.history')}>
      <IconButton
        icon={faMagnifyingGlass}
        label={t('common.search')}
        onPress={() => navigation.navigate('Search')}
      />
    </ScreenHeader>
  );
};

export default memo(HistoryHeader);
