import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { MIN_TOUCH_TARGET } from '../../../constants/layout';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatDayLabel } from '../formatDayLabel';

const styles = StyleSheet.create({
  cell: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** The Calendar's `dayComponent`. `MonthGrid` creates its `marking`. */
const MonthDay = ({ marking, onPress }) => {
  const { date, isToday, isBrowsable, summary } = marking;
  const { formatDay } = useFormatters();
  const { colors } = useTheme();

  const renderDayNumber = textProps => (
    <AppText variant="caption" maxFontSizeMultiplier={1.3} {...textProps}>
      {Number(date.split('-').at(-1))}
    </AppText>
  );

  if (!isBrowsable) {
    return (
      <View aria-hidden style={styles.cell}>
        {renderDayNumber({ tone: 'muted' })}
      </View>
    );
  }

  return (
    <Touchable
      label={formatDayLabel(formatDay(date, 'full'), summary)}
      style={styles.cell}
      // The ring is behind the cell, so a press fades it by covering it.
      pressedStyle={{ backgroundColor: colors.surface, opacity: 0.5 }}
      onPress={() => onPress({ dateString: date })}
    >
      {renderDayNumber({
        weight: 'semibold',
        tone: isToday ? 'onPrimary' : 'foreground',
      })}
    </Touchable>
  );
};

export default MonthDay;
