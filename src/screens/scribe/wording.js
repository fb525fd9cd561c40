import formatDuration from '../../utils/formatDuration';

export const KIND_WORDING = {
  session: {
    title: 'Scribe',
    purpose:
      'Records the visit for up to 90 minutes, even with the phone locked.',
    consent: 'They agree to be recorded, and to a note drafted by AI.',
  },
  summary: {
    title: 'Spoken summary',
    purpose: 'Sum up the visit in your own words, in up to 5 minutes.',
    consent: 'They agree to a note drafted by AI from your summary.',
  },
};

export const describeGap = (fromSec, toSec) =>
  `from ${formatDuration(fromSec)} to ${formatDuration(toSec)}`;
