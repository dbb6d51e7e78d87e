import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { getLocalDate } from '../../../domain/localTime';
import RecordCountTable from './RecordCountTable';

const ImportConfirmation = ({ manifest, currentCounts, onConfirm }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { timeZone } = useDevice();
  const { formatDate, formatTime } = useFormatters();

  const date = getLocalDate(clock, timeZone, manifest.createdAt);
  // Entries and photos cannot exist without a group or a reflection.
  const isDeviceEmpty =
    currentCounts !== null &&
    currentCounts.groupCount +
      currentCounts.reflectionCount +
      currentCounts.focusSessionCount ===
      0;

  return (
    <>
      <ListCard>
        <ListRow
          icon={faCircleCheck}
          title={t('backup.import.createdOn', {
            date: formatDate(date, 'shortWithYear'),
          })}
          subtitle={t('backup.import.verified', {
            time: formatTime(manifest.createdAt),
          })}
        />
        <RecordCountTable
          recordCounts={manifest.recordCounts}
          currentCounts={isDeviceEmpty ? null : currentCounts}
        />
      </ListCard>
      {!isDeviceEmpty && (
        <Notice
          icon={faRotate}
          title={t('backup.import.warningTitle')}
          message={t('backup.import.warning')}
        />
      )}
      <Button
        title={t(
          isDeviceEmpty ? 'backup.import.restore' : 'backup.import.replace',
        )}
        variant={isDeviceEmpty ? 'primary' : 'destructive'}
        className="mt-auto"
        onPress={onConfirm}
      />
      <Button
        title={t('common.cancel')}
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    </>
  );
};

export default ImportConfirmation;
