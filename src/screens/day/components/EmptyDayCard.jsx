import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

const EmptyDayCard = ({ date }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState title={t('day.emptyTitle')} message={t('day.emptyMessage')}>
      <Button
        title={t('day.emptyAction')}
        onPress={() => navigation.navigate('NewEntry', { date })}
      />
    </EmptyState>
  );
};

export default EmptyDayCard;
