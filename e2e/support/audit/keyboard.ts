import type { Page } from '@playwright/test';
import { topLayer } from './access';
import { impose, type Conditions } from './conditions';

/** An iPhone SE's, with its row of suggestions. */
const KEYBOARD_HEIGHT = 253;

function outOfReach(layer: Element) {
  const scrollers = [...layer.querySelectorAll('div')].filter(
    (box) => getComputedStyle(box).overflowY === 'auto',
  );
  function fits(control: Element) {
    const scroller = scrollers.findLast((box) => box.contains(control));
    const { top, bottom } = (scroller ?? control).getBoundingClientRect();
    const room = Math.min(bottom, innerHeight) - Math.max(top, 0);
    // One line of a tall field is enough to type in.
    return room >= Math.min(control.getBoundingClientRect().height, 50) - 1;
  }
  return [...layer.querySelectorAll('input, textarea, [data-testid=footer] button')]
    .filter((control) => control.checkVisibility({ opacityProperty: true }) && !fits(control))
    .map(({ ariaLabel }) => `behind the keyboard: ${ariaLabel}`);
}

export const hasFields = async (page: Page) =>
  (await topLayer(page).locator('input:visible, textarea:visible').count()) > 0;

/** Takes a keyboard's height off the screen; each field and pinned button must still come into view. */
export async function keyboardFaults(page: Page, conditions: Conditions): Promise<string[]> {
  await impose(page, { ...conditions, height: conditions.height - KEYBOARD_HEIGHT });
  return topLayer(page).evaluate(outOfReach);
}
