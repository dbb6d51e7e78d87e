import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Hero from '../../../components/Hero';

const ImportIntro = ({ onPickFile }) => {
  const { t } = useTranslation();

  return (
    <>
      <View className="grow justify-center py-2">
        <Hero
          icon={faFileImport}
          title={t('backup.import.introTitle')}
          message={t('backup.import.introMessage')}
          heightRatio={0.19}
        />
      </View>
      <Button title={t('backup.import.pickFile')} onPress={onPickFile} />
    </>
  );
};

export default ImportIntro;
