import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import QueryContent from '../../../components/QueryContent';
import { HOUR_MS, WEEK_MS } from '../../../domain/durations';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useGetNetworkLogQuery } from '../../../store/weatherApi';

const NetworkLogRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetNetworkLogQuery();
  const weekStartAt = useCurrentTime(HOUR_MS) - WEEK_MS;

  return (
    <QueryContent queries={[query]} skeletonHeights={[62]}>
      {requests => {
        const count = requests.filter(
          request => request.requestedAt >= weekStartAt,
        ).length;
        return (
          <ListCard>
            <ListRow
              icon={faCloudSun}
              color="amber"
              title={t('networkLog.weekTitle', { count })}
              subtitle={t(
                count === 0
                  ? 'networkLog.noRequestsHint'
                  : 'networkLog.requestsHint',
              )}
              onPress={() => navigation.navigate('NetworkLog')}
            />
          </ListCard>
        );
      }}
    </QueryContent>
  );
};

export default NetworkLogRow;
