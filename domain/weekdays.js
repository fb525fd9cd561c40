/** By weekday number, where 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];
