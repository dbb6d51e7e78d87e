import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import SwitchRow from '../../../components/SwitchRow';
import { useSetting } from '../../../hooks/useSettings';
import { setAppLock } from '../../../store/setAppLock';
import { runWithErrorToast } from '../../../utils/toasts';

const AppLockRow = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEnabled = useSetting('isAppLockEnabled');

  return (
    <SwitchRow
      icon={faLock}
      color="violet"
      title={t('yourData.lock')}
      subtitle={t('yourData.lockHint')}
      isOn={isEnabled}
      onChange={isOn =>
        runWithErrorToast(() =>
          dispatch(setAppLock(isOn, t('lock.changeReason'))),
        )
      }
    />
  );
};

export default AppLockRow;
