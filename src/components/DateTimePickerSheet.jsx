import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { floorToMinute } from '../domain/durations';
import Button from './Button';
import Sheet from './Sheet';

/**
 * Opens the platform's picker while mounted. `initialValue`, `maximumValue` and
 * the argument of `onConfirm` are wall times (see domain/localTime.js).
 *
 * @param {{ mode: 'date' | 'time' }} props
 */
const DateTimePickerSheet = ({
  title,
  mode,
  initialValue,
  maximumValue,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const { Picker, isDialog } = useServices().dateTimePicker;
  const { colors, colorScheme } = useTheme();
  const { uses24HourClock } = useDevice();
  const [value, setValue] = useState(initialValue);

  const handleConfirm = wallTime => {
    onClose();
    onConfirm(floorToMinute(wallTime));
  };

  const picker = (
    <Picker
      label={t(`dateTimePicker.${mode}`)}
      mode={mode}
      value={value}
      maximumValue={maximumValue}
      uses24HourClock={uses24HourClock}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      onChange={isDialog ? handleConfirm : setValue}
      onDismiss={onClose}
    />
  );

  if (isDialog) {
    return picker;
  }

  return (
    <Sheet title={title} canDragContent={false} onClose={onClose}>
      {picker}
      <Button title={t('common.done')} onPress={() => handleConfirm(value)} />
    </Sheet>
  );
};

export default DateTimePickerSheet;
