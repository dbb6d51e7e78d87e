import { useState } from 'react';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { isActive } from '../../domain/catalog';
import LogFeedback from './components/LogFeedback';
import TodayContent from './components/TodayContent';
import TodayHeader from './components/TodayHeader';
import { useLoggingActions } from './hooks/useLoggingActions';
import { useTodayQuery } from './hooks/useTodayQuery';

const SKELETON_HEIGHTS = [128, 182, 130];

const TodayScreen = () => {
  const query = useTodayQuery();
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
