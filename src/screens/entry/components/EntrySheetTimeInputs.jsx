import { useTranslation } from 'react-i18next';
import { DAY_MS, HOUR_MS } from '../../../domain/durations';
import { getLogStatus } from '../getLogStatus';
import DateTimeInput from './DateTimeInput';
import EntryTimeInputs from './EntryTimeInputs';
import RecentTimeInput from './RecentTimeInput';
import TimeZoneNote from './TimeZoneNote';

// 23:50 picked shortly after midnight means yesterday. 15:00 picked at 14:30 is
// more likely a mistake, and gets the error for a future time.
const MAX_BACKDATE_ACROSS_MIDNIGHT_MS = 12 * HOUR_MS;

const EntrySheetTimeInputs = ({ control, entry }) => {
  const { t } = useTranslation();
  const status = getLogStatus(entry);
  const inputProps = { control, timeZone: entry.timeZone };

  // In a timer of more than a day, a time of day occurs twice and needs its date.
  const exceedsOneDay =
    status === 'stopped' && entry.endAt - entry.startAt > DAY_MS;

  if (status === 'tracked' || exceedsOneDay) {
    return <EntryTimeInputs {...inputProps} />;
  }

  if (status === 'stopped') {
    return (
      <>
        <DateTimeInput
          {...inputProps}
          name="startAt"
          label={t('entry.start')}
        />
        <RecentTimeInput
          {...inputProps}
          name="endAt"
          label={t('entry.end')}
          loggedAt={entry.endAt}
          earliestAt={entry.startAt}
        />
        <TimeZoneNote timeZone={entry.timeZone} />
      </>
    );
  }

  return (
    <RecentTimeInput
      {...inputProps}
      name="startAt"
      label={t(status === 'started' ? 'entry.start' : 'entry.when')}
      loggedAt={entry.startAt}
      earliestAt={entry.startAt - MAX_BACKDATE_ACROSS_MIDNIGHT_MS}
    />
  );
};

export default EntrySheetTimeInputs;
