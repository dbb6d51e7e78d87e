import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { useTheme } from '../context/ThemeContext';

const ICON_STYLE = { flexShrink: 0, pointerEvents: 'none' };

/** A decorative icon. The control that contains it carries the label. */
const Icon = ({ icon, size = 16, color }) => {
  const { colors } = useTheme();

  return (
    <FontAwesomeIcon
      icon={icon}
      size={size}
      style={ICON_STYLE}
      color={color ?? colors.foreground}
    />
  );
};

export default memo(Icon);
