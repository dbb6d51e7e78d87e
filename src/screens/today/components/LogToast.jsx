import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../utils/toasts';
import { getLogStatus } from '../../entry/getLogStatus';

/** Shows a toast on mount. The toast outlives this component. */
const LogToast = ({ entry, catalog, onUndo, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const showToast = useEffectEvent(() => {
    const { name } = catalog.activitiesById[entry.activityId];
    showSuccessToast(t(`entry.toast.${getLogStatus(entry)}`, { name }), [
      { title: t('common.undo'), onPress: onUndo },
      {
        title: t('entry.details'),
        onPress: () =>
          navigation.navigate('EntryDetail', { entryId: entry.id }),
      },
    ]);
    onClose();
  });

  useEffect(() => {
    showToast();
  }, []);

  return null;
};

export default LogToast;
