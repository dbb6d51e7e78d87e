import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Hero from '../../../components/Hero';
import ListCard from '../../../components/ListCard';
import Notice from '../../../components/Notice';
import BackupError from './BackupError';
import BackupFileRow from './BackupFileRow';
import RecordCountTable from './RecordCountTable';

const ExportResult = ({ backup, isSaved, error, onSave, onDone }) => {
  const { t } = useTranslation();
  const { file, byteCount, manifest, skippedPhotoCount } = backup;
  const status = isSaved ? 'saved' : 'unsaved';

  return (
    <>
      {error && (
        <BackupError title={t('backup.export.saveFailed')} error={error} />
      )}
      <View className="grow justify-center py-2">
        <Hero
          icon={isSaved ? faCheck : faFileExport}
          title={t(`backup.export.${status}.title`)}
          message={t(`backup.export.${status}.message`)}
          heightRatio={0.16}
        />
      </View>
      {skippedPhotoCount > 0 && (
        <Notice
          icon={faImage}
          title={t('backup.export.skippedPhotos', { count: skippedPhotoCount })}
          message={t('backup.export.skippedPhotosMessage')}
        />
      )}
      <ListCard>
        <BackupFileRow name={file.fileName} byteCount={byteCount} />
        {isSaved && <RecordCountTable recordCounts={manifest.recordCounts} />}
      </ListCard>
      {isSaved && <Button title={t('common.done')} onPress={onDone} />}
      <Button
        title={t(`backup.export.${status}.action`)}
        variant={isSaved ? 'secondary' : 'primary'}
        onPress={onSave}
      />
    </>
  );
};

export default ExportResult;
