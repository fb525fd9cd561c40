import { getDocumentProxy } from 'unpdf';

const SAME_LINE_POINTS = 3;

/** Joins a page's pieces of text into lines, from the top left. */
function readInOrder(items) {
  const pieces = items
    .map(({ str, width, transform }) => ({
      str,
      width,
      x: transform[4],
      y: transform[5],
    }))
    .filter(piece => piece.str.trim())
    .sort((a, b) =>
      Math.abs(a.y - b.y) < SAME_LINE_POINTS ? a.x - b.x : b.y - a.y,
    );

  return pieces
    .map((piece, index) => gapBetween(pieces[index - 1], piece) + piece.str)
    .join('');
}

function gapBetween(previous, piece) {
  if (!previous || Math.abs(previous.y - piece.y) >= SAME_LINE_POINTS) {
    return '\n';
  }
  return piece.x > previous.x + previous.width + 1 ? ' ' : '';
}

/** The text of each page, as a PDF reader finds it. */
export async function pagesOf(pdf) {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const pages = [];
  for (let number = 1; number <= document.numPages; number += 1) {
    const page = await document.getPage(number);
    pages.push(readInOrder((await page.getTextContent()).items));
  }
  return pages;
}
