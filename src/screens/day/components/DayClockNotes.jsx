import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { DAY_MS } from '../../../domain/durations';
import { hasEqualBounds } from '../../../domain/intervals';
import { formatDuration } from '../../../localization/formatDuration';
import { getZoneCity } from '../../../localization/getZoneCity';

const Note = ({ children }) => (
  <AppText variant="axis" tone="muted" className="mt-1.5 text-center">
    {children}
  </AppText>
);

/** Explains a daylight-saving change, and entries from other zones. */
const DayClockNotes = ({ day, slices }) => {
  const { t } = useTranslation();
  const dayLengthMs = day.endAt - day.startAt;
  const foreignCities = new Set(
    slices
      .filter(slice => !hasEqualBounds(slice.day, day))
      .map(slice => getZoneCity(slice.record.timeZone)),
  );

  return (
    <>
      {dayLengthMs !== DAY_MS && (
        <Note>
          {t(dayLengthMs < DAY_MS ? 'day.shortDay' : 'day.longDay', {
            duration: formatDuration(dayLengthMs),
          })}
        </Note>
      )}
      {foreignCities.size > 0 && (
        <Note>
          {t('day.foreignZones', { cities: [...foreignCities].join(', ') })}
        </Note>
      )}
    </>
  );
};

export default DayClockNotes;
