import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import Card from '../../../components/Card';
import { isActive } from '../../../domain/catalog';
import ActivityChip from './ActivityChip';
import AddActivityButton from './AddActivityButton';
import CardTransition from './CardTransition';
import GroupCardHeader from './GroupCardHeader';
import QuickActionRow from './QuickActionRow';

/**
 * Receives and passes displayed values, such as the text `duration`, so that a log
 * re-renders only the memoised components whose content changes.
 */
const GroupCard = ({
  group,
  hasEntries,
  hasLoggedTime,
  duration,
  moments,
  openEntries,
  actions,
}) => {
  const activities = group.activities.filter(isActive);

  return (
    <CardTransition>
      <Card className="gap-2">
        <GroupCardHeader
          group={group}
          hasEntries={hasEntries}
          hasLoggedTime={hasLoggedTime}
          duration={duration}
          momentCount={moments.length}
          lastMoment={moments.at(-1)}
        />
        <View className="flex-row flex-wrap gap-2">
          {activities.map(activity => {
            const isOfActivity = entry => entry.activityId === activity.id;
            return (
              <ActivityChip
                key={activity.id}
                activity={activity}
                groupColor={group.color}
                momentCount={moments.filter(isOfActivity).length}
                openEntryId={openEntries.find(isOfActivity)?.id}
                actions={actions}
              />
            );
          })}
          {activities.length === 0 && <AddActivityButton group={group} />}
        </View>
        <QuickActionRow group={group} actions={actions} />
      </Card>
    </CardTransition>
  );
};

// `moments` and `openEntries` are new arrays on each render, so their items are compared.
const arePropsEqual = (previous, next) =>
  Object.keys(next).every(name => shallowEqual(previous[name], next[name]));

export default memo(GroupCard, arePropsEqual);
