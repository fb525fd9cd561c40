import { join } from 'node:path';
import { expect } from '@playwright/test';
import { test as previewTest } from '../testing/previewTest.js';

const OUTPUT = join(import.meta.dirname, '../../build/pictures');
const PHONES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
// Long enough for a sheet to come to rest.
const SETTLE_MS = 500;
// A development bundle looks for its bundler, which has already exited.
const BUNDLER_SOCKET = /\/(hot|message)' failed/;

/** Saves the page as build/pictures/<name>.<width>.png, once for each phone. */
export async function snapPage(page, name) {
  await expect(
    page.getByLabel('Loading', { exact: true }).filter({ visible: true }),
  ).toHaveCount(0);
  for (const phone of PHONES) {
    await page.setViewportSize(phone);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(OUTPUT, `${name}.${phone.width}.png`) });
  }
}

export const test = previewTest.extend({
  async app({ app, page }, provide) {
    page.on('console', message => {
      if (message.type() === 'error' && !BUNDLER_SOCKET.test(message.text())) {
        console.error(message.text().slice(0, 600));
      }
    });
    await provide({ ...app, snap: name => snapPage(page, name) });
  },
});
