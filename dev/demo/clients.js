import { addClient } from '../testing/records.js';

// First name, last name, date of birth, phone, email name, primary practitioner.
const CLIENTS = [
  ['Maëlle', 'Côté', '1990-01-01', '(416) 555-0142', 'maelle', 'physio'],
  ['Mael', 'Cotter', '1984-06-17', '+1 647 555 0199', 'mcotter', 'physio'],
  [
    'Ana Lucía',
    'Reyes-Whitford',
    '1977-11-03',
    '905.555.0142',
    'ana',
    'counsellor',
  ],
  ['Łukasz', 'Nguyễn', '1995-04-22', '416-555-0118', 'lukasz', 'physio'],
  ['Siobhán', "O'Donnell", '1968-09-09', '416-555-0173', 'sod', 'owner'],
  ['Tariq', 'Haddad', '2001-02-14', '647-555-0126', 'tariq', 'counsellor'],
  ['Grace', 'Okonkwo', '1959-12-30', '416-555-0104', 'grace', 'physio'],
  ['Walter', 'Brandt', '1946-07-08', '416-555-0187', null, 'owner'],
  ['Mei', 'Tanaka', '1988-03-27', '437-555-0151', 'mei', 'admin'],
  [
    'Alexandria-Josephine',
    'Featherstonehaugh-Subramaniam',
    '1992-08-19',
    '647-555-0133',
    'alexandria.featherstonehaugh',
    'physio',
  ],
  ['Noah', 'Levesque', '2009-05-11', '416-555-0165', 'levesques', 'owner'],
  ['Chloé', 'Levesque', '1980-10-02', '416-555-0165', 'levesques', 'admin'],
  ['Devon', 'Clarke', '1998-01-25', '647-555-0109', 'devon', 'counsellor'],
  ['Farah', 'Siddiqui', '1973-04-06', '905-555-0177', 'farah', 'owner'],
  ['Isaac', 'Whitecloud', '1986-11-15', '416-555-0192', 'isaac', 'physio'],
  ['Rosa', 'Marchetti', '1965-02-28', '416-555-0138', 'rosa', 'counsellor'],
  ['Ben', 'Kowalski', '1993-07-21', '647-555-0184', 'benk', 'admin'],
];

const STREETS = ['Logan Ave', 'Broadview Ave', 'Dundas St E', 'Carlaw Ave'];
const CONTACTS = [
  'Sam (partner)',
  'Elena (sister)',
  'Omar (friend)',
  'Luc (father)',
  'Ruth (cousin)',
  'Nadia (sister)',
  'Peter (partner)',
];

export default async function seedClients({ members }) {
  const clients = [];
  for (const [index, row] of CLIENTS.entries()) {
    const [firstName, lastName, dob, phone, emailName, primary] = row;
    const client = await addClient(members.owner, {
      firstName,
      lastName,
      dob,
      phone,
      email: emailName && `${emailName}@example.com`,
      address: `${40 + index * 17} ${STREETS[index % STREETS.length]}, Toronto, ON`,
      emergencyContact: `${CONTACTS[index % CONTACTS.length]}, 416-555-01${20 + index}`,
      primaryPractitionerId: members[primary].id,
    });
    clients.push(client);
  }
  const clientNamed = name => clients.find(client => client.firstName === name);
  return { clients, clientNamed };
}
