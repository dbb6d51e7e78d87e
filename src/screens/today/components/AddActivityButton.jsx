import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';

const AddActivityButton = ({ group }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      title={t('today.group.addActivity')}
      label={t('today.group.addActivityLabel', { name: group.name })}
      icon={faPlus}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('GroupEditor', { groupId: group.id })}
    />
  );
};

export default AddActivityButton;
