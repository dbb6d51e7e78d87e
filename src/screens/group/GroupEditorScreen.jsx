import { useTranslation } from 'react-i18next';
import DetailHeader from '../../components/DetailHeader';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { DATA_ONLY_OPTIONS } from '../../hooks/queryOptions';
import { useGetCatalogQuery } from '../../store/databaseApi';
import GroupForm from './components/GroupForm';

const GroupEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const {
    data: catalog,
    isError,
    refetch,
  } = useGetCatalogQuery(undefined, DATA_ONLY_OPTIONS);
  const groupId = route.params?.groupId;
  const title = t(groupId ? 'groupEditor.editTitle' : 'groupEditor.newTitle');

  // A failed refetch keeps `catalog`, so it does not unmount the user's draft.
  if (catalog) {
    return <GroupForm title={title} catalog={catalog} groupId={groupId} />;
  }

  return (
    <Screen header={<DetailHeader title={title} />}>
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <Skeleton heights={[182, 180, 180]} />
      )}
    </Screen>
  );
};

export default GroupEditorScreen;
