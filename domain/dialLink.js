const NUMBER = /\+?\(?\d[\d ().‐-–-]*\d/g;
const MIN_DIGITS = 7;
const MAX_DIGITS = 15;

/** A `tel:` link for the first phone number in free text, or null if it has none. */
export function dialLinkOf(text) {
  const number = (text?.match(NUMBER) ?? [])
    .map(written => written.replace(/[^\d+]/g, ''))
    .find(
      digits =>
        digits.length >= MIN_DIGITS &&
        digits.replace('+', '').length <= MAX_DIGITS,
    );
  return number ? `tel:${number}` : null;
}
