/** Where the clocks of tests and pictures start: a Wednesday, 10:20 in Toronto. */
export const TEST_NOW = '2027-01-06T15:20:00.000Z';
export const TEST_TODAY = '2027-01-06';
