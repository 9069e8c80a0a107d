import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { expect } from './fixtures';

const AXE = createRequire(import.meta.url)('axe-core').source;

/** Fails on any WCAG A or AA fault in what is on screen, and on any control under 48 dp. */
export async function expectAccessible(page: Page) {
  await page.evaluate(AXE);
  const faults = await page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    });
    const small = [
      ...document.querySelectorAll(
        'button, input, select, [role=radio], [role=checkbox], [role=tab]',
      ),
    ].filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < 48;
    });
    return [
      ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ...small.map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
    ];
  });
  expect(faults).toEqual([]);
}
