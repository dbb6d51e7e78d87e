import { View } from 'react-native';
import FormField from './FormField';

const ChipGroup = ({ label, error, children }) => (
  <FormField label={label} error={error}>
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {children}
    </View>
  </FormField>
);

export default ChipGroup;
