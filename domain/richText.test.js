import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cleanHtml, combineHtml, htmlOfText, plainTextOf } from './richText.js';

const SEEDED = { seed: 7, numRuns: 500 };

const anyMarkup = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(
        ...'<p> </p> <b> </b> <em> </em> <ul> </ul> <ol> <li> </li>'.split(' '),
        ...'<br> <script> </script> <!-- < > & &lt; &#0; &nbsp;'.split(' '),
        '<img src=x onerror="steal()">',
        ' ',
        'word',
      ),
    ),
    { size: 'medium' },
  )
  .map(pieces => pieces.join(''));

test('keeps paragraphs, bold, italic and both kinds of list', () => {
  const html =
    '<p><b>Left</b> knee, <i>mild</i></p><ul><li>Ice</li><li>Rest</li></ul><ol><li>Squat</li></ol>';
  assert.equal(cleanHtml(html), html);
});

test('drops other markup and keeps its words', () => {
  assert.equal(
    cleanHtml('<h1 onclick="x()">Plan</h1><a href="javascript:x()">Walk</a>'),
    '<p>Plan</p><p>Walk</p>',
  );
});

test('drops a script whole', () => {
  assert.equal(cleanHtml('<p>Ice</p><script>steal()</script>'), '<p>Ice</p>');
});

for (const text of ['a < b', 'BP<120', 'L<R on testing', 'a<b and c>d']) {
  test(`keeps "${text}" when it arrives unescaped`, () => {
    assert.equal(plainTextOf(cleanHtml(`<p>${text}</p>`)), text);
  });
}

test('keeps the cells of a pasted table apart', () => {
  assert.equal(plainTextOf('<table><tr><td>1</td><td>20</td></tr>'), '1\n20');
});

test('writes the numeric entities of the Android editor as letters', () => {
  assert.equal(
    cleanHtml('<html>\n<p>C&#244;t&#233; 90&#176; &#128578;</p>\n</html>'),
    '<p>Côté 90° 🙂</p>',
  );
});

test('keeps a blank line between paragraphs', () => {
  assert.equal(cleanHtml('<p>A</p>\n<br />\n<p>B</p>'), '<p>A</p><br><p>B</p>');
});

test('reads an emptied editor as no text', () => {
  assert.equal(cleanHtml('<html>\n<p></p>\n<br>\n</html>'), '');
});

test('removes characters that the database cannot store', () => {
  assert.equal(cleanHtml('<p>A\u0000B\ud83d</p>'), '<p>AB</p>');
});

test('keeps typed markup as text', () => {
  assert.equal(htmlOfText('<b>&\nNext'), '<p>&lt;b&gt;&amp;</p><p>Next</p>');
});

test('combines two texts without repeating the opening they share', () => {
  assert.equal(
    combineHtml('<p>A</p><p>B</p>', '<p>A</p><p>C</p>'),
    '<p>A</p><p>B</p><p>C</p>',
  );
});

test('keeps a finding that both texts give about different things', () => {
  const both = combineHtml(
    htmlOfText('Left knee\nNo swelling'),
    htmlOfText('Right knee\nNo swelling'),
  );
  assert.equal(
    plainTextOf(both),
    'Left knee\nNo swelling\nRight knee\nNo swelling',
  );
});

test('changes nothing when it cleans a second time', () => {
  const isStable = html => cleanHtml(cleanHtml(html)) === cleanHtml(html);
  fc.assert(fc.property(anyMarkup, isStable), SEEDED);
});

test('lets no other tag and no attribute through', () => {
  const isSafe = html =>
    !/[<>]/.test(cleanHtml(html).replace(/<\/?(p|br|ul|ol|li|b|i)>/g, ''));
  fc.assert(fc.property(anyMarkup, isSafe), SEEDED);
});

test('loses no typed word', () => {
  const wordsOf = text => text.split(/\s+/).filter(Boolean);
  fc.assert(
    fc.property(fc.string(), text =>
      assert.deepEqual(wordsOf(plainTextOf(htmlOfText(text))), wordsOf(text)),
    ),
    SEEDED,
  );
});

test('keeps the words of markup nested 25,000 deep', () => {
  assert.equal(
    cleanHtml('<b>a'.repeat(25_000)),
    `<p><b>${'a'.repeat(25_000)}</b></p>`,
  );
});
