import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dialLinkOf } from './dialLink.js';

const LINKS = [
  ['(416) 555-0142', 'tel:4165550142'],
  ['+1 647 555 0199', 'tel:+16475550199'],
  ['Luc Côté (brother) 905.555.0142', 'tel:9055550142'],
  ['Sister, unit 12, 416–555–0142 ext. 33', 'tel:4165550142'],
  ['416-555-0142 / 647-555-0199', 'tel:4165550142'],
  ['416 555 0142 647 555 0199', null],
  ['Her mother', null],
  [null, null],
];

for (const [text, link] of LINKS) {
  test(`reads "${text}" as ${link ?? 'no number'}`, () => {
    assert.equal(dialLinkOf(text), link);
  });
}
