import { join } from 'node:path';
import { expect } from '@playwright/test';
import findAccessProblems from '../testing/findAccessProblems.js';
import { test as previewTest } from '../testing/previewTest.js';
import findLayoutProblems from './findLayoutProblems.js';

const TEXT_SCALE = process.env.TEXT_SCALE ?? '1';
const OUTPUT = join(
  import.meta.dirname,
  '../../build',
  TEXT_SCALE === '1' ? 'pictures' : 'pictures-large',
);
const PHONES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const SMALLEST_TARGET = 48;
// The rules of axe that hold on a phone too. The others are about web pages.
const NAME_AND_CONTRAST_RULES = [
  'aria-command-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];
// A sheet takes a few frames to find its place on a screen of a new size.
const FRAMES_TO_SETTLE = 20;
// A development bundle looks for its bundler, which has already exited.
const BUNDLER_SOCKET = /\/(hot|message)' failed/;

// Reported when the run ends, as each failed test costs a new demo practice.
const problems = [];

async function waitForFrames(count) {
  for (let frame = 0; frame < count; frame += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/**
 * Saves the page as <name>.<width>.png for each phone, and checks it on the
 * smallest. `mayBeSmall` matches the names of controls that have a full-size
 * twin elsewhere, and `loading` pictures a screen without waiting for it.
 */
export async function snapPage(page, name, { mayBeSmall, loading } = {}) {
  if (!loading) {
    await expect(
      page.getByLabel('Loading', { exact: true }).filter({ visible: true }),
    ).toHaveCount(0);
  }
  for (const phone of PHONES) {
    await page.setViewportSize(phone);
    await page.evaluate(waitForFrames, FRAMES_TO_SETTLE);
    await page.screenshot({ path: join(OUTPUT, `${name}.${phone.width}.png`) });
  }
  const found = [
    ...(await page.evaluate(findLayoutProblems, {
      smallestTarget: SMALLEST_TARGET,
      mayBeSmall,
    })),
    ...(await findAccessProblems(page, NAME_AND_CONTRAST_RULES)),
  ];
  problems.push(...found.map(problem => `${name}: ${problem}`));
  await page.setViewportSize(PHONES[0]);
}

export const test = previewTest.extend({
  report: [
    async ({}, provide) => {
      await provide();
      expect(problems).toEqual([]);
    },
    { scope: 'worker', auto: true },
  ],

  async app({ app, page }, provide) {
    page.on('console', message => {
      if (message.type() === 'error' && !BUNDLER_SOCKET.test(message.text())) {
        console.error(message.text().slice(0, 600));
      }
    });
    // This also runs in the PDF viewer's frame, which has no storage.
    await page.addInitScript(
      scale => localStorage?.setItem('textScale', scale),
      TEXT_SCALE,
    );
    await provide({
      ...app,
      snap: (name, options) => snapPage(page, name, options),
    });
  },
});
