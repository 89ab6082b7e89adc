import type { Page } from '@playwright/test';

declare global {
  /** See web/inspector.js. */
  const inspector: {
    applyLanguage(language: string): Promise<void>;
    setFontScale(scale: number): void;
    enlargeText(): void;
    allRoutes(): string[];
    currentRoute(): string | undefined;
  };
}

export interface Conditions {
  language: string;
  width: number;
  height: number;
  fontScale: number;
}

export const SIZES = {
  '390': { width: 390, height: 844, fontScale: 1 },
  '320': { width: 320, height: 568, fontScale: 1 },
  '320-large': { width: 320, height: 568, fontScale: 1.5 },
};

export async function currentConditions(page: Page): Promise<Conditions> {
  const language = await page.evaluate(() => document.documentElement.lang);
  return { ...SIZES[390], ...page.viewportSize(), language };
}

/** Changes the language, screen and text size under the running app. */
export async function impose(page: Page, conditions: Conditions) {
  const { width, height } = conditions;
  const now = page.viewportSize();
  if (now?.width !== width || now.height !== height) await page.setViewportSize({ width, height });
  await page.evaluate(async ({ language, fontScale }) => {
    const drawn = () => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 0)));
    inspector.setFontScale(fontScale);
    await inspector.applyLanguage(language);
    // Lists measure their rows, then place them, then may draw more.
    for (let pass = 0; pass < 3; pass++) {
      await drawn();
      inspector.enlargeText();
    }
    // A sheet finds the foot of a resized screen only when its own size changes.
    const sheet = [...document.querySelectorAll<HTMLElement>('[data-testid=sheet]')].at(-1);
    for (let frame = 0; sheet && frame < 60; frame++) {
      if (Math.abs(sheet.getBoundingClientRect().bottom - innerHeight) < 2) break;
      if (frame % 10 === 0) sheet.style.marginTop = sheet.style.marginTop ? '' : '1px';
      await drawn();
    }
  }, conditions);
}
