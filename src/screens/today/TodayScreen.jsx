import { useState } from 'react';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { useDevice } from '../../context/DeviceContext';
import { isActive } from '../../domain/catalog';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useGetTodayQuery } from '../../store/entryApi';
import LogFeedback from './components/LogFeedback';
import TodayContent from './components/TodayContent';
import TodayHeader from './components/TodayHeader';
import { useLoggingActions } from './hooks/useLoggingActions';

const SKELETON_HEIGHTS = [128, 182, 130];

const TodayScreen = () => {
  const { todayDate } = useDevice();
  const query = useFocusedQuery(useGetTodayQuery, todayDate);
  const [logResult, setLogResult] = useState(null);
  const actions = useLoggingActions(setLogResult);
  const catalog = query.data?.catalog;
  const hasGroups = catalog?.groups.some(isActive);

  // Tracking an event can create an activity that the query has yet to return.
  const hasFeedback =
    logResult !== null && logResult.entry.activityId in catalog.activitiesById;

  return (
    <Screen hasTabBar header={<TodayHeader hasButtons={hasGroups} />}>
      <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
        {today => <TodayContent today={today} actions={actions} />}
      </QueryContent>
      {hasFeedback && (
        <LogFeedback
          key={logResult.entry.id}
          logResult={logResult}
          catalog={catalog}
          openEntries={query.data.openEntries}
          actions={actions}
        />
      )}
    </Screen>
  );
};

export default TodayScreen;
