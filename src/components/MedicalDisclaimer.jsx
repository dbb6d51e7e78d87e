import { useTranslation } from 'react-i18next';
import AppText from './AppText';

const MedicalDisclaimer = () => {
  const { t } = useTranslation();

  return (
    <AppText variant="caption" tone="muted" className="text-center">
      {t('common.medicalDisclaimer')}
    </AppText>
  );
};

export default MedicalDisclaimer;
