import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

const NoChartsState = ({ onChoose }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={faEyeSlash}
      title={t('insights.noCharts.title')}
      message={t('insights.noCharts.message')}
    >
      <Button title={t('insights.noCharts.action')} onPress={onChoose} />
    </EmptyState>
  );
};

export default NoChartsState;
