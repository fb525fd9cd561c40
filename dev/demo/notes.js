import { bodyOf } from '../testing/caller.js';
import { signNote } from '../testing/notes.js';
import { create } from '../testing/records.js';
import {
  COUNSELLING_COURSE,
  MASSAGE_COURSE,
  PHYSIO_COURSES,
} from './noteTexts.js';

const ADDENDUM =
  'The client phoned after the visit to check the plan. Went over it again; no new concerns.';
const HOUR_MS = 3_600_000;

function courseOf(visit, { services, clients }) {
  if (visit.serviceId === services.counselling.id) {
    return { templateName: 'Counselling session', course: COUNSELLING_COURSE };
  }
  if (visit.serviceId === services.massage.id) {
    return { templateName: 'SOAP note', course: MASSAGE_COURSE };
  }
  const { firstName } = clients.find(client => client.id === visit.clientId);
  return { templateName: 'SOAP note', course: PHYSIO_COURSES[firstName] };
}

/** A signed note for each completed visit, but for each member's latest, which is half written. */
export default async function seedNotes(demo) {
  const { items: templates } = await bodyOf(
    demo.platform.get('/note-templates'),
  );
  const completed = demo.visits.filter(visit => visit.status === 'completed');

  for (const visit of completed) {
    const author = Object.values(demo.members).find(
      ({ id }) => id === visit.memberId,
    );
    const history = completed.filter(
      ({ clientId }) => clientId === visit.clientId,
    );
    const { templateName, course } = courseOf(visit, demo);
    const template = templates.find(({ name }) => name === templateName);
    const texts =
      course[
        Math.floor((history.indexOf(visit) / history.length) * course.length)
      ];

    if (
      visit === completed.findLast(({ memberId }) => memberId === author.id)
    ) {
      await demo.at(visit.end, () =>
        writeNote(author, visit, template, texts.slice(0, 2)),
      );
      continue;
    }
    const note = await demo.at(visit.end, async () =>
      bodyOf(signNote(author, await writeNote(author, visit, template, texts))),
    );
    if (visit === history[0] && history.length > 1) {
      await demo.at(Date.parse(visit.end) + HOUR_MS, () =>
        create(author, `/notes/${note.id}/addenda`, { body: ADDENDUM }),
      );
    }
  }
}

function writeNote(author, visit, template, texts) {
  return create(author, '/notes', {
    clientId: visit.clientId,
    appointmentId: visit.id,
    templateId: template.id,
    body: template.sections.map(({ title }, index) => ({
      title,
      html: texts[index] ?? '',
    })),
  });
}
