export const TIMELINE_PADDING = 12;
export const HOUR_COLUMN_WIDTH = 44;
export const HOUR_ROW_HEIGHT = 18;
export const FOCUS_COLUMN_WIDTH = 14;
export const COLUMN_GAP = 4;

/** Text in frames whose size represents a duration cannot grow freely. */
export const MAX_TIMELINE_FONT_SCALE = 1.2;
