/** A word that stands in all that is written about a client, and nowhere else. */
export const MARKER = 'Zebrafinch';

export const MARKED_CLIENT = {
  firstName: MARKER,
  lastName: MARKER,
  dob: '1961-04-23',
  email: `${MARKER}@example.com`,
  phone: '(416) 555-0177',
  address: `12 ${MARKER} Lane`,
  emergencyContact: `Aunt ${MARKER}`,
};

/** The texts that only those who chart may read. */
export const CHART_TEXTS = {
  note: `${MARKER} note`,
  addendum: `${MARKER} addendum`,
  transcript: `${MARKER} transcript`,
  intakeAnswer: `${MARKER} answer`,
};

const ANY_MARKER = /zebrafinch|1961-04-23|416\D*555\D*0177/i;

export const isMarked = value => ANY_MARKER.test(JSON.stringify(value));

/** A scribe that hears the marked transcript in any recording, and drafts it. */
export const markedScribe = {
  transcriber: {
    async transcribe(path, { onPassage }) {
      await onPassage({ startMs: 0, endMs: 900, text: CHART_TEXTS.transcript });
      return { durationMs: 900 };
    },
    clip: async () => Buffer.from(CHART_TEXTS.transcript),
  },
  drafter: {
    draft: async ({ sections, passages }) => [
      { section: sections[0].title, text: passages[0].text, citations: [1] },
    ],
  },
};
