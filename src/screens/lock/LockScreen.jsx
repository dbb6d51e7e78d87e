import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';

const LockScreen = ({ onUnlock }) => {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button title={t('lock.unlock')} onPress={onUnlock} />}>
      <View className="grow justify-center">
        <Hero
          icon={faLock}
          title={t('lock.title')}
          message={t('lock.message')}
        />
      </View>
    </Screen>
  );
};

export default LockScreen;
