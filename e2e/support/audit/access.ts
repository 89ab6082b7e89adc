import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { TOUCH_TARGET } from '../../../src/theme';

/** The open sheet or dialog, or else the screen. */
export const topLayer = (page: Page) => page.locator('body, [aria-modal=true]').last();

async function axeFaults(page: Page) {
  // Loading axe costs more than running it, so each page gets it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

function controlFaults(layer: Element, smallest: number) {
  const controls = layer.querySelectorAll<HTMLElement>(
    'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]',
  );
  return [...controls]
    .filter(
      (control) =>
        control.checkVisibility({ opacityProperty: true }) &&
        !control.closest('[aria-hidden=true]'),
    )
    .flatMap((control) => {
      const name = (control.ariaLabel || control.title || control.innerText).trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!name) return [`no name: ${control.outerHTML.slice(0, 120)}`];
      return Math.min(width, height) < smallest
        ? [`small target: ${name} (${width}×${height})`]
        : [];
    });
}

/** What axe calls serious or critical, and controls with no name or too small for a thumb. */
export async function accessFaults(page: Page): Promise<string[]> {
  return [
    ...(await axeFaults(page)),
    ...(await topLayer(page).evaluate(controlFaults, TOUCH_TARGET)),
  ];
}
