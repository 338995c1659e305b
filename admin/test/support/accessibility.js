import assert from 'node:assert/strict';
import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Waits until no request or transition is pending; a spinner is an animation too. */
export function waitUntilIdle(page) {
  return page.waitForFunction(
    () =>
      document.querySelector('main') &&
      !document.querySelector('[aria-busy="true"]') &&
      document.getAnimations().length === 0,
  );
}

/** Fails on a serious or critical axe-core violation in the current page. */
export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  await waitUntilIdle(page);
  // axe-core can't run inside the document frames, whose sandbox blocks scripts.
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  const seriousViolations = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  assert.deepEqual(seriousViolations, []);
}
