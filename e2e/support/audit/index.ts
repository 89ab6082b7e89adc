import path from 'node:path';
import type { Page } from '@playwright/test';
import { accessFaults, topLayer } from './access';
import { currentConditions, impose, SIZES, type Conditions } from './conditions';
import { hasFields, keyboardFaults } from './keyboard';
import { saveFindings, type Findings } from './report';
import { textFaults } from './text';

const LANGUAGES = ['en', 'ja', 'de'];
/** Taller than the phone, to show what scrolling would. */
const PICTURE_HEIGHTS: Record<string, number> = {
  'en-390': 844,
  'ja-320': 844,
  'de-320-large': 1100,
};

/** A page of the server's, such as a link's, whose language cannot be changed in place. */
async function auditWebPage(page: Page, name: string, folder: string) {
  const before = page.viewportSize()!;
  await page.setViewportSize(SIZES[320]);
  const found = [...(await accessFaults(page)), ...(await topLayer(page).evaluate(textFaults))];
  await page.screenshot({ path: path.join(folder, 'en-320', `${name}.jpg`) });
  await page.setViewportSize(before);
  saveFindings(folder, name, {
    faults: Object.fromEntries(found.map((fault) => [fault, ['en-320']])),
  });
}

async function auditAppScreen(page: Page, name: string, folder: string) {
  const before = await currentConditions(page);
  const faults: Findings['faults'] = {};
  const note = (where: string, found: string[]) =>
    new Set(found).forEach((fault) => (faults[fault] ??= []).push(where));
  const picture = (where: string) =>
    page.screenshot({
      path: path.join(folder, where, `${name}.jpg`),
      scale: 'css',
      caret: 'initial',
    });

  async function tryUnder(where: string, conditions: Conditions) {
    await impose(page, conditions);
    note(where, await topLayer(page).evaluate(textFaults));
    const height = PICTURE_HEIGHTS[where];
    if (!height) return;
    if (height !== conditions.height) await impose(page, { ...conditions, height });
    await picture(where);
  }

  const routes = await page.evaluate(() => ({
    route: inspector.currentRoute(),
    allRoutes: inspector.allRoutes(),
  }));
  note('as tested', await accessFaults(page));
  for (const language of LANGUAGES) {
    for (const size of ['390', '320', '320-large'] as const)
      await tryUnder(`${language}-${size}`, { language, ...SIZES[size] });
  }
  if (await hasFields(page)) {
    note('keyboard', await keyboardFaults(page, { language: 'de', ...SIZES['320-large'] }));
    await picture('keyboard');
  }
  await impose(page, before);
  saveFindings(folder, name, { ...routes, faults });
}

/** Tries the screen on show in each language and size, then leaves it as it was. */
export async function auditScreen(page: Page, name: string, folder: string) {
  const isApp = await page.evaluate(() => 'inspector' in window);
  await (isApp ? auditAppScreen : auditWebPage)(page, name, folder);
}
