import { View } from 'react-native';
import Card from '../../../components/Card';
import { isActive } from '../../../domain/catalog';
import { getTotalMs, isMomentSlice } from '../../../domain/dayTotals';
import ActivityChip from './ActivityChip';
import AddActivityButton from './AddActivityButton';
import GroupCardHeader from './GroupCardHeader';
import QuickActionRow from './QuickActionRow';

/** Passes numbers to its memoised children, so a log re-renders few of them. */
const GroupCard = ({ group, slices, openEntries, actions }) => {
  const activities = group.activities.filter(isActive);
  const moments = slices.filter(isMomentSlice).map(slice => slice.record);

  return (
    <Card className="gap-2">
      <GroupCardHeader
        group={group}
        hasEntries={slices.length > 0}
        totalMs={getTotalMs(slices)}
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
  );
};

export default GroupCard;
