import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeInput from './DateTimeInput';
import TimeZoneNote from './TimeZoneNote';

const EntryTimeInputs = ({ control, timeZone }) => {
  const { t } = useTranslation();
  const [kind, startAt, endAt] = useWatch({
    control,
    name: ['kind', 'startAt', 'endAt'],
  });

  return (
    <>
      <DateTimeInput
        control={control}
        name="startAt"
        label={t(kind === 'timed' ? 'entry.start' : 'entry.loggedAt')}
        timeZone={timeZone}
      />
      {kind === 'timed' && endAt !== null && (
        <DateTimeInput
          control={control}
          name="endAt"
          label={t('entry.end')}
          earliestAt={startAt}
          timeZone={timeZone}
        />
      )}
      <TimeZoneNote timeZone={timeZone} />
    </>
  );
};

export default EntryTimeInputs;
