import { PASSWORD } from '../../../secrets.js';
import { CHART_TEXTS, MARKER } from '../markers.js';
import { BOOKING, CHUNK, CHUNK_QUERY, FREE_TIMES_QUERY } from './bodies.js';

const ROOT = '/platform/practices/{practice}';

const FORM = {
  id: '{newId}',
  clientId: '{client}',
  title: MARKER,
  answers: [{ question: 'Why?', answer: CHART_TEXTS.intakeAnswer }],
};

// prettier-ignore
export default [
  ['POST /platform/practices',                                'anyPlatform', { name: 'Elm Clinic', timezone: 'Europe/Lisbon', currency: 'EUR' }],
  [`POST ${ROOT}/members`,                                    'anyPlatform', { email: '{newEmail}', name: 'Noor Haddad', password: PASSWORD, role: 'practitioner' }],
  [`PATCH ${ROOT}/members/{newcomer}`,                        'ourPlatform', { scribeEnabled: true }],

  [`GET ${ROOT}/note-templates`,                              'anyPlatform'],
  [`POST ${ROOT}/note-templates`,                             'anyPlatform', { name: 'Brief', sections: [{ title: 'Summary' }] }],
  [`PATCH ${ROOT}/note-templates/{template}`,                 'ourPlatform', { name: 'Visit note' }],

  [`GET ${ROOT}/appointments/free-times?${FREE_TIMES_QUERY}`, 'ourPlatform'],
  [`POST ${ROOT}/appointments`,                               'ourPlatform', BOOKING],
  [`POST ${ROOT}/appointments/{visit}/reschedule`,            'ourPlatform', { start: '{freeStart}' }],
  [`POST ${ROOT}/appointments/{visit}/cancel`,                'ourPlatform', { cancelReason: MARKER }],
  [`POST ${ROOT}/appointments/{visit}/video-room`,            'ourPlatform'],

  [`POST ${ROOT}/intake-forms`,                               'ourPlatform', FORM],

  [`GET ${ROOT}/clients/{client}/messages`,                   'ourPlatform'],
  [`POST ${ROOT}/clients/{client}/messages`,                  'ourPlatform', { id: '{newId}', body: MARKER, attachments: [{ key: '{clientUpload}', name: MARKER }] }],
  [`POST ${ROOT}/clients/{client}/messages/read`,             'ourPlatform', { position: 1 }],
  [`POST ${ROOT}/media?${CHUNK_QUERY}`,                       'anyPlatform', CHUNK],
  [`GET ${ROOT}/clients/{client}/media/{attachment}`,         'ourPlatform'],
];
