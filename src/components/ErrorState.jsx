import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

const ErrorState = ({ onRetry }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={faTriangleExclamation}
      title={t('errorState.title')}
      message={t('errorState.message')}
    >
      <Button title={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
};

export default ErrorState;
