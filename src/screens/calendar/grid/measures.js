import { TOUCH_TARGET } from '../../../theme';

/** How many practitioners' visits stay readable next to each other on a phone. */
export const MOST_SIDE_BY_SIDE = 4;

/** This much of the day is one touch target tall. A shorter visit is drawn this long. */
export const TARGET_MINUTES = 30;
export const MINUTE_HEIGHT = TOUCH_TARGET / TARGET_MINUTES;

/** Where a span of the day lies in a column. */
export function boxOf({ from, to }) {
  return { top: from * MINUTE_HEIGHT, height: (to - from) * MINUTE_HEIGHT };
}
