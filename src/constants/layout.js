export const SCREEN_GUTTER = 16;
export const CARD_GAP = 12;
export const TAB_BAR_HEIGHT = 66;
export const MIN_TOUCH_TARGET = 44;
/** The line height of AppText's `axis` variant. */
export const AXIS_LINE_HEIGHT = 14;
