import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DateTimePickerSheet from '../../../components/DateTimePickerSheet';
import FormField from '../../../components/FormField';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { DAY_MS } from '../../../domain/durations';
import { getWallDate, parseDate } from '../../../domain/localTime';
import { useTimeController } from '../hooks/useTimeController';

/** A picked time before `earliestAt` means the next day, unless that is after now. */
const DateTimeInput = ({ label, earliestAt = -Infinity, ...binding }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { todayDate } = useDevice();
  const { formatRelativeDay, formatTime } = useFormatters();
  const { colors } = useTheme();
  const [pickerMode, setPickerMode] = useState(null);
  const { value, wallTime, error, setValue, getTimestamp } =
    useTimeController(binding);

  // An entry from a zone further east can be dated after the device's today.
  const latestWallTime = Math.max(parseDate(todayDate) + DAY_MS - 1, wallTime);
  const parts = [
    {
      mode: 'date',
      icon: faCalendarDay,
      text: formatRelativeDay(getWallDate(wallTime), 'short'),
    },
    { mode: 'time', icon: faClock, text: formatTime(value, binding.timeZone) },
  ];

  const handlePick = pickedWallTime => {
    const pickedAt = getTimestamp(pickedWallTime);
    const nextDayAt = getTimestamp(pickedWallTime + DAY_MS);
    const meansNextDay =
      pickerMode === 'time' &&
      pickedAt < earliestAt &&
      nextDayAt <= clock.getCurrentTime();
    setValue(meansNextDay ? nextDayAt : pickedAt);
  };

  return (
    <FormField label={label} error={error}>
      <View className="flex-row gap-2">
        {parts.map(({ mode, icon, text }) => (
          <Touchable
            key={mode}
            label={t(`entry.pickerLabel.${mode}`, { label })}
            accessibilityValue={{ text }}
            className="min-h-[50px] flex-1 flex-row items-center gap-2 rounded-2xl border bg-surfaceVariant px-3.5 py-2"
            style={{
              borderColor: error ? colors.error : colors.surfaceVariant,
            }}
            onPress={() => setPickerMode(mode)}
          >
            <Icon icon={icon} size={14} color={colors.foregroundMuted} />
            <AppText variant="label" className="shrink">
              {text}
            </AppText>
          </Touchable>
        ))}
      </View>
      {pickerMode !== null && (
        <DateTimePickerSheet
          title={label}
          mode={pickerMode}
          initialValue={wallTime}
          maximumValue={pickerMode === 'date' ? latestWallTime : undefined}
          onConfirm={handlePick}
          onClose={() => setPickerMode(null)}
        />
      )}
    </FormField>
  );
};

export default DateTimeInput;
