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

/** Passes numbers to its memoised children, so a log re-renders few of them. */
const GroupCard = ({
  group,
  hasEntries,
  totalMs,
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
          totalMs={totalMs}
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

// `moments` and `openEntries` are new on each render.
const arePropsEqual = (previous, next) =>
  Object.keys(next).every(name => shallowEqual(previous[name], next[name]));

export default memo(GroupCard, arePropsEqual);
