import { execFileSync } from 'node:child_process';

/** The text of each page as a PDF reader finds it, with runs of spaces closed up. */
export function pagesOf(pdf) {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf })
    .toString()
    .replace(/ +/g, ' ')
    .split('\f')
    .slice(0, -1);
}
