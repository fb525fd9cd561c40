const id = '{newId}';
const version = 1;

// prettier-ignore
export default [
  ['GET /me',                                      'anyUser'],
  ['PUT /push-token',                              'anyUser', { token: '{newId}' }],
  ['GET /notification-preferences',                'anyMember'],
  ['PATCH /notification-preferences',              'anyMember', { event: 'message', channel: 'sms', enabled: true }],
  ['PUT /notification-preferences/phone',          'anyMember', { phone: '647 555 0100' }],

  ['GET /members',                                 'anyMember'],
  ['POST /members',                                'anyManager', { id, email: '{newEmail}', role: 'frontdesk' }],
  ['POST /members',                                'anyOwner', { id, email: '{newEmail}', role: 'admin' }],
  ['GET /members/{practitioner}',                  'ourMembers'],
  ['GET /members/{practitioner}/open-work',        'ourManagers'],
  ['PATCH /members/{practitioner}',                'selfOrManagers', { version }],
  ['PATCH /members/{newcomer}',                    'ourManagers', { version, active: false }],
  ['PATCH /members/{newcomer}',                    'ourOwner', { version, role: 'frontdesk' }],
  ['GET /invites',                                 'anyManager'],
  ['POST /invites/{invite}/resend',                'ourManagers'],
  ['DELETE /invites/{invite}',                     'ourManagers'],

  ['GET /availability',                            'anyMember'],
  ['POST /availability/hours',                     'selfOrManagers', { id, memberId: '{practitioner}', locationId: '{location}', weekdays: [1], start: '09:00', end: '17:00' }],
  ['PATCH /availability/hours/{hours}',            'selfOrManagers', { version, locationId: '{location}', start: '10:00', end: '12:00' }],
  ['DELETE /availability/hours/{hours}',           'selfOrManagers'],
  ['POST /availability/exceptions',                'selfOrManagers', { id, memberId: '{practitioner}', date: '2027-01-05', available: false }],
  ['DELETE /availability/exceptions/{exception}',  'selfOrManagers'],

  ['GET /services',                                'anyMember'],
  ['POST /services',                               'ourManagers', { id, name: 'Massage', durationMin: 30, price: '80', taxRateId: '{taxRate}' }],
  ['GET /services/{service}',                      'ourMembers'],
  ['PATCH /services/{service}',                    'ourManagers', { version, taxRateId: '{taxRate}' }],
  ['DELETE /services/{service}',                   'ourManagers'],

  ['GET /locations',                               'anyMember'],
  ['POST /locations',                              'anyManager', { id, name: 'Annex' }],
  ['GET /locations/{location}',                    'ourMembers'],
  ['PATCH /locations/{location}',                  'ourManagers', { version, name: 'Upstairs' }],
  ['DELETE /locations/{location}',                 'ourManagers'],

  ['GET /holidays',                                'anyMember'],
  ['POST /holidays',                               'ourManagers', { id, label: 'New Year', date: '2027-01-01', locationId: '{location}' }],
  ['GET /holidays/{holiday}',                      'ourMembers'],
  ['PATCH /holidays/{holiday}',                    'ourManagers', { version, locationId: '{location}' }],
  ['DELETE /holidays/{holiday}',                   'ourManagers'],

  ['GET /tax-rates',                               'anyMember'],
  ['POST /tax-rates',                              'anyManager', { id, name: 'GST', percent: '5' }],
  ['GET /tax-rates/{taxRate}',                     'ourMembers'],
  ['PATCH /tax-rates/{taxRate}',                   'ourManagers', { version, percent: '14' }],
  ['DELETE /tax-rates/{taxRate}',                  'ourManagers'],
];
