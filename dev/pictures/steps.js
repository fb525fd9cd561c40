import { expect } from '@playwright/test';

// An empty pane makes a far smaller picture than a page of text.
const EMPTY_PANE_BYTES = 8_000;

export const see = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export const setConnected = (page, connected) =>
  page.evaluate(next => window.device.network.setConnected(next), connected);

/** The browser's PDF viewer gives no other sign of having drawn. */
export function seePdf(page) {
  const pictureSize = async () =>
    (await page.getByTitle('PDF').screenshot()).length;
  return expect.poll(pictureSize).toBeGreaterThan(EMPTY_PANE_BYTES);
}
