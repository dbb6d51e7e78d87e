import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';
import SearchContent from './components/SearchContent';

const SearchScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen
      isScrollable={false}
      header={<DetailHeader title={t('common.search')} />}
    >
      <View className="flex-1 gap-3 px-4 pt-1">
        <SearchContent />
      </View>
    </Screen>
  );
};

export default SearchScreen;
