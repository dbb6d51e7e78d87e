import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CARD_GAP } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const TOAST_ICONS = {
  success: { icon: faCircleCheck, colorName: 'primary' },
  info: { icon: faCircleInfo, colorName: 'foregroundSecondary' },
  error: { icon: faCircleExclamation, colorName: 'error' },
};

const ToastCard = ({ type, text1: message, props: { actions } }) => {
  const { colors, elevations } = useTheme();
  const { icon, colorName } = TOAST_ICONS[type];

  const handleAction = action => {
    Toast.hide();
    action.onPress();
  };

  return (
    <View
      className="mx-4 min-h-[54px] flex-row items-center self-stretch rounded-3xl bg-surface pl-4 pr-1"
      style={elevations.floating}
    >
      <Icon icon={icon} size={18} color={colors[colorName]} />
      <AppText role="alert" variant="label" className="flex-1 p-3">
        {message}
      </AppText>
      {actions.map(action => (
        <Button
          key={action.title}
          title={action.title}
          variant="text"
          size="small"
          onPress={() => handleAction(action)}
        />
      ))}
    </View>
  );
};

// The library keeps a hidden toast mounted, where a screen reader would find it.
const renderToast = toast => toast.isVisible && <ToastCard {...toast} />;

const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

const ToastHost = () => {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset({ hasTabBar: true });

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + CARD_GAP}
      bottomOffset={bottomInset}
    />
  );
};

export default ToastHost;
