import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// Values are wall times, so the picker works in UTC and applies no offset.
const getPickerOptions = ({ mode, value, maximumValue, onChange }) => ({
  mode,
  timeZoneName: 'UTC',
  value: new Date(value),
  maximumDate: maximumValue === undefined ? undefined : new Date(maximumValue),
  onValueChange: (_event, date) => onChange(date.getTime()),
});

const IosPicker = ({ label, colorScheme, accentColor, ...props }) => (
  <DateTimePicker
    {...getPickerOptions(props)}
    accessibilityLabel={label}
    display={props.mode === 'date' ? 'inline' : 'spinner'}
    themeVariant={colorScheme}
    accentColor={accentColor}
    style={{ alignSelf: 'center' }}
  />
);

// The library's component reopens the dialog, and resets its selection, on each
// render with new callbacks.
const AndroidPicker = ({ uses24HourClock, onDismiss, ...props }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: uses24HourClock,
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(props.mode);
    };
  }, [props.mode]);

  return null;
};

/**
 * With `isDialog`, `Picker` presents itself and calls `onChange` once, with the
 * confirmed value. Otherwise it is an inline control.
 */
export const createDateTimePicker = () =>
  Platform.select({
    ios: { Picker: IosPicker, isDialog: false },
    android: { Picker: AndroidPicker, isDialog: true },
  });
