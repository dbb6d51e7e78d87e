import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import { DAYS_PER_WEEK } from '../../domain/calendarMonths';

const MIN_ROW_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_TARGET;
const CARD_BORDER_WIDTH = 1;

const createCenteredStyle = minWidth => ({
  width: '100%',
  minWidth,
  alignSelf: 'center',
});

/**
 * On a narrow phone, a row of seven touch targets extends into the card's
 * padding, and the card into the screen's gutter.
 */
export const weekRowStyles = StyleSheet.create({
  row: createCenteredStyle(MIN_ROW_WIDTH),
  card: createCenteredStyle(MIN_ROW_WIDTH + 2 * CARD_BORDER_WIDTH),
});
