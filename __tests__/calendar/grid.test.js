import { fromMinutes } from '@chicory/domain/dates';
import { createPracticeTime } from '@chicory/domain/practiceTime';
import openingMinute from '../../src/screens/calendar/grid/openingMinute';
import placeVisits from '../../src/screens/calendar/grid/placeVisits';

const DATE = '2027-01-06';
const time = createPracticeTime([{ from: 0, minutes: 0 }]);
const at = clockTime => `${DATE}T${clockTime}:00Z`;

test.each([
  ['at night', 'its first visit', at('03:00'), '08:45'],
  ['at midday', 'the present', at('12:40'), '11:00'],
  ['in the evening', 'its last visit', at('22:00'), '14:20'],
  ['the day before', 'its first visit', '2027-01-05T13:00:00Z', '08:45'],
])('a day opened %s starts shortly before %s', (when, what, now, top) => {
  const visits = [{ start: at('09:00') }, { start: at('16:00') }];

  const minute = openingMinute(time, { dates: [DATE], visits, now });

  expect(fromMinutes(minute)).toBe(top);
});

test('a ten-minute visit is drawn as tall as a touch target', () => {
  const visit = { status: 'booked', start: at('09:00'), end: at('09:10') };
  const grid = { columns: [{ date: DATE }], columnWidth: 300 };

  const [block] = placeVisits(time, [visit], grid);

  expect(block.frame.height).toBe(48);
});
