import { MIN_TOUCH_TARGET } from '../../constants/layout';

export const WEEK_MARGIN = 2;
export const WEEK_HEIGHT = MIN_TOUCH_TARGET + 2 * WEEK_MARGIN;
