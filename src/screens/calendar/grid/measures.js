export const RULER_WIDTH = 48;

/** How many practitioners' visits stay readable next to each other on a phone. */
export const MOST_SIDE_BY_SIDE = 4;

/** The clock sets the size of a grid's cells. The agenda takes text of any size. */
export const MAX_GRID_TEXT_SCALE = 1.3;

export const DAY_SCALE = { minuteHeight: 1.6, slotMinutes: 30 };
export const WEEK_SCALE = { minuteHeight: 1, slotMinutes: 60 };

/** Where a span of the day lies in a column. */
export function boxOf({ from, to }, { minuteHeight }) {
  return { top: from * minuteHeight, height: (to - from) * minuteHeight };
}
