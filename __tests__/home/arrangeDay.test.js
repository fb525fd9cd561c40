import arrangeDay from '../../src/screens/home/arrangeDay';

const now = new Date('2027-01-06T10:20:00Z');
const priya = { id: 'priya' };

const visitAt = (hour, details) => ({
  id: hour,
  memberId: 'priya',
  status: 'booked',
  start: `2027-01-06T${hour}:00:00Z`,
  end: `2027-01-06T${hour}:50:00Z`,
  ...details,
});

const rowsOf = (...visits) =>
  arrangeDay(visits, priya, now).map(({ id }) => id);

test('puts the visit under way first, and those that are over last', () => {
  expect(rowsOf(visitAt('09'), visitAt('10'), visitAt('14'))).toEqual([
    'Now',
    '10',
    'Rest of today',
    '14',
    'Earlier today',
    '09',
  ]);
});

test('puts a member’s own next visit before a colleague’s earlier one', () => {
  const colleagues = visitAt('11', { memberId: 'daniel' });

  expect(rowsOf(colleagues, visitAt('14'))).toEqual([
    'Up next',
    '14',
    'Rest of today',
    '11',
  ]);
});

test('brings up a visit that was left open once no other is to come', () => {
  expect(rowsOf(visitAt('09'))).toEqual(['Still open', '09']);
});

test('lists a finished day in order', () => {
  const done = { status: 'completed' };

  expect(rowsOf(visitAt('08', done), visitAt('09', done))).toEqual([
    'Today’s visits',
    '08',
    '09',
  ]);
});
