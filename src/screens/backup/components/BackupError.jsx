import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import Notice from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getErrorMessage } from '../../../localization/getErrorMessage';
import { joinDetails } from '../../../localization/joinDetails';

const BackupError = ({ title, error }) => {
  const message = getErrorMessage(error);
  useAnnouncement(joinDetails([title, message]));

  return (
    <View accessible role="alert">
      <Notice
        icon={faTriangleExclamation}
        color="error"
        title={title}
        message={message}
      />
    </View>
  );
};

export default BackupError;
