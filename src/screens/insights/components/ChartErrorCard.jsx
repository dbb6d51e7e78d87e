import { useTranslation } from 'react-i18next';
import ChartMessageCard from '../chart/ChartMessageCard';

const ChartErrorCard = ({ metric, sourceName, onRetry }) => {
  const { t } = useTranslation();

  return (
    <ChartMessageCard
      metric={metric}
      sourceName={sourceName}
      title={t('insights.chartError')}
      action={{ title: t('common.retry'), onPress: onRetry }}
    />
  );
};

export default ChartErrorCard;
