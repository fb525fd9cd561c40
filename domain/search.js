// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʼʻ]/g;
const HYPHENS = /[-\u2010-\u2015]/g;
// Phones wrap a number copied from the contacts in direction marks.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_PART = /^[\d+()./]+$/;
// A leading 1 or 0 is dialled, but not always stored. Four digits may be a number's end.
const DIALLING_PREFIX = /^(\+1|1(?=[ (.])|[01](?=\d{4}))/;
/** As many last digits as a number shares with itself without its country code. */
const NATIONAL_DIGITS = 9;

function fold(text) {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(INVISIBLE_MARKS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter]);
}

function digitsOf(text) {
  return text.replace(/\D/g, '');
}

function phoneTermOf(typed) {
  const number = typed.replace(DIALLING_PREFIX, '');
  const digits = digitsOf(number);
  return number.startsWith('+') ? digits.slice(-NATIONAL_DIGITS) : digits;
}

/** The name without case, accents or punctuation: what lists are sorted by. */
export function sortNameOf({ firstName, lastName }) {
  return fold(`${lastName} ${firstName}`)
    .replace(HYPHENS, ' ')
    .replace(/\s+/g, ' ');
}

/** The text that a search's terms are looked for in. */
export function searchTextOf({ firstName, lastName, email, phone }) {
  return [firstName, lastName, email ?? '']
    .map(part => fold(part).replace(HYPHENS, '').replace(/\s/g, ''))
    .concat(digitsOf(phone ?? ''))
    .join(' ');
}

/** The words of a query, with the pieces of a phone number joined as one. */
export function searchTerms(query) {
  const parts = fold(query)
    .replace(HYPHENS, ' ')
    .split(/[\s,]+/);
  const words = parts
    .filter(part => !PHONE_PART.test(part))
    .map(word => word.replace(/\.$/, ''));
  const phone = parts.filter(part => PHONE_PART.test(part)).join(' ');
  return [...words, phoneTermOf(phone)].filter(Boolean);
}

export function matchesTerms(searchText, terms) {
  return terms.every(term => searchText.includes(term));
}
