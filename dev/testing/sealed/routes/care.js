import { lineOf, paymentOf } from '../../billing.js';
import { soapBody } from '../../notes.js';
import { CHART_TEXTS, MARKED_CLIENT, MARKER } from '../markers.js';
import { BOOKING, CHUNK, CHUNK_QUERY, FREE_TIMES_QUERY } from './bodies.js';

const id = '{newId}';
const version = 1;

const NAMESAKE_QUERY = `firstName=${MARKER}&lastName=${MARKER}&dob=${MARKED_CLIENT.dob}`;
const FOR_VISIT = { id, clientId: '{client}', appointmentId: '{visit}' };
const NOTE_BODY = soapBody(CHART_TEXTS.note, 'Rest.');

const RECORDING = {
  ...FOR_VISIT,
  templateId: '{template}',
  kind: 'session',
  audioKeys: ['{audio}'],
  durationSec: 1,
  consentAt: '2027-01-06T14:00:00.000Z',
};

const INVOICE = {
  memberId: '{practitioner}',
  dueDate: '2027-02-05',
  lines: [
    lineOf('100.00', {
      desc: MARKER,
      serviceId: '{service}',
      taxRateId: '{taxRate}',
    }),
  ],
};

// prettier-ignore
export default [
  ['GET /home',                                                   'anyMember'],
  ['GET /activity',                                               'anyMember'],
  ['GET /sync/stamps?from=2027-01-01&to=2027-03-31',              'anyMember'],
  ['GET /sync/clients?from=a&to=z',                               'anyMember'],

  ['GET /tasks',                                                  'anyMember'],
  ['POST /tasks',                                                 'clientTeam', { id, title: MARKER, dueAt: '2027-01-08', linkType: 'client', linkId: '{client}' }],
  ['POST /tasks',                                                 'clientTeam', { id, title: MARKER, dueAt: '2027-01-08', linkType: 'appointment', linkId: '{visit}' }],
  ['GET /tasks/{task}',                                           'assignee'],
  ['PATCH /tasks/{task}',                                         'assignee', { version, done: true }],

  ['GET /clients',                                                'anyMember'],
  [`GET /clients?q=${MARKER}`,                                    'anyMember'],
  [`GET /clients/namesakes?${NAMESAKE_QUERY}`,                    'anyMember'],
  ['POST /clients',                                               'anyMember', { id, ...MARKED_CLIENT }],
  ['POST /clients',                                               'ourManagers', { id, ...MARKED_CLIENT, primaryPractitionerId: '{newcomer}' }],
  ['GET /clients/{client}',                                       'clientTeam'],
  ['PATCH /clients/{client}',                                     'clientTeam', { version, address: MARKER }],
  ['PATCH /clients/{client}',                                     'clientAssigners', { version, primaryPractitionerId: '{newcomer}' }],
  ['DELETE /clients/{client}',                                    'clientTeam'],

  ['GET /clients/{client}/intake-forms',                          'clientTeam'],
  ['GET /intake-forms/{form}',                                    'clientClinicians'],
  ['POST /intake-forms/{form}/review',                            'clientClinicians'],

  ['GET /note-templates',                                         'anyClinician'],
  ['GET /notes',                                                  'anyClinician'],
  ['GET /notes?unsigned=true',                                    'anyClinician'],
  ['GET /notes?clientId={client}',                                'anyClinician'],
  ['GET /notes?appointmentId={visit}',                            'anyClinician'],
  ['POST /notes',                                                 'clientClinicians', { ...FOR_VISIT, templateId: '{template}', body: NOTE_BODY }],
  ['POST /notes',                                                 'clientClinicians', { id, clientId: '{client}', templateId: '{template}' }],
  ['GET /notes/{signedNote}',                                     'clientClinicians'],
  ['PATCH /notes/{draftNote}',                                    'author', { version, body: NOTE_BODY }],
  ['DELETE /notes/{draftNote}?version=1',                         'authorOrNothing'],
  ['POST /notes/{draftNote}/sign',                                'author', { version }],
  ['POST /notes/{signedNote}/addenda',                            'clientClinicians', { id, body: CHART_TEXTS.addendum }],

  ['GET /notes/{aiDraft}/evidence',                               'recorder'],
  ['GET /scribe-passages/{passage}/audio',                        'recorder'],
  ['GET /scribe-jobs',                                            'anyClinician'],
  ['GET /scribe-jobs?appointmentId={visit}',                      'anyClinician'],
  ['GET /scribe-jobs?noteId={aiDraft}',                           'anyClinician'],
  ['POST /scribe-jobs',                                           'scribeUser', RECORDING],
  ['POST /scribe-jobs/discarded-audio',                           'anyClinician', { audioKeys: ['{audio}'] }],
  ['GET /scribe-jobs/{recording}',                                'recorder'],
  ['POST /scribe-jobs/{recording}/retry',                         'recorder'],
  ['DELETE /scribe-jobs/{recording}',                             'anyClinician'],

  ['GET /appointments',                                           'anyMember'],
  ['GET /appointments?memberId={practitioner}',                   'anyMember'],
  ['GET /appointments?locationId={location}',                     'anyMember'],
  [`GET /appointments/free-times?${FREE_TIMES_QUERY}`,            'selfOrSchedulers'],
  ['GET /clients/{client}/appointments?when=upcoming',            'clientTeam'],
  ['POST /appointments',                                          'clientTeam', BOOKING],
  ['GET /appointments/{visit}',                                   'clientTeam'],
  ['PATCH /appointments/{visit}',                                 'clientTeam', { version, memberId: '{practitioner}', serviceId: '{service}', locationId: '{location}', noteToClient: MARKER }],
  ['POST /appointments/{visit}/status',                           'clientTeam', { version, status: 'cancelled', cancelReason: MARKER }],
  ['POST /appointments/{visit}/notify',                           'clientTeam', {}],

  ['GET /invoices',                                               'anyMember'],
  ['GET /invoices?clientId={client}',                             'anyMember'],
  ['GET /invoices?appointmentId={visit}',                         'anyMember'],
  ['GET /clients/{client}/balance',                               'clientTeam'],
  ['POST /invoices',                                              'clientTeam', { ...FOR_VISIT, ...INVOICE }],
  ['GET /invoices/{partPaidInvoice}',                             'clientTeam'],
  ['PATCH /invoices/{draftInvoice}',                              'clientTeam', { version, ...INVOICE }],
  ['GET /invoices/{draftInvoice}/pdf',                            'clientTeam'],
  ['POST /invoices/{draftInvoice}/send',                          'clientTeam', { id }],
  ['POST /invoices/{draftInvoice}/mark-sent',                     'clientTeam', { version }],
  ['POST /invoices/{draftInvoice}/void',                          'clientTeam', { version }],
  ['POST /invoices/{draftInvoice}/payments',                      'clientTeam', paymentOf('50.00', { id, reference: MARKER })],
  ['POST /invoices/{partPaidInvoice}/payments/{payment}/reverse', 'clientTeam', { reason: MARKER }],
  ['POST /invoices/{partPaidInvoice}/remind',                     'clientTeam', { id }],
  ['GET /invoices/{partPaidInvoice}/receipt',                     'clientTeam'],
  ['POST /invoices/{partPaidInvoice}/send-receipt',               'clientTeam', { id }],

  ['GET /threads',                                                'anyMember'],
  ['GET /threads?unread=true',                                    'anyMember'],
  ['GET /clients/{client}/messages',                              'clientTeam'],
  ['POST /clients/{client}/messages',                             'clientTeam', { id, body: MARKER }],
  ['POST /clients/{client}/messages',                             'uploader', { id, attachments: [{ key: '{upload}', name: MARKER }] }],
  ['POST /clients/{client}/messages/read',                        'clientTeam', { position: 1 }],
  [`POST /media?${CHUNK_QUERY}`,                                  'anyMember', CHUNK],
  ['GET /media/{attachment}',                                     'clientTeam'],
  ['GET /media/{attachment}/thumbnail',                           'clientTeam'],

  ['GET /video-rooms',                                            'anyClinician'],
  ['POST /video-rooms',                                           'clientClinicians', { id, clientId: '{client}' }],
  ['POST /video-rooms',                                           'clientClinicians', { id, appointmentId: '{visit}' }],
  ['GET /video-rooms/{room}',                                     'clientClinicians'],
  ['POST /video-rooms/{room}/token',                              'clientClinicians'],
  ['POST /video-rooms/{room}/send-link',                          'clientClinicians', { messageId: id }],
  ['POST /video-rooms/{room}/end',                                'clientClinicians'],
];
