import { join } from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page: the texts and pictures that reach past the screen, outside a table that scrolls. */
function findOverflow() {
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('body *')]
    .filter(
      element =>
        element.getBoundingClientRect().right > innerWidth + 1 &&
        !element.closest('svg') &&
        !scrollsSideways(element.parentElement),
    )
    .map(element => element.textContent.slice(0, 40));
}

/** Runs in the page. A link within a sentence is as large as its words. */
function findSmallTargets() {
  return [
    ...document.querySelectorAll(
      'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]:not(article *)',
    ),
  ]
    .filter(
      element =>
        element.offsetParent &&
        Math.min(element.offsetWidth, element.offsetHeight) < 44,
    )
    .map(element => element.ariaLabel ?? element.textContent);
}

/** Checks the screen as it stands. With SCREENSHOTS set to a folder, it also saves a picture there. */
export async function expectSoundScreen(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: join(process.env.SCREENSHOTS, `${name}.png`),
    });
  }
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
    );
  expect
    .soft({
      name,
      serious,
      overflow: await page.evaluate(findOverflow),
      small: await page.evaluate(findSmallTargets),
    })
    .toEqual({ name, serious: [], overflow: [], small: [] });
}
