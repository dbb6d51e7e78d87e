import { faFileShield } from '@fortawesome/free-solid-svg-icons/faFileShield';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import { useFormatters } from '../../../context/DeviceContext';
import { formatByteCount } from '../../../localization/formatByteCount';

const BackupFileRow = ({ name, byteCount }) => {
  const { t } = useTranslation();
  const size = formatByteCount(byteCount, useFormatters());

  return (
    <ListRow
      icon={faFileShield}
      title={name ?? t('backup.unnamedFile')}
      subtitle={t('backup.fileDetails', { size })}
    />
  );
};

export default BackupFileRow;
