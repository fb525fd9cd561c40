import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dialLinkOf } from './dialLink.js';

const LINKS = [
  ['(416) 555-0142', 'tel:4165550142'],
  ['+1 647 555 0199', 'tel:+16475550199'],
  ['Luc Côté (brother) 905.555.0142', 'tel:9055550142'],
  ['Sister, unit 12, 416–555–0142 ext. 33', 'tel:4165550142'],
  ['416-555-0142 / 647-555-0199', 'tel:4165550142'],
  ['416-555-0142/647-555-0199', 'tel:4165550142'],
  ['\u202a+1\u00a0(416)\u00a0555\u20110142\u202c', 'tel:+14165550142'],
  ['416/555-0142', 'tel:4165550142'],
  ['416—555—0142', 'tel:4165550142'],
  ['４１６５５５０１４２', 'tel:4165550142'],
  ['+ 33 6 12 34 56 78', 'tel:+33612345678'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['416-555-0142 (2nd floor)', 'tel:4165550142'],
  ['416 555 0142 647 555 0199', null],
  ['Her mother', null],
  [null, null],
];

for (const [text, link] of LINKS) {
  test(`reads "${text}" as ${link ?? 'no number'}`, () => {
    assert.equal(dialLinkOf(text), link);
  });
}
