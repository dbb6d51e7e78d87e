import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';

/** Open while mounted. `children` go between the message and the buttons. */
const ConfirmDialog = ({
  title,
  message,
  confirmTitle,
  confirmVariant = 'destructive',
  cancelTitle,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  const { elevations } = useTheme();

  return (
    <Overlay label={title} onClose={onCancel}>
      <View
        className="mx-6 max-h-[84%] rounded-[28px] bg-surface"
        style={elevations.floating}
      >
        {/* With its default flexGrow, Yoga gives the dialog its maximum height. */}
        <ScrollView
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-2 p-6"
        >
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText tone="secondary" className="mb-3">
            {message}
          </AppText>
          {children}
          <Button
            title={confirmTitle}
            variant={confirmVariant}
            isBusy={isBusy}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            title={cancelTitle ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
};

export default ConfirmDialog;
