import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** Fades out the content that scrolls past the tab bar. */
const TabBarBackdrop = ({ height }) => {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      className="absolute bottom-0 left-0 right-0"
      style={{ height, pointerEvents: 'none' }}
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.7} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
};

export default memo(TabBarBackdrop);
