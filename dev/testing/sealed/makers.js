import { randomUUID } from 'node:crypto';
import { digestOf } from '../../../server/src/auth/tokens.js';
import { issueLink } from '../../../server/src/members/inviteLinks.js';
import { PASSWORD } from '../../secrets.js';
import { lineOf, paymentOf } from '../billing.js';
import { bodyOf } from '../caller.js';
import { photoFile, uploadFile } from '../media.js';
import { soapBody } from '../notes.js';
import { create } from '../records.js';
import { uploadAudio } from '../scribe.js';
import { CHART_TEXTS, MARKED_CLIENT, MARKER } from './markers.js';

// Each maker takes a scene, and gives the text that stands for its `{name}`.

async function add(caller, path, record) {
  return (await create(caller, path, record)).id;
}

async function addNote({ practitioner, get }) {
  return add(practitioner, '/notes', {
    clientId: await get('client'),
    appointmentId: await get('visit'),
    templateId: await get('template'),
    body: soapBody(CHART_TEXTS.note),
  });
}

async function addInvoice({ practitioner, get }) {
  return add(practitioner, '/invoices', {
    clientId: await get('client'),
    dueDate: '2027-02-05',
    lines: [lineOf('100.00', { desc: MARKER })],
  });
}

/** What belongs to one practitioner, or to their client. */
export const CLIENT_RECORDS = {
  client: ({ practitioner }) => add(practitioner, '/clients', MARKED_CLIENT),

  visit: async ({ clinic, practitioner, get }) =>
    add(practitioner, '/appointments', {
      clientId: await get('client'),
      memberId: practitioner.id,
      serviceId: clinic.service.id,
      locationId: clinic.online.id,
      start: clinic.takeFreeStart(),
      noteToClient: MARKER,
      acceptClashes: true,
    }),

  form: async ({ clinic, get }) =>
    add(clinic.platform, '/intake-forms', {
      clientId: await get('client'),
      title: MARKER,
      answers: [{ question: 'Why?', answer: CHART_TEXTS.intakeAnswer }],
    }),

  task: async ({ practitioner, get }) =>
    add(practitioner, '/tasks', {
      title: MARKER,
      dueAt: '2027-01-08',
      linkType: 'client',
      linkId: await get('client'),
    }),

  draftNote: addNote,

  async signedNote(scene) {
    const { practitioner } = scene;
    const id = await addNote(scene);
    await bodyOf(practitioner.post(`/notes/${id}/sign`, { version: 1 }));
    await add(practitioner, `/notes/${id}/addenda`, {
      body: CHART_TEXTS.addendum,
    });
    return id;
  },

  audio: ({ practitioner }) => uploadAudio(practitioner),

  recording: async ({ practitioner, get }) =>
    add(practitioner, '/scribe-jobs', {
      clientId: await get('client'),
      kind: 'session',
      audioKeys: [await uploadAudio(practitioner)],
      durationSec: 1,
      consentAt: '2027-01-06T14:00:00.000Z',
    }),

  async aiDraft({ api, practitioner, get }) {
    const job = await bodyOf(
      practitioner.get(`/scribe-jobs/${await get('recording')}`),
    );
    await api.runJobs();
    return job.noteId;
  },

  async passage({ practitioner, get }) {
    const path = `/notes/${await get('aiDraft')}/evidence`;
    return (await bodyOf(practitioner.get(path))).passages[0].id;
  },

  draftInvoice: addInvoice,

  async partPaidInvoice(scene) {
    const id = await addInvoice(scene);
    const payment = paymentOf('50.00', { reference: MARKER });
    return add(scene.practitioner, `/invoices/${id}/payments`, payment);
  },

  async payment({ practitioner, get }) {
    const path = `/invoices/${await get('partPaidInvoice')}`;
    return (await bodyOf(practitioner.get(path))).payments[0].id;
  },

  upload: ({ practitioner }) => uploadFile(practitioner, photoFile()),

  async attachment({ clinic, get }) {
    const key = await uploadFile(clinic.platform, photoFile());
    await add(clinic.platform, `/clients/${await get('client')}/messages`, {
      body: MARKER,
      attachments: [{ key, name: `${MARKER}.png` }],
    });
    return key;
  },

  room: async ({ practitioner, get }) =>
    add(practitioner, '/video-rooms', { appointmentId: await get('visit') }),
};

/** What the whole practice shares. */
export const PRACTICE_RECORDS = {
  practitioner: ({ practitioner }) => practitioner.id,

  newcomer: ({ clinic }) =>
    add(clinic.platform, '/members', {
      email: `${randomUUID()}@example.com`,
      name: 'Noor Haddad',
      password: PASSWORD,
      role: 'practitioner',
    }),

  invite: ({ clinic }) =>
    add(clinic.owner, '/members', {
      email: `${randomUUID()}@example.com`,
      role: 'practitioner',
    }),

  service: ({ clinic }) =>
    add(clinic.owner, '/services', {
      name: 'Massage',
      durationMin: 30,
      price: '80',
    }),
  location: ({ clinic }) => add(clinic.owner, '/locations', { name: 'Annex' }),
  holiday: ({ clinic }) =>
    add(clinic.owner, '/holidays', { date: '2027-01-01', label: 'New Year' }),
  taxRate: ({ clinic }) =>
    add(clinic.owner, '/tax-rates', { name: 'HST', percent: '13' }),

  async template({ clinic }) {
    return (await bodyOf(clinic.owner.get('/note-templates'))).items[0].id;
  },

  async hours({ practitioner }) {
    const span = { weekdays: [0], start: '09:00', end: '12:00' };
    const { hours } = await create(practitioner, '/availability/hours', span);
    return hours.find(({ memberId }) => memberId === practitioner.id).id;
  },

  async exception({ practitioner }) {
    const dayOff = { id: randomUUID(), date: '2027-01-04', available: false };
    await create(practitioner, '/availability/exceptions', dayOff);
    return dayOff.id;
  },

  clientUpload: ({ clinic }) => uploadFile(clinic.platform, photoFile()),
};

/** Values that name no record. */
export const OTHER_VALUES = {
  practice: ({ clinic }) => clinic.id,
  newId: () => randomUUID(),
  newEmail: () => `${randomUUID()}@example.com`,
  ownerEmail: ({ clinic }) => clinic.owner.email,
  freeStart: ({ clinic }) => clinic.takeFreeStart(),
  styleFile: () => 'page.css',
  scriptFile: () => 'enterRoom.js',
  iconFile: () => 'icon.svg',
  fontFile: () => 'Manrope-Bold.ttf',

  async refreshToken({ anyone, clinic }) {
    const { email, password } = clinic.owner;
    const tokens = await bodyOf(
      anyone.post('/auth/login', { email, password }),
    );
    return tokens.refreshToken;
  },

  async signOnCode({ anyone, clinic, get }) {
    const challenge = digestOf(await get('newId'));
    const { url } = await bodyOf(anyone.post('/auth/sso/start', { challenge }));
    const person = { email: clinic.owner.email, isVerified: true };
    const { returnUrl } = await bodyOf(
      anyone.post('/dev/sign-on', { url, person }),
    );
    return new URL(returnUrl).searchParams.get('code');
  },

  async inviteKey({ api, get }) {
    return (await issueLink(api.database.db, await get('invite'))).key;
  },

  async roomKey({ practitioner, get }) {
    const path = `/video-rooms/${await get('room')}`;
    return (await bodyOf(practitioner.get(path))).providerRoomId;
  },
};
