import { test as base, expect } from '@playwright/test';
import { seedDemo } from '../demo/index.js';
import { DEMO_LOGINS } from '../demo/people.js';
import buildPreview, { serveBuiltPreview } from '../preview/build.js';
import { PASSWORD } from '../secrets.js';
import { startTestApi } from './testApi.js';

const SET_UP = { scope: 'worker', timeout: 10 * 60_000 };
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

function drive(page, url) {
  /** Clicks the control of that name. A string must match whole; a pattern need not. */
  function press(name) {
    return CONTROL_ROLES.map(role =>
      page.getByRole(role, { name, exact: true }),
    )
      .reduce((some, more) => some.or(more))
      .first()
      .click();
  }

  const type = (label, text) =>
    page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .last()
      .fill(text);

  const open = () => page.goto(url);

  /** Takes a key of DEMO_LOGINS, or any member that a test made. */
  async function signIn(who) {
    await open();
    await type('Email', (DEMO_LOGINS[who] ?? who).email);
    await type('Password', PASSWORD);
    await press('Sign in');
  }

  const openTab = name => page.getByRole('tab', { name }).last().click();

  return { open, signIn, openTab, press, type };
}

/** Playwright's `test`, with the preview in front of a demo practice of its own. */
export const test = base.extend({
  preview: [
    async ({}, provide, { config }) => {
      // The pictures bundle once for the whole run.
      if (!config.globalSetup) {
        await buildPreview();
      }
      const preview = await serveBuiltPreview();
      await provide(preview);
      preview.close();
    },
    SET_UP,
  ],

  demo: [
    async ({}, provide) => {
      const api = await startTestApi({ worker: true });
      try {
        await provide(await seedDemo(api));
      } finally {
        await api.close();
      }
    },
    SET_UP,
  ],

  async app({ preview, demo, page }, provide) {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await page.clock.setSystemTime(demo.api.clock.now());
    await page.addInitScript(apiUrl => {
      globalThis.CHICORY_API_URL = apiUrl;
    }, demo.api.url);

    await provide(drive(page, preview.url));
    expect(uncaughtErrors).toEqual([]);
  },
});
