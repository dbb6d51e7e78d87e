import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { getActivityWithGroup } from '../../../domain/catalog';
import { formatDuration } from '../../../localization/formatDuration';
import { joinDetails } from '../../../localization/joinDetails';

const ActivityTotalRow = ({ total, catalog, onOpen }) => {
  const { t } = useTranslation();
  const { activity, group } = getActivityWithGroup(catalog, total.activityId);
  const count = total.slices.length;
  const hasTimedEntries = count > total.momentCount;
  const amount = hasTimedEntries
    ? formatDuration(total.totalMs)
    : t('day.repeatCount', { count });

  return (
    <ListRow
      icon={GROUP_ICONS[group.icon]}
      color={group.color}
      title={activity.name}
      subtitle={joinDetails([
        group.name,
        hasTimedEntries && t('day.entryCount', { count }),
      ])}
      label={t('day.totalLabel', { name: activity.name, amount })}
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
