import { faArrowsUpDown } from '@fortawesome/free-solid-svg-icons/faArrowsUpDown';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { useDevice } from '../../../context/DeviceContext';

const GroupMenuSheet = ({ group, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { todayDate } = useDevice();

  const openScreen = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };

  return (
    <Sheet title={group.name} onClose={onClose}>
      <View>
        <ListRow
          icon={faPen}
          color={group.color}
          title={t('today.group.edit')}
          subtitle={t('today.group.editSubtitle')}
          onPress={() => openScreen('GroupEditor', { groupId: group.id })}
        />
        <Divider />
        <ListRow
          icon={faClockRotateLeft}
          color={group.color}
          title={t('today.group.addEntry')}
          onPress={() => openScreen('NewEntry', { date: todayDate })}
        />
        <Divider />
        <ListRow
          icon={faArrowsUpDown}
          color={group.color}
          title={t('today.group.reorder')}
          onPress={() => openScreen('ReorderGroups')}
        />
      </View>
    </Sheet>
  );
};

export default GroupMenuSheet;
