import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { useTranslation } from 'react-i18next';
import Hero from '../../../components/Hero';
import PermissionList from '../../settings/components/PermissionList';

const PermissionsStep = () => {
  const { t } = useTranslation();

  return (
    <>
      <Hero
        icon={faHand}
        title={t('onboarding.permissions.title')}
        message={t('onboarding.permissions.message')}
        heightRatio={0.15}
      />
      <PermissionList />
    </>
  );
};

export default PermissionsStep;
