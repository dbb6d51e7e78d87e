import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';

const CalendarErrorNotice = ({ onRetry }) => {
  const { t } = useTranslation();

  return (
    <Notice
      icon={faTriangleExclamation}
      title={t('calendar.errorTitle')}
      message={t('calendar.errorMessage')}
    >
      <Button
        title={t('common.retry')}
        variant="secondary"
        size="small"
        onPress={onRetry}
      />
    </Notice>
  );
};

export default CalendarErrorNotice;
