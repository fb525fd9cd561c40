import axe from 'axe-core';

/** What axe finds wrong with a Playwright page, one line a problem. */
export default async function findAccessProblems(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
