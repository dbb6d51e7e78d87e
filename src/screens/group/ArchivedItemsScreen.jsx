import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { listArchivedItems } from '../../domain/catalogItems';
import { useGetCatalogQuery } from '../../store/databaseApi';
import ArchivedGroupCard from './components/ArchivedGroupCard';
import RestoreButton from './components/RestoreButton';
import { ACTIVITY_MODE_ICONS, FIELD_KIND_ICONS } from './itemIcons';

const ArchivedItems = ({ catalog }) => {
  const { t } = useTranslation();
  const { groups, activities, fields } = listArchivedItems(catalog);

  if (groups.length + activities.length + fields.length === 0) {
    return (
      <EmptyState
        icon={faBoxArchive}
        title={t('archive.emptyTitle')}
        message={t('archive.emptyMessage')}
      />
    );
  }

  const renderRow = ({ id, groupId }, { type, name, icon }) => (
    <ListRow
      key={id}
      icon={icon}
      color={catalog.groupsById[groupId].color}
      title={name}
      subtitle={catalog.groupsById[groupId].name}
      trailing={<RestoreButton type={type} id={id} name={name} />}
    />
  );

  const renderActivity = activity =>
    renderRow(activity, {
      type: 'activity',
      name: activity.name,
      icon: ACTIVITY_MODE_ICONS[activity.mode],
    });

  const renderField = field =>
    renderRow(field, {
      type: 'field',
      name: field.label,
      icon: FIELD_KIND_ICONS[field.kind],
    });

  return (
    <>
      <AppText tone="secondary" className="px-1">
        {t('archive.introduction')}
      </AppText>
      {groups.length > 0 && (
        <Section title={t('archive.groups')}>
          {groups.map(group => (
            <ArchivedGroupCard key={group.id} group={group} />
          ))}
        </Section>
      )}
      {activities.length > 0 && (
        <Section title={t('activityEditor.listTitle')}>
          <ListCard>{activities.map(renderActivity)}</ListCard>
        </Section>
      )}
      {fields.length > 0 && (
        <Section title={t('fieldEditor.listTitle')}>
          <ListCard>{fields.map(renderField)}</ListCard>
        </Section>
      )}
    </>
  );
};

const ArchivedItemsScreen = () => {
  const { t } = useTranslation();
  const catalogQuery = useGetCatalogQuery();

  return (
    <Screen header={<DetailHeader title={t('archive.title')} />}>
      <QueryContent queries={[catalogQuery]} skeletonHeights={[120, 120]}>
        {catalog => <ArchivedItems catalog={catalog} />}
      </QueryContent>
    </Screen>
  );
};

export default ArchivedItemsScreen;
