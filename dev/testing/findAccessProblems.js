import axe from 'axe-core';

/** What axe finds wrong with a Playwright page, by all its rules or by `runOnly`. */
export default async function findAccessProblems(page, runOnly) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async options => (await globalThis.axe.run(options)).violations,
    { runOnly, resultTypes: ['violations'] },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}
