/** Everyone signs in with PASSWORD from ../secrets.js. */
export const DEMO_LOGINS = {
  owner: {
    email: 'owner@chicory.example',
    name: 'Hannah Lindqvist',
    role: 'owner',
    scribeEnabled: true,
  },
  admin: {
    email: 'admin@chicory.example',
    name: 'Marcus Adeyemi',
    role: 'admin',
  },
  physio: {
    email: 'physio@chicory.example',
    name: 'Priya Raman',
    role: 'practitioner',
    scribeEnabled: true,
  },
  /** Also owns a second practice, which is empty. */
  counsellor: {
    email: 'counsellor@chicory.example',
    name: 'Daniel Beaulieu',
    role: 'practitioner',
  },
  frontdesk: {
    email: 'frontdesk@chicory.example',
    name: 'Joy Santos',
    role: 'frontdesk',
  },
};
