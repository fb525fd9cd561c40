const NUMBER = /(\+ ?)?\(?\d[\d ().-]*\d/g;
const MIN_DIGITS = 7;
const MAX_DIGITS = 15;

const DASHES = /[\u2010-\u2015\u2212]/g;
const REMARKS = /\(\d*[a-z][^)]*\)/gi;
const SLASH_AFTER_AREA_CODE = /\b(\d{3})\/(?=\d)/g;
// In "+44 (0)20 7946 0958", the zero is for those who leave out the +44.
const ZERO_AFTER_COUNTRY_CODE = /(\+\d{1,3}) ?\(0\)/g;

function withPlainPunctuation(text) {
  // A number copied from a phone's contacts has no-break spaces, which NFKC undoes.
  return text
    .normalize('NFKC')
    .replace(DASHES, '-')
    .replace(REMARKS, ',')
    .replace(SLASH_AFTER_AREA_CODE, '$1-')
    .replace(ZERO_AFTER_COUNTRY_CODE, '$1');
}

/** A `tel:` link for the first phone number in free text, or null if it has none. */
export function dialLinkOf(text) {
  const number = (withPlainPunctuation(text ?? '').match(NUMBER) ?? [])
    .map(written => written.replace(/[^\d+]/g, ''))
    .find(dialled => {
      const { length } = dialled.replace('+', '');
      return length >= MIN_DIGITS && length <= MAX_DIGITS;
    });
  return number ? `tel:${number}` : null;
}
