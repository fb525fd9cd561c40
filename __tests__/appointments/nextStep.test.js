import { createPracticeTime } from '@chicory/domain/practiceTime';
import { nextStepOf } from '../../src/screens/appointments/nextStep';

const time = createPracticeTime([{ from: 0, minutes: 0 }]);
const now = new Date('2027-01-06T10:20:00Z');

const PRACTITIONER = { id: 'priya', role: 'practitioner' };
const WITH_SCRIBE = { ...PRACTITIONER, scribeEnabled: true };
const COLLEAGUE = { id: 'daniel', role: 'practitioner' };
const FRONT_DESK = { id: 'joy', role: 'frontdesk' };

const visitAt = (hour, details) => ({
  id: hour,
  memberId: 'priya',
  status: 'booked',
  start: `2027-01-06T${hour}:00:00Z`,
  end: `2027-01-06T${hour}:50:00Z`,
  ...details,
});

test.each([
  ['a booked visit still to come', 'confirmed', visitAt('14'), PRACTITIONER],
  [
    'today’s video visit',
    'video',
    visitAt('11', { isVirtual: true }),
    PRACTITIONER,
  ],
  ['a visit under way', 'completed', visitAt('10'), PRACTITIONER],
  ['a visit under way, with the scribe', 'scribe', visitAt('10'), WITH_SCRIBE],
  [
    'a visit that has ended, with the scribe',
    'completed',
    visitAt('09'),
    WITH_SCRIBE,
  ],
  [
    'a completed visit',
    'note',
    visitAt('09', { status: 'completed' }),
    PRACTITIONER,
  ],
  [
    'a completed visit, at the front desk',
    'invoice',
    visitAt('09', { status: 'completed' }),
    FRONT_DESK,
  ],
  [
    'a cancelled visit',
    undefined,
    visitAt('14', { status: 'cancelled' }),
    PRACTITIONER,
  ],
  ['a colleague’s visit', undefined, visitAt('14'), COLLEAGUE],
])('the next step of %s is %s', (what, step, visit, member) => {
  expect(nextStepOf(visit, { member, now, time })).toBe(step);
});
