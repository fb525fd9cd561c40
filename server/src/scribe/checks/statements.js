import { numbersIn } from './numbers.js';
import { gistOf, sidesSpokenIn, sidesWrittenIn, stemsIn } from './words.js';

/** Leaves room to paraphrase, but not to cite a passage about something else. */
const MIN_SHARE_OF_WORDS_CITED = 0.5;

/** What models write under a section in place of leaving it empty. */
const FILLER =
  /^(?:n|none|nothing|not)(?: (?:discussed|mentioned|applicable|provided|stated))?$/;

const missingFrom = (found, claimed) =>
  claimed.filter(item => !found.includes(item));

function isAbout(source, text) {
  const stems = stemsIn(text);
  const citedCount = stems.length - missingFrom(stemsIn(source), stems).length;
  return citedCount >= stems.length * MIN_SHARE_OF_WORDS_CITED;
}

function flagsFor(text, cited) {
  if (cited.length === 0) {
    return [
      {
        kind: 'unsupported',
        message: 'No part of the recording is cited for this.',
      },
    ];
  }
  const source = cited.map(passage => passage.text).join('\n');
  const flags = [
    ...missingFrom(numbersIn(source), numbersIn(text)).map(number => ({
      kind: 'number',
      message: `The number ${number} is not in the cited passages.`,
    })),
    ...missingFrom(sidesSpokenIn(source), sidesWrittenIn(text)).map(side => ({
      kind: 'side',
      message: `The ${side} side is not named in the cited passages.`,
    })),
  ];
  if (!isAbout(source, text)) {
    flags.push({
      kind: 'unsupported',
      message: 'The cited passages do not seem to say this.',
    });
  }
  return flags;
}

/**
 * Holds a model's statements against the transcript. Drops filler, repeats and
 * citations of passages that do not exist, and adds `flags` for the reviewer.
 */
export function checkStatements(statements, passages) {
  const byGist = new Map();
  for (const statement of statements) {
    const text = statement.text
      .toWellFormed()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    const gist = gistOf(text);
    const cited = passages.filter(({ number }) =>
      statement.citations.includes(number),
    );
    const flags = flagsFor(text, cited);
    const earlier = byGist.get(gist);
    const isBestSoFar = !earlier || flags.length < earlier.flags.length;
    if (gist && !FILLER.test(gist) && isBestSoFar) {
      const citations = cited.map(({ number }) => number);
      byGist.set(gist, { section: statement.section, text, citations, flags });
    }
  }
  return [...byGist.values()];
}
