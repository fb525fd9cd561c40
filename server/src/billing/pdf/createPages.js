import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { createPen } from './createPen.js';
import { INK, STYLES } from './styles.js';

// In points.
const MARGIN = 44;
const FOOTER_HEIGHT = 20;
const CELL_PADDING = 6;
const BAND_HEIGHT = 6;
const SHORTEST_LINE = 14;

/**
 * A document made of rows, which flow onto as many pages as they need. A cell is
 * `{from, to, align, texts}`: its edges as shares of the page's width, and its
 * paragraphs as `[text, styleName]`. A paragraph with no text is left out.
 */
export function createPages({ title, paperSize }) {
  const pdf = new PDFDocument({
    size: paperSize,
    margin: 0,
    font: null,
    bufferPages: true,
    info: { Title: title, Creator: 'Chicory' },
  });
  const pen = createPen(pdf);
  const fullWidth = pdf.page.width - 2 * MARGIN;
  const bottom = pdf.page.height - MARGIN - FOOTER_HEIGHT;
  const edgeAt = share => MARGIN + share * fullWidth;
  let y = MARGIN;
  let repeatedHeading = null;

  function boxOf({ from, to, align }) {
    const width = (to - from) * fullWidth - 2 * CELL_PADDING;
    return { left: edgeAt(from) + CELL_PADDING, width, align };
  }

  /** The cells' first lines side by side, then their second lines, and so on. */
  function toTiers(cells) {
    const tiers = [];
    for (const cell of cells) {
      const box = boxOf(cell);
      cell.texts
        .filter(([text]) => text)
        .flatMap(([text, name = 'body']) =>
          pen
            .wrap(text, STYLES[name], box.width)
            .map(line => ({ line, style: STYLES[name], box })),
        )
        .forEach((entry, index) => (tiers[index] ??= []).push(entry));
    }
    return tiers.map(entries => ({
      entries,
      height: Math.max(
        SHORTEST_LINE,
        ...entries.map(({ style }) => style.size * 1.4),
      ),
    }));
  }

  /** Turns the page unless this much still fits on it. */
  function makeRoom(height) {
    if (y + height > bottom && y > MARGIN) {
      pdf.addPage();
      y = MARGIN;
      if (repeatedHeading) {
        row(repeatedHeading, { isTinted: true });
      }
    }
  }

  function row(cells, { isTinted, isRuled, padding = CELL_PADDING } = {}) {
    const tiers = toTiers(cells);
    const height = tiers.reduce(
      (total, tier) => total + tier.height,
      2 * padding,
    );
    const left = edgeAt(cells[0].from);
    const width = edgeAt(1) - left;

    makeRoom(height);
    if (isTinted) {
      pdf.roundedRect(left, y, width, height, 4).fill(INK.tint);
    }
    y += padding;
    for (const tier of tiers) {
      makeRoom(tier.height);
      const baseline = y + tier.height * 0.75;
      tier.entries.forEach(({ line, style, box }) =>
        pen.write(line, style, { ...box, baseline }),
      );
      y += tier.height;
    }
    y += padding;
    if (isRuled) {
      pdf.rect(left, y, width, 0.5).fill(INK.hairline);
    }
  }

  /** The heading is drawn again on each page that the rows reach. */
  function table(heading, rows) {
    makeRoom(6 * SHORTEST_LINE);
    row(heading, { isTinted: true });
    repeatedHeading = heading;
    rows.forEach(cells => row(cells, { isRuled: true }));
    repeatedHeading = null;
  }

  function skip(height) {
    y += height;
  }

  /** Numbers the pages and gives the file's bytes. */
  function finish() {
    const { count } = pdf.bufferedPageRange();
    const footer = {
      ...boxOf({ from: 0, to: 1 }),
      baseline: bottom + FOOTER_HEIGHT,
    };
    for (let index = 0; index < count; index += 1) {
      pdf.switchToPage(index);
      pdf.rect(0, 0, pdf.page.width, BAND_HEIGHT).fill(INK.brand);
      pen.write(title, STYLES.note, footer);
      pen.write(`Page ${index + 1} of ${count}`, STYLES.note, {
        ...footer,
        align: 'right',
      });
    }
    pdf.end();
    return buffer(pdf);
  }

  return { row, table, skip, makeRoom, finish };
}
