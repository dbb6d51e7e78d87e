import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useFormatters } from '../../../context/DeviceContext';
import { formatDayLabel } from '../formatDayLabel';
import DayRing from './DayRing';

const CELL_CLASSES = 'h-11 w-11 items-center justify-center';

const DayNumber = ({ date, ...textProps }) => (
  <AppText variant="caption" maxFontSizeMultiplier={1.3} {...textProps}>
    {Number(date.split('-').at(-1))}
  </AppText>
);

/** The Calendar's `dayComponent`. `MonthGrid` creates its `marking`. */
const MonthDay = ({ marking, onPress }) => {
  const { date, isToday, isBrowsable, summary, ringRanges } = marking;
  const { formatDay } = useFormatters();

  if (!isBrowsable) {
    return (
      <View aria-hidden className={CELL_CLASSES}>
        <DayNumber date={date} tone="muted" />
      </View>
    );
  }

  return (
    <Touchable
      label={formatDayLabel(formatDay(date, 'full'), summary)}
      className={CELL_CLASSES}
      onPress={() => onPress({ dateString: date })}
    >
      <DayRing ringRanges={ringRanges} isFilled={isToday} />
      <DayNumber
        date={date}
        weight="semibold"
        tone={isToday ? 'onPrimary' : 'foreground'}
      />
    </Touchable>
  );
};

export default MonthDay;
