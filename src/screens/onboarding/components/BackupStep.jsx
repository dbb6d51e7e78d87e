import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useTranslation } from 'react-i18next';
import Hero from '../../../components/Hero';
import FeatureList from './FeatureList';

const BackupStep = () => {
  const { t } = useTranslation();

  return (
    <>
      <Hero
        icon={faKey}
        title={t('onboarding.backup.title')}
        message={t('onboarding.backup.message')}
      />
      <FeatureList
        features={[
          { icon: faFileExport, title: t('onboarding.backup.export') },
          { icon: faBell, title: t('onboarding.backup.reminder') },
          { icon: faMobileScreen, title: t('onboarding.backup.restore') },
        ]}
      />
    </>
  );
};

export default BackupStep;
