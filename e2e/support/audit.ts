import type {Page} from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page. What is meant to scroll sideways, as a row of filters is, does not count. */
function findOverflow() {
  const isInSideScroller = (element: Element | null): boolean =>
    !!element &&
    (getComputedStyle(element).overflow === 'auto hidden' ||
      isInSideScroller(element.parentElement));
  return [...document.querySelectorAll('[dir], [role], input, textarea')]
    .filter(element => {
      const {left, right} = element.getBoundingClientRect();
      return (
        (left < -1 || right > innerWidth + 1) &&
        getComputedStyle(element).display !== 'inline' &&
        element.checkVisibility({opacityProperty: true}) &&
        !element.closest('[aria-hidden=true]') &&
        !isInSideScroller(element)
      );
    })
    .map(({ariaLabel, textContent}) => `overflow: ${ariaLabel ?? textContent}`);
}

/** Runs in the page, where axe-core is a global. */
async function findBarriers() {
  const {axe: checker} = window as unknown as {axe: typeof axe};
  const {violations} = await checker.run({resultTypes: ['violations']});
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({failureSummary, html}) => `${id}: ${failureSummary} ${html}`),
    );
}

/** What reaches past the window's sides, and what axe-core rates serious or critical. */
export async function faultsOf(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  return [
    ...(await page.evaluate(findOverflow)),
    ...(await page.evaluate(findBarriers)),
  ];
}
