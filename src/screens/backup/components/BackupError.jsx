import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import Notice from '../../../components/Notice';
import { getErrorMessage } from '../../../localization/getErrorMessage';

const BackupError = ({ title, error }) => (
  <View accessible role="alert" aria-live="polite">
    <Notice
      icon={faTriangleExclamation}
      color="error"
      title={title}
      message={getErrorMessage(error)}
    />
  </View>
);

export default BackupError;
