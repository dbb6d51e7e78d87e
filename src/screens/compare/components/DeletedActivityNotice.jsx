import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';

/** Renders nothing unless one of `pickedIds` is missing from `catalog`. */
const DeletedActivityNotice = ({ pickedIds, catalog }) => {
  const { t } = useTranslation();

  if (pickedIds.every(id => id === null || id in catalog.activitiesById)) {
    return null;
  }
  return (
    <Notice
      icon={faTrashCan}
      title={t('compare.deleted.title')}
      message={t('compare.deleted.message')}
    />
  );
};

export default DeletedActivityNotice;
