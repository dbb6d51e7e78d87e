import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { getActivityWithGroup } from '../../../domain/catalog';
import { formatDuration } from '../../../localization/formatDuration';
import i18n from '../../../localization/i18n';
import { joinDetails } from '../../../localization/joinDetails';

const ActivityTotalRow = ({ total, catalog, onOpen }) => {
  const { activity, group } = getActivityWithGroup(catalog, total.activityId);
  const count = total.slices.length;
  const hasTimedEntries = count > total.momentCount;
  const amount = hasTimedEntries
    ? formatDuration(total.totalMs)
    : i18n.t('day.repeatCount', { count });

  return (
    <ListRow
      icon={GROUP_ICONS[group.icon]}
      color={group.color}
      title={activity.name}
      subtitle={joinDetails([
        group.name,
        hasTimedEntries && i18n.t('day.entryCount', { count }),
      ])}
      label={i18n.t('day.totalLabel', { name: activity.name, amount })}
      trailing={
        <AppText variant="label" weight="bold">
          {amount}
        </AppText>
      }
      onPress={() => onOpen(total.slices, activity.name)}
    />
  );
};

export default ActivityTotalRow;
