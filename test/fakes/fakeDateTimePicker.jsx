import { TextInput } from 'react-native';
import { replaceWallTimePart, splitWallTime } from './wallTimeText';

const Picker = ({ label, mode, value, onChange }) => (
  <TextInput
    aria-label={label}
    value={splitWallTime(value)[mode]}
    onChangeText={text => onChange(replaceWallTimePart(value, mode, text))}
  />
);

export const createFakeDateTimePicker = () => ({ Picker, isDialog: false });
