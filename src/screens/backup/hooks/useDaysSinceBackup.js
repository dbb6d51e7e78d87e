import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { countDaysBetween, getLocalDate } from '../../../domain/localTime';
import { useSetting } from '../../../hooks/useSettings';

/** Returns the calendar days since the last backup, or null if there is none. */
export const useDaysSinceBackup = () => {
  const { clock } = useServices();
  const { timeZone, todayDate } = useDevice();
  const lastBackupAt = useSetting('lastBackupAt');

  if (lastBackupAt === null) {
    return null;
  }
  const backupDate = getLocalDate(clock, timeZone, lastBackupAt);
  return Math.max(0, countDaysBetween(backupDate, todayDate));
};
