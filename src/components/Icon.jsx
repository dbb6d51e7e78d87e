import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A decorative icon. The control that contains it carries the label. */
const Icon = ({ icon, size = 16, color }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={icon}
        size={size}
        color={color ?? colors.foreground}
      />
    </View>
  );
};

export default memo(Icon);
