import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

/** Places a label above an input, and its error or hint below. */
const FormField = ({ label, hint, error, className = '', children }) => {
  useAnnouncement(error);

  return (
    <View className={`gap-1.5 ${className}`}>
      {Boolean(label) && (
        <AppText
          variant="caption"
          weight="semibold"
          tone="secondary"
          className="px-1"
        >
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="error" className="px-1">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" tone="muted" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
};

export default FormField;
