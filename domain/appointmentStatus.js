export const STATUSES = [
  'booked',
  'confirmed',
  'completed',
  'cancelled',
  'noshow',
];

/** A visit that is still expected to happen. Only these can be moved or edited. */
export const OPEN_STATUSES = ['booked', 'confirmed'];

/** Cancelled and no-show visits leave their time free for another. */
const SLOT_HOLDING_STATUSES = [...OPEN_STATUSES, 'completed'];

const NEXT_STATUSES = {
  booked: ['confirmed', 'completed', 'cancelled', 'noshow'],
  confirmed: ['completed', 'cancelled', 'noshow'],
  noshow: ['booked'],
  completed: [],
  cancelled: [],
};

const IN_WORDS = {
  booked: 'booked',
  confirmed: 'confirmed',
  completed: 'completed',
  cancelled: 'cancelled',
  noshow: 'marked as a no-show',
};

export function isOpen(visit) {
  return OPEN_STATUSES.includes(visit.status);
}

export function holdsSlot(visit) {
  return SLOT_HOLDING_STATUSES.includes(visit.status);
}

export function hasStarted(visit, now) {
  return new Date(visit.start) <= new Date(now);
}

/** Says why the visit cannot take this status, or gives null when it can. */
export function whyNotMove(visit, status, now) {
  if (visit.status === status) {
    return `This visit is already ${IN_WORDS[status]}.`;
  }
  if (!NEXT_STATUSES[visit.status].includes(status)) {
    return `A visit that is ${IN_WORDS[visit.status]} cannot be ${IN_WORDS[status]}.`;
  }
  if (status === 'completed' && !hasStarted(visit, now)) {
    return 'A visit can be completed only after its start time.';
  }
  return null;
}

export function canMove(visit, status, now) {
  return whyNotMove(visit, status, now) === null;
}
