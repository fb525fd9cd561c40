import { lettersOf, runsOf, toDrawable } from './letters.js';

/** Wraps and writes text of any script in a pdfkit document. A style is `{size, color, isBold}`. */
export function createPen(pdf) {
  function choose(font, { size }) {
    return pdf.registerFont(font.path, font.read()).font(font.path, size);
  }

  function widthOf(text, style) {
    return runsOf(text, style.isBold).reduce(
      (width, run) => width + choose(run.font, style).widthOfString(run.text),
      0,
    );
  }

  /** Breaks after spaces and hyphens, and inside a word only when it fits no line. */
  function wrap(text, style, width) {
    const pieces = toDrawable(text)
      .split(/(?<=[ -])/)
      .flatMap(word => (widthOf(word, style) > width ? lettersOf(word) : word));

    const lines = [''];
    let used = 0;
    for (const piece of pieces) {
      const needed = widthOf(piece, style);
      if (used + needed > width) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += needed;
    }
    return lines.map(line => line.trim());
  }

  function write(line, style, { left, width, align, baseline }) {
    let x = align === 'right' ? left + width - widthOf(line, style) : left;
    for (const run of runsOf(line, style.isBold)) {
      choose(run.font, style)
        .fillColor(style.color)
        .text(run.text, x, baseline, {
          lineBreak: false,
          baseline: 'alphabetic',
        });
      x += pdf.widthOfString(run.text);
    }
  }

  return { wrap, write };
}
