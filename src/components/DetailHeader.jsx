import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

/** The header of a pushed screen. `children` is its one trailing control. */
const DetailHeader = ({ title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center justify-between gap-2 px-4 pb-2 pt-3">
      <View className="w-[72px] min-w-[44px] shrink">
        <IconButton
          icon={faArrowLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        className="max-w-[54%] shrink-0 text-center"
      >
        {title}
      </AppText>
      <View className="min-w-[72px] items-end">{children}</View>
    </View>
  );
};

export default DetailHeader;
