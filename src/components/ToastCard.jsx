import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const TOAST_ICONS = {
  success: { icon: faCircleCheck, colorName: 'primary' },
  info: { icon: faCircleInfo, colorName: 'foregroundSecondary' },
  error: { icon: faCircleExclamation, colorName: 'error' },
};

/**
 * Its buttons are not `cancelable`, because the toast's swipe gesture would take
 * over a press that moves by 2 points.
 */
const ToastCard = ({ type, message, actions, onHide }) => {
  const { t } = useTranslation();
  const { colors, elevations } = useTheme();
  const { icon, colorName } = TOAST_ICONS[type];

  const handleAction = action => {
    onHide();
    action.onPress();
  };

  return (
    <View
      className="min-h-[54px] flex-row items-center rounded-3xl bg-surface pl-4 pr-1"
      style={elevations.floating}
    >
      <Icon icon={icon} size={18} color={colors[colorName]} />
      <AppText role="alert" variant="label" className="flex-1 py-3 pl-3">
        {message}
      </AppText>
      {actions.map(action => (
        <Button
          key={action.title}
          title={action.title}
          variant="text"
          size="small"
          cancelable={false}
          onPress={() => handleAction(action)}
        />
      ))}
      {actions.length === 0 && (
        <IconButton
          icon={faXmark}
          iconColor={colors.foregroundMuted}
          label={t('common.dismissMessage')}
          variant="plain"
          cancelable={false}
          onPress={() => onHide()}
        />
      )}
    </View>
  );
};

export default ToastCard;
