const wordSet = text => new Set(text.split(/\s+/));

const PADDING = wordSet('a an the patient client s he she they his her their');

const COMMON = wordSet(`
  about after all also and any are been before but can could did does for from had
  has have him how into its not now off our out over she should some than that
  them then there these this very was well were what when which who will with would
  yes you your denies reported reports said says stated states`);

/** Long enough to tell words apart, short enough to match "swells" to "swelling". */
const STEM_LETTERS = 4;

const NEVER_A_SIDE = [
  /\bright (?:now|away)\b/g,
  /\b(?:i|you|he|she|we|they) left\b/g,
];

/** "Right" is mostly filler in speech, and filler must not vouch for a right knee. */
const SPOKEN_FILLER = [
  /\b(?:all|that['’]?s|that is|you['’]re|you are|sounds?|feels?|quite) right\b/g,
  /(?<!\b(?:the|my|your) )\bright (?:here|there|after|before|back|when|around|about|over|in|on|at)\b/g,
  /(?:^|[,.?!])\s*right\s*(?=[,.?!]|$)/g,
];

const wordsIn = text => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** The same for two statements that differ only in case, punctuation or padding. */
export const gistOf = text =>
  wordsIn(text)
    .filter(word => !PADDING.has(word))
    .join(' ');

/** The stems of the words that carry a text's meaning. */
export function stemsIn(text) {
  const stems = wordsIn(text)
    .filter(
      word =>
        /^\p{L}{3}/u.test(word) && !PADDING.has(word) && !COMMON.has(word),
    )
    .map(word => word.replace(/s$/, '').slice(0, STEM_LETTERS));
  return [...new Set(stems)];
}

function sidesIn(text, idioms) {
  const literal = idioms.reduce(
    (rest, idiom) => rest.replace(idiom, ' '),
    text.toLowerCase(),
  );
  return [...new Set(literal.match(/\b(?:left|right)\b/g))];
}

export const sidesWrittenIn = text => sidesIn(text, NEVER_A_SIDE);

export const sidesSpokenIn = text =>
  sidesIn(text, [...NEVER_A_SIDE, ...SPOKEN_FILLER]);
