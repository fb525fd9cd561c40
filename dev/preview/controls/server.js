import { DEMO_LOGINS } from '../../demo/people.js';

const SIGN_ON_PEOPLE = {
  physio: { email: DEMO_LOGINS.physio.email, isVerified: true },
  unverified: { email: DEMO_LOGINS.physio.email, isVerified: false },
  stranger: { email: 'stranger@example.com', isVerified: true },
  closed: null,
};

export default ({ device, apiUrl }) => ({
  title: 'Mail and single sign-on',
  controls: [
    { label: 'Mailbox', href: `${apiUrl}/dev/mail` },
    {
      label: 'Single sign-on',
      options: Object.keys(SIGN_ON_PEOPLE),
      choose: option => device.browser.actAs(SIGN_ON_PEOPLE[option]),
    },
  ],
});
