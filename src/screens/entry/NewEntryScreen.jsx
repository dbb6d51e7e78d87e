import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { isActive } from '../../domain/catalog';
import { useGetCatalogQuery } from '../../store/databaseApi';
import NewEntryForm from './components/NewEntryForm';

const SKELETON_HEIGHTS = [62, 336];

const hasActivities = catalog =>
  catalog.groups.some(
    group => isActive(group) && group.activities.some(isActive),
  );

const NewEntryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetCatalogQuery();

  if (query.data && hasActivities(query.data)) {
    return <NewEntryForm catalog={query.data} {...route.params} />;
  }

  const emptyState = (
    <EmptyState
      title={t('entry.noActivities.title')}
      message={t('entry.noActivities.message')}
    >
      <Button
        title={t('entry.noActivities.action')}
        onPress={() => navigation.navigate('GroupEditor', {})}
      />
    </EmptyState>
  );

  return (
    <Screen header={<DetailHeader title={t('entry.newTitle')} />}>
      <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
        {() => emptyState}
      </QueryContent>
    </Screen>
  );
};

export default NewEntryScreen;
