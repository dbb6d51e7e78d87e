import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faStethoscope } from '@fortawesome/free-solid-svg-icons/faStethoscope';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';

const DisclaimerScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen
      tabIndex={0}
      header={<DetailHeader title={t('disclaimer.title')} />}
    >
      <EmptyState
        icon={faScaleBalanced}
        title={t('disclaimer.purposeTitle')}
        message={t('disclaimer.purposeMessage')}
      />
      <Notice
        icon={faStethoscope}
        color="coral"
        title={t('disclaimer.medicalTitle')}
        message={t('disclaimer.medicalMessage')}
      />
      <Notice
        icon={faChartLine}
        color="blue"
        title={t('disclaimer.causeTitle')}
        message={t('disclaimer.causeMessage')}
      />
    </Screen>
  );
};

export default DisclaimerScreen;
