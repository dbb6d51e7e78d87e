import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

const TooFewActivitiesState = ({ message }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={faCodeCompare}
      title={t('compare.empty.title')}
      message={message}
    >
      <Button
        title={t('compare.empty.action')}
        onPress={() => navigation.navigate('TodayTab')}
      />
    </EmptyState>
  );
};

export default TooFewActivitiesState;
