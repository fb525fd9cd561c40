import createBidi from 'bidi-js';
import { fontFor } from './fonts.js';

// These choose a form of the letter before them, as in some Japanese names.
const SHAPE_HINTS = /\p{Variation_Selector}/gu;

const bidi = createBidi();
const segmenter = new Intl.Segmenter();

export function lettersOf(text) {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

function codesOf(letter) {
  const hexOf = part =>
    part.codePointAt(0).toString(16).toUpperCase().padStart(4, '0');
  return [...letter].map(part => `[U+${hexOf(part)}]`).join('');
}

/** A letter that no font has is written as its Unicode number, never left out. */
export function toDrawable(text) {
  const plain = text.normalize().replace(SHAPE_HINTS, '').replace(/\s+/g, ' ');
  return lettersOf(plain)
    .map(letter => (fontFor(letter) ? letter : codesOf(letter)))
    .join('');
}

/**
 * Cuts a line into runs of one font and direction, ordered from left to right.
 * pdfkit shapes each run, but neither changes font nor orders runs by itself.
 */
export function runsOf(line, isBold) {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs = [];
  for (const { segment, index } of segmenter.segment(line)) {
    const font = fontFor(segment, isBold);
    const level = embedding.levels[index];
    const isRightToLeft = level % 2 === 1;
    const text =
      (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    const last = runs.at(-1);
    // What goes against its font's direction, as Arabic digits do, is placed singly.
    if (
      last?.font === font &&
      last.level === level &&
      font.isRightToLeft === isRightToLeft
    ) {
      last.text += text;
    } else {
      runs.push({ text, font, level, index });
    }
  }
  const order = bidi.getReorderedIndices(line, embedding);
  return runs.sort((a, b) => order.indexOf(a.index) - order.indexOf(b.index));
}
