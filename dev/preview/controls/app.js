import { DEMO_LOGINS } from '../../demo/people.js';
import { PASSWORD } from '../../secrets.js';
import { setTextScale, textScale } from '../textSize.js';

const SIZES = { '390 × 844': [390, 844], '360 × 640': [360, 640] };

const EMAILS = Object.values(DEMO_LOGINS).map(({ email }) => email);

export default () => ({
  title: 'App',
  notes: [
    `Sign in as ${EMAILS.join(', ')}`,
    `The password is ${PASSWORD}`,
    'The counsellor also owns an empty practice.',
  ],
  controls: [
    {
      label: 'Screen',
      options: Object.keys(SIZES),
      choose(size) {
        [window.frameElement.width, window.frameElement.height] = SIZES[size];
      },
    },
    textScale === 1
      ? { label: 'Double the text', press: () => setTextScale(2) }
      : { label: 'Back to normal text', press: () => setTextScale(1) },
    { label: 'Restart the app', press: () => window.parent.location.reload() },
  ],
});
