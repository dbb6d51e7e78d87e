import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faTableList } from '@fortawesome/free-solid-svg-icons/faTableList';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useDaysSinceBackup } from '../hooks/useDaysSinceBackup';
import CsvExportDialog from './CsvExportDialog';

const BackupSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayCount = useDaysSinceBackup();
  const [isExportingCsv, setIsExportingCsv] = useState(false);

  return (
    <Section title={t('backup.section')}>
      <ListCard>
        <ListRow
          icon={faFileExport}
          color="green"
          title={t('backup.export.title')}
          subtitle={
            dayCount === null
              ? t('backup.never')
              : t('backup.last', { count: dayCount })
          }
          onPress={() => navigation.navigate('ExportBackup')}
        />
        <ListRow
          icon={faFileImport}
          color="blue"
          title={t('backup.import.title')}
          subtitle={t('backup.import.subtitle')}
          onPress={() => navigation.navigate('ImportBackup')}
        />
        <ListRow
          icon={faTableList}
          color="teal"
          title={t('csv.title')}
          subtitle={t('csv.subtitle')}
          onPress={() => setIsExportingCsv(true)}
        />
      </ListCard>
      {isExportingCsv && (
        <CsvExportDialog onClose={() => setIsExportingCsv(false)} />
      )}
    </Section>
  );
};

export default BackupSection;
