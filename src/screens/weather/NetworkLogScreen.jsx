import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { SCREEN_GUTTER } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useGetNetworkLogQuery } from '../../store/weatherApi';
import { MAX_LOGGED_REQUESTS } from '../../weather/networkLog';
import LoggedRequestCard from './components/LoggedRequestCard';

const renderRequest = ({ item }) => <LoggedRequestCard request={item} />;

const NetworkLogScreen = () => {
  const { t } = useTranslation();
  const query = useGetNetworkLogQuery();
  const bottomInset = useBottomInset();

  const listHeader = (
    <View className="pt-1">
      <QueryContent queries={[query]} skeletonHeights={[130]}>
        {requests =>
          requests.length === 0 ? (
            <EmptyState
              icon={faShieldHalved}
              title={t('networkLog.emptyTitle')}
              message={t('networkLog.emptyMessage')}
            />
          ) : (
            <Notice
              icon={faCloudSun}
              title={t('networkLog.noticeTitle')}
              message={t('networkLog.noticeMessage', {
                limit: MAX_LOGGED_REQUESTS,
              })}
            />
          )
        }
      </QueryContent>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<DetailHeader title={t('networkLog.title')} />}
    >
      <FlashList
        data={query.data}
        renderItem={renderRequest}
        ListHeaderComponent={listHeader}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_GUTTER,
          paddingBottom: bottomInset,
        }}
      />
    </Screen>
  );
};

export default NetworkLogScreen;
