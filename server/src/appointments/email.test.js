import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBookingDesk } from '../../../dev/testing/appointments.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();
const apiWithoutMail = await apiForTests({ adapters: { mailer: null } });
const SLOT = '2027-02-10 10:00';

function notify(desk, { id }, options = {}) {
  return desk.owner.post(`/appointments/${id}/notify`, options);
}

async function emailAbout(desk, visit, options) {
  await bodyOf(notify(desk, visit, options));
  await api.runJobs();
  const email = api.mailbox.sentTo(desk.client.email).at(-1);
  return { ...email, calendar: email.attachments[0].content.toString() };
}

test('tells the client when, with whom and where, with the note', async () => {
  const desk = await createBookingDesk(api);
  const { text } = await emailAbout(
    desk,
    await desk.book(SLOT, { noteToClient: 'Bring <shorts>' }),
  );
  assert.match(
    text,
    /Wednesday, February 10, 2027, 10:00–10:50\nWith Olivia Marsh\nQueen Street, 210 Queen St W, Toronto\n\nBring <shorts>/,
  );
});

test('attaches a calendar event at the visit’s instants', async () => {
  const desk = await createBookingDesk(api);
  const { calendar } = await emailAbout(desk, await desk.book(SLOT));
  assert.match(calendar, /DTSTART:20270210T150000Z\s+DTEND:20270210T155000Z/);
});

test('names the service nowhere', async () => {
  const desk = await createBookingDesk(api);
  const { subject, text, calendar } = await emailAbout(
    desk,
    await desk.book(SLOT),
  );
  assert.doesNotMatch(subject + text + calendar, /Physiotherapy/);
});

test('a reschedule’s event replaces the earlier one', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book(SLOT);
  await desk.change(visit, { start: desk.at('2027-02-11 10:00') });
  const { subject, calendar } = await emailAbout(desk, visit);
  assert.equal(subject, 'Your visit at Birchwood Clinic is rescheduled');
  assert.match(calendar, new RegExp(`UID:${visit.id}\\s+SEQUENCE:2`));
});

test('one email cancels every following visit of a series', async () => {
  const desk = await createBookingDesk(api);
  await desk.book(SLOT, { repeat: { everyWeeks: 1, count: 3 } });
  const [, second] = await desk.list();
  await desk.setStatus(second, 'cancelled', { andFollowing: true });
  const { subject, calendar } = await emailAbout(desk, second, {
    andFollowing: true,
  });
  assert.equal(subject, 'Your 2 visits at Birchwood Clinic are cancelled');
  assert.equal(calendar.match(/STATUS:CANCELLED/g).length, 2);
});

test('sends nothing unless asked', async () => {
  const desk = await createBookingDesk(api);
  await desk.book(SLOT);
  await api.runJobs();
  assert.deepEqual(api.mailbox.sentTo(desk.client.email), []);
});

test('refuses to email a client who has no address', async () => {
  const desk = await createBookingDesk(api);
  const { id: clientId } = await addClient(desk.owner);
  const { body } = await notify(desk, await desk.book(SLOT, { clientId }));
  assert.equal(body.code, 'no_email');
});

test('says so when email is not set up', async () => {
  const desk = await createBookingDesk(apiWithoutMail);
  const { body } = await notify(desk, await desk.book(SLOT));
  assert.equal(body.code, 'not_set_up');
});

test('gives the sender a task to check off when the address is refused', async () => {
  const desk = await createBookingDesk(api);
  const { id: clientId } = await addClient(desk.owner, {
    email: 'gone@bounce.example',
  });
  await notify(desk, await desk.book(SLOT, { clientId }));
  await api.runJobs();
  const { items } = await bodyOf(desk.owner.get('/tasks'));
  assert.deepEqual(
    items.map(({ title, auto }) => ({ title, auto })),
    [{ title: 'Visit email not delivered', auto: false }],
  );
});
