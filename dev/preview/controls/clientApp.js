import { addDays } from '@chicory/domain/dates';
import { v4 as uuid } from 'uuid';
import asDemoOwner from '../asDemoOwner.js';

const inTwoDays = () => addDays(new Date().toISOString().slice(0, 10), 2);

/** The owner's first open visit after tomorrow, so that the owner is notified. */
async function findVisit(owner) {
  const { data: me } = await owner.get('/me');
  const { data } = await owner.get('/appointments', {
    params: {
      memberId: me.memberships[0].member.id,
      from: inTwoDays(),
      open: true,
    },
  });
  if (data.items.length === 0) {
    throw new Error('First book a visit with the owner, two days ahead.');
  }
  return data.items[0];
}

async function findFreeTime(platform, { memberId, serviceId, locationId }) {
  const { data } = await platform.get('/appointments/free-times', {
    params: { memberId, serviceId, locationId, from: inTwoDays() },
  });
  return data.starts[0];
}

async function book(platform, visit) {
  const { clientId, memberId, serviceId, locationId } = visit;
  await platform.post('/appointments', {
    id: uuid(),
    clientId,
    memberId,
    serviceId,
    locationId,
    start: await findFreeTime(platform, visit),
  });
}

async function reschedule(platform, visit) {
  await platform.post(`/appointments/${visit.id}/reschedule`, {
    start: await findFreeTime(platform, visit),
  });
}

function cancel(platform, visit) {
  return platform.post(`/appointments/${visit.id}/cancel`, {});
}

function submitForm(platform, { clientId }) {
  return platform.post('/intake-forms', {
    id: uuid(),
    clientId,
    title: 'Progress check',
    answers: [{ question: 'Pain this week, from 0 to 10', answer: 3 }],
  });
}

export default function clientAppControls({ apiUrl }) {
  const asClient = act => async () => {
    const { owner, platform } = await asDemoOwner(apiUrl);
    const visit = await findVisit(owner);
    await act(platform, visit);
    return `Done, as ${visit.clientName}, a client of ${visit.memberName}.`;
  };

  return {
    title: 'The client app',
    controls: [
      { label: 'Book a visit', press: asClient(book) },
      { label: 'Reschedule one', press: asClient(reschedule) },
      { label: 'Cancel one', press: asClient(cancel) },
      { label: 'Submit a form', press: asClient(submitForm) },
    ],
  };
}
