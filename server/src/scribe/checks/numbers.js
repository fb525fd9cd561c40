const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES = new Map([
  ...UNITS.map((word, index) => [word, index + 1]),
  ...TEENS.map((word, index) => [word, index + 10]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
  ...Object.entries({ zero: 0, half: 0.5, once: 1, twice: 2 }),
]);

const anyOf = patterns => `(?:${patterns.join('|')})\\b`;
const UNIT = anyOf(UNITS);
const TWO_DIGITS = anyOf([`${anyOf(TENS)}(?: ${UNIT})?`, ...TEENS]);
const BELOW_100 = anyOf([TWO_DIGITS, UNIT, 'zero']);
const BELOW_1000 = anyOf([
  `(?:${BELOW_100} )?hundred(?:(?: and)? ${BELOW_100})?`,
  BELOW_100,
]);
const WHOLE = anyOf([
  `(?:${BELOW_1000} )?thousand(?:(?: and)? ${BELOW_1000})?`,
  BELOW_1000,
]);

/** As in a blood pressure of "one twenty over eighty". */
const IMPLIED_HUNDRED = new RegExp(`(?<!ty )\\b(one|two) (${TWO_DIGITS})`, 'g');
const SPOKEN_DECIMALS = new RegExp(
  `\\bpoint((?: ${anyOf([UNIT, 'zero'])})+)`,
  'g',
);
const SPOKEN_NUMBER = new RegExp(
  `\\b${anyOf([`${WHOLE}(?: and a half)?`, 'half', 'once', 'twice'])}`,
  'g',
);

function valueOf(phrase) {
  let thousands = 0;
  let rest = 0;
  for (const word of phrase.split(' ')) {
    if (word === 'thousand') {
      thousands = rest || 1;
      rest = 0;
    } else if (word === 'hundred') {
      rest = (rest || 1) * 100;
    } else {
      rest += VALUES.get(word) ?? 0;
    }
  }
  return thousands * 1000 + rest;
}

const digitsOf = words => words.trim().split(' ').map(valueOf).join('');

/** The values in a text, whether in digits or in English words. */
export function numbersIn(text) {
  const inDigits = text
    .toLowerCase()
    .replaceAll('-', ' ')
    .replace(/(?<=\d),(?=\d{3}(?!\d))/g, '')
    .replace(/\b(?:this|that|some) point\b/g, '')
    .replace(IMPLIED_HUNDRED, '$1 hundred $2')
    .replace(SPOKEN_DECIMALS, (phrase, words) => `point ${digitsOf(words)}`)
    .replace(SPOKEN_NUMBER, valueOf)
    .replace(/(?<=\d) point (?=\d)|\bpoint (?=\d)/g, '.');
  const numbers = inDigits.match(/\d+(?:\.\d+)?|(?<!\S)\.\d+/g) ?? [];
  return [...new Set(numbers.map(Number))];
}
