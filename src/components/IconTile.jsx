import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';

const RADIUS_RATIO = 0.325;
const ICON_RATIO = 0.45;

/** `color` is any argument of the theme's `getAccent`. */
const IconTile = ({ icon, color = 'primary', size = 40, isFilled = false }) => {
  const { colors, getAccent } = useTheme();
  const accent = getAccent(color);

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * RADIUS_RATIO,
        backgroundColor: isFilled ? accent.color : accent.tint,
      }}
    >
      <Icon
        icon={icon}
        size={Math.round(size * ICON_RATIO)}
        color={isFilled ? colors.onPrimary : accent.color}
      />
    </View>
  );
};

export default memo(IconTile);
