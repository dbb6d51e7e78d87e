import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../../components/DetailHeader';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import PermissionList from './components/PermissionList';

const PermissionsScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen header={<DetailHeader title={t('permissions.title')} />}>
      <Notice
        icon={faHand}
        color="primary"
        title={t('permissions.noticeTitle')}
        message={t('permissions.noticeMessage')}
      />
      <PermissionList />
    </Screen>
  );
};

export default PermissionsScreen;
