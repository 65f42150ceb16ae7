import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical axe violation, in the light and in the dark appearance. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const colorScheme of wasDark ? (['light', 'dark'] as const) : (['dark', 'light'] as const)) {
    await page.emulateMedia({ colorScheme });
    // Polled, because the screen redraws a moment after the appearance changes.
    await expect
      .poll(() => violationsOn(page), { message: `axe, ${colorScheme}`, timeout: 8000 })
      .toEqual([]);
  }
}

async function violationsOn(page: Page) {
  const { violations } = await page.evaluate<axe.AxeResults>(
    `new Promise((paint) => requestAnimationFrame(() => setTimeout(paint)))
      .then(() => axe.run({ resultTypes: ['violations'] }))`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}
