import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import DateTimePickerSheet from '../../../components/DateTimePickerSheet';
import IconButton from '../../../components/IconButton';
import { useFormatters } from '../../../context/DeviceContext';
import { DAY_MS, MINUTE_MS } from '../../../domain/durations';
import { useTimeController } from '../hooks/useTimeController';

const OFFSET_MINUTES = [0, 5, 15];

/** Offers times shortly before `loggedAt` and after `earliestAt`, and a picker. */
const RecentTimeInput = ({ label, loggedAt, earliestAt, ...binding }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const { value, wallTime, error, setValue, getTimestamp } =
    useTimeController(binding);

  const presets = OFFSET_MINUTES.map(minuteCount => ({
    title: t('entry.minutesAgo', { count: minuteCount }),
    at: loggedAt - minuteCount * MINUTE_MS,
  })).filter(preset => preset.at > earliestAt);
  const isPresetSelected = presets.some(preset => preset.at === value);

  // The picker has no date, so a later time of day can mean the previous day.
  const handlePick = pickedWallTime => {
    const recentAt = [DAY_MS, 0, -DAY_MS]
      .map(offsetMs => getTimestamp(pickedWallTime + offsetMs))
      .find(at => at > earliestAt && at <= loggedAt);
    setValue(recentAt ?? getTimestamp(pickedWallTime));
  };

  return (
    <ChipGroup label={label} error={error}>
      {presets.map(({ title, at }) => (
        <Chip
          key={at}
          title={title}
          isSelected={at === value}
          onPress={() => setValue(at)}
        />
      ))}
      {isPresetSelected ? (
        <IconButton
          role="radio"
          aria-checked={false}
          icon={faClock}
          variant="filled"
          label={t('entry.otherTime')}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <Chip
          isSelected
          title={formatTime(value, binding.timeZone)}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <DateTimePickerSheet
          title={label}
          mode="time"
          initialValue={wallTime}
          onConfirm={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ChipGroup>
  );
};

export default RecentTimeInput;
