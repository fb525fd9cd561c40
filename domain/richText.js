import { Parser } from 'htmlparser2';

const BOLD_TAGS = ['b', 'strong'];
const ITALIC_TAGS = ['i', 'em'];
const LIST_TAGS = ['ul', 'ol'];
const CODE_TAGS = ['script', 'style'];
const BLOCK_TAG = /^(p|div|li|ul|ol|h[1-6]|blockquote|pre|td|th|dt|dd|hr)$/;

// A parser would take "L<R on testing" for a tag and swallow those words.
const BRACKET_OF_NO_TAG =
  /<(?!\/?[a-z][\w:-]*(\s+(checked|[\w:-]+=("[^"<]*"|'[^'<]*'|[^\s"'<>]+)))*\s*\/?>|!--[^<]*-->)/gi;

// PostgreSQL cannot store a NUL or half of an emoji.
const UNPRINTABLE = /(?!\s)[\p{Cc}\p{Cs}]/gu;

function styleInside(tag, outer) {
  return {
    bold: outer.bold || BOLD_TAGS.includes(tag),
    italic: outer.italic || ITALIC_TAGS.includes(tag),
    isCode: outer.isCode || CODE_TAGS.includes(tag),
    list: LIST_TAGS.includes(tag) ? tag : outer.list,
  };
}

function addText(line, text, { bold, italic }) {
  const last = line.runs.at(-1);
  const words = !last || last.text.endsWith(' ') ? text.trimStart() : text;
  if (last?.bold === bold && last.italic === italic) {
    last.text += words;
  } else if (words) {
    line.runs.push({ text: words, bold, italic });
  }
}

function trimLine({ list, runs }) {
  const trimmed = runs.map((run, index) =>
    index === runs.length - 1 ? { ...run, text: run.text.trimEnd() } : run,
  );
  return { list, runs: trimmed.filter(run => run.text) };
}

const hasText = line => line.runs.length > 0;

/**
 * Reads any HTML as lines of `{list, runs: [{text, bold, italic}]}`, where
 * `list` is 'ul', 'ol' or null. Other markup is dropped and its words are kept.
 */
export function linesOf(html) {
  const lines = [];
  const styles = [{ bold: false, italic: false, isCode: false, list: null }];
  let line = { list: null, runs: [] };

  function endLine() {
    lines.push(trimLine(line));
    line = { list: null, runs: [] };
  }

  const parser = new Parser({
    onopentag(tag) {
      styles.push(styleInside(tag, styles.at(-1)));
      if (tag === 'br' || (BLOCK_TAG.test(tag) && hasText(line))) {
        endLine();
      }
    },
    onclosetag(tag) {
      // Text that ends inside a tag closes it without having opened it.
      if (styles.length > 1) {
        styles.pop();
      }
      if (BLOCK_TAG.test(tag) && hasText(line)) {
        endLine();
      }
    },
    ontext(text) {
      const style = styles.at(-1);
      if (style.isCode) {
        return;
      }
      addText(line, text.replace(UNPRINTABLE, '').replace(/\s+/g, ' '), style);
      if (hasText(line)) {
        line.list = style.list;
      }
    },
  });
  parser.end(html.replace(BRACKET_OF_NO_TAG, '&lt;'));
  endLine();

  return lines.slice(
    lines.findIndex(hasText),
    lines.findLastIndex(hasText) + 1,
  );
}

// The iOS editor decodes these three entities and no others.
function escape(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function htmlOfRun({ text, bold, italic }) {
  const html = italic ? `<i>${escape(text)}</i>` : escape(text);
  return bold ? `<b>${html}</b>` : html;
}

function htmlOfLine({ list, runs }, index, lines) {
  const html = runs.map(htmlOfRun).join('');
  if (!list) {
    return html ? `<p>${html}</p>` : '<br>';
  }
  const opening = lines[index - 1]?.list === list ? '' : `<${list}>`;
  const closing = lines[index + 1]?.list === list ? '' : `</${list}>`;
  return `${opening}<li>${html}</li>${closing}`;
}

const htmlOfLines = lines => lines.map(htmlOfLine).join('');

const textOfLine = line => line.runs.map(run => run.text).join('');

/**
 * Rewrites HTML as paragraphs, lists, bold and italic alone. Texts that read
 * the same come out the same, whichever editor wrote them.
 */
export const cleanHtml = html => htmlOfLines(linesOf(html));

export const plainTextOf = html => linesOf(html).map(textOfLine).join('\n');

export const htmlOfText = text =>
  cleanHtml(escape(text).replaceAll('\n', '<br>'));

/**
 * The first text, and then the second from where the two part. A later line is
 * kept even if both have it: "No swelling" may be about another knee.
 */
export function combineHtml(first, second) {
  const [lines, others] = [linesOf(first), linesOf(second)];
  const texts = lines.map(textOfLine);
  const parting = others.findIndex(
    (line, index) => textOfLine(line) !== texts[index],
  );
  const added = parting === -1 ? [] : others.slice(parting);
  return cleanHtml(htmlOfLines([...lines, ...added]));
}

/** Takes out, for each of `texts`, the last line that says exactly that. */
export function removeLines(html, texts) {
  const lines = linesOf(html);
  const removed = texts.map(text =>
    lines.findLast(line => textOfLine(line) === text),
  );
  return cleanHtml(htmlOfLines(lines.filter(line => !removed.includes(line))));
}
