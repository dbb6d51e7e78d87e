import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { DATA_ONLY_OPTIONS } from '../../hooks/queryOptions';
import { useGetEntryDetailQuery } from '../../store/entryApi';
import EntryEditor from './components/EntryEditor';

const SKELETON_HEIGHTS = [62, 276, 134];

const EntryDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetEntryDetailQuery(route.params.entryId, DATA_ONLY_OPTIONS);

  // The editor stays mounted if a later read fails, so that its input is kept.
  if (query.data?.entry) {
    return <EntryEditor key={query.data.entry.id} {...query.data} />;
  }

  return (
    <Screen header={<DetailHeader title={t('entry.title')} />}>
      <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <EmptyState
            icon={faTrash}
            title={t('entry.missing.title')}
            message={t('entry.missing.message')}
          >
            <Button
              title={t('entry.missing.action')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
};

export default EntryDetailScreen;
