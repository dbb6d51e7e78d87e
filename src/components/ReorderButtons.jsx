import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from './IconButton';

/** Calls `onMove(fromIndex, toIndex)` for the list item called `name`. */
const ReorderButtons = ({ name, index, itemCount, onMove }) => {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-1">
      <IconButton
        icon={faArrowUp}
        variant="filled"
        label={t('common.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={faArrowDown}
        variant="filled"
        label={t('common.moveDown', { name })}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
};

export default ReorderButtons;
