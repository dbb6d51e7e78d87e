import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { moveGroup } from '../../commands/groupCommands';
import AppText from '../../components/AppText';
import DetailHeader from '../../components/DetailHeader';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import ReorderButtons from '../../components/ReorderButtons';
import Screen from '../../components/Screen';
import { GROUP_ICONS } from '../../constants/groupIcons';
import { isActive } from '../../domain/catalog';
import { useCommand } from '../../hooks/useCommand';
import { useGetCatalogQuery } from '../../store/databaseApi';
import { describeGroup } from './itemSummaries';

// Below this width, a long word does not fit between the icon and the buttons.
const MIN_WIDTH_WITH_ICONS = 360;

const ReorderGroupsScreen = () => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const catalogQuery = useGetCatalogQuery();
  const runMoveGroup = useCommand(moveGroup);

  const renderRow = (group, index, groups) => (
    <ListRow
      key={group.id}
      icon={hasIcons && GROUP_ICONS[group.icon]}
      color={group.color}
      title={group.name}
      subtitle={describeGroup(group)}
      trailing={
        <ReorderButtons
          name={group.name}
          index={index}
          itemCount={groups.length}
          onMove={(_fromIndex, toIndex) =>
            runMoveGroup({ groupId: group.id, toIndex })
          }
        />
      }
    />
  );

  return (
    <Screen header={<DetailHeader title={t('reorderGroups.title')} />}>
      <AppText tone="secondary" className="px-1">
        {t('reorderGroups.introduction')}
      </AppText>
      <QueryContent queries={[catalogQuery]} skeletonHeights={[240]}>
        {({ groups }) => (
          <ListCard>{groups.filter(isActive).map(renderRow)}</ListCard>
        )}
      </QueryContent>
    </Screen>
  );
};

export default ReorderGroupsScreen;
