import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';
import { mimeOf } from './media.js';

const bytesOf = text => Buffer.from(text, 'latin1');

const KNOWN = [
  ['a JPEG', '\xFF\xD8\xFF\xE1..Exif', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1A\n', 'image/png'],
  ['a PDF', '%PDF-1.7\n', 'application/pdf'],
  ['a PDF after a blank line', '\r\n%PDF-1.4\n', 'application/pdf'],
  ['ADTS audio', '\xFF\xF1\x50\x40', 'audio/aac'],
];

const UNKNOWN = [
  ['a HEIC photo', '\0\0\0\x18ftypheic'],
  ['an MP3', '\xFF\xFB\x90\x00'],
  ['a web page that quotes a PDF header', '<html>%PDF-1.7'],
  ['an empty file', ''],
];

for (const [name, start, mime] of KNOWN) {
  test(`knows ${name} by its first bytes`, () => {
    assert.equal(mimeOf(bytesOf(start)), mime);
  });
}

for (const [name, start] of UNKNOWN) {
  test(`gives no type to ${name}`, () => {
    assert.equal(mimeOf(bytesOf(start)), undefined);
  });
}
