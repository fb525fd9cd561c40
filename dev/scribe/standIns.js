import { readFile } from 'node:fs/promises';
import { SAMPLE_RATE_HZ, toWav } from '../../server/src/scribe/audio/pcm.js';
import { sampleAudio } from './sampleAudio.js';

const PASSAGE_MS = 20_000;

const TRANSCRIPT = [
  'How has the knee been? The left one still aches on the stairs, maybe a four out of ten. It has been about three weeks now, but I am sleeping through the night again.',
  'Let me have a look. There is a little swelling on the inner side. Bend it for me. That is 120 degrees of flexion, which is better than last time.',
  'This looks like a mild ligament sprain, and it is healing as I would expect.',
  'Keep up the step-downs, three sets of ten each day, and come back in two weeks.',
];

/** One list for each passage. The last has a wrong number, to show a flag. */
const STATEMENTS = [
  [
    'Left knee aches on stairs, 4 out of 10, for about 3 weeks.',
    'Sleeping through the night again.',
  ],
  ['A little swelling on the inner side.', 'Flexion is 120 degrees.'],
  ['Mild ligament sprain, healing as expected.'],
  ['Step-downs, 3 sets of 15 each day.', 'Come back in 2 weeks.'],
];

const NOTICE =
  'Sample draft: no drafting server is set, so this text does not come from the recording.';

export function createSampleTranscriber() {
  return {
    async transcribe(path, { fromMs = 0, onPassage }) {
      const isSilent = (await readFile(path)).equals(
        sampleAudio({ silent: true }),
      );
      const passages = (isSilent ? [] : TRANSCRIPT).map((text, index) => ({
        startMs: index * PASSAGE_MS,
        endMs: (index + 1) * PASSAGE_MS,
        text,
      }));
      for (const passage of passages.filter(({ endMs }) => endMs > fromMs)) {
        await onPassage(passage);
      }
      return { durationMs: TRANSCRIPT.length * PASSAGE_MS, gaps: [] };
    },

    /** A soft tone of two seconds. */
    async clip() {
      const tone = Int16Array.from(
        { length: 2 * SAMPLE_RATE_HZ },
        (_, at) => 2000 * Math.sin(at / 6),
      );
      return toWav(Buffer.from(tone.buffer));
    },
  };
}

export function createSampleDrafter() {
  return {
    async draft({ sections }) {
      const statements = STATEMENTS.flatMap((texts, index) => {
        const section = (sections[index] ?? sections.at(-1)).title;
        return texts.map(text => ({ section, text, citations: [index + 1] }));
      });
      return [
        { section: sections[0].title, text: NOTICE, citations: [] },
        ...statements,
      ];
    },
  };
}
