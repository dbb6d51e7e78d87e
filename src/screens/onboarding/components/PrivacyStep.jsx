import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useTranslation } from 'react-i18next';
import Hero from '../../../components/Hero';
import FeatureList from './FeatureList';

const PrivacyStep = () => {
  const { t } = useTranslation();

  return (
    <>
      <Hero
        title={t('onboarding.privacy.title')}
        message={t('onboarding.privacy.message')}
      />
      <FeatureList
        features={[
          { icon: faUserSlash, title: t('onboarding.privacy.noAccount') },
          { icon: faLock, title: t('onboarding.privacy.encrypted') },
          { icon: faShieldHalved, title: t('onboarding.privacy.noUpload') },
        ]}
      />
    </>
  );
};

export default PrivacyStep;
