import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CARD_GAP } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ToastCard = ({ type, text1: message, props: { actions } }) => {
  const { colors, elevations } = useTheme();
  const isError = type === 'error';

  const handleAction = action => {
    Toast.hide();
    action.onPress();
  };

  return (
    <View
      className="mx-4 min-h-[54px] flex-row items-center self-stretch rounded-3xl bg-surface pl-4 pr-1"
      style={elevations.floating}
    >
      <Icon
        icon={isError ? faCircleExclamation : faCircleCheck}
        size={18}
        color={isError ? colors.error : colors.primary}
      />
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

const TOAST_CONFIG = { success: renderToast, error: renderToast };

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
