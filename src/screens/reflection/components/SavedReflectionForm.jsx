import { faFeather } from '@fortawesome/free-solid-svg-icons/faFeather';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../../../components/DetailHeader';
import EmptyState from '../../../components/EmptyState';
import QueryContent from '../../../components/QueryContent';
import Screen from '../../../components/Screen';
import { useGetReflectionQuery } from '../../../store/historyApi';
import ReflectionForm from './ReflectionForm';

const SKELETON_HEIGHTS = [360];

const SavedReflectionForm = ({ reflectionId }) => {
  const { t } = useTranslation();
  const query = useGetReflectionQuery(reflectionId);

  if (query.data) {
    return <ReflectionForm reflection={query.data} />;
  }

  return (
    <Screen header={<DetailHeader title={t('reflection.title')} />}>
      <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <EmptyState
            icon={faFeather}
            title={t('reflection.missingTitle')}
            message={t('reflection.missingMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default SavedReflectionForm;
