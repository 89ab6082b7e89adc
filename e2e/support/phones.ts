import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import type { Account } from '../../domain/account/account';
import { newPerson, PASSWORD, type Person } from './people';
import { ORIGIN, Phone, serveApp } from './Phone';

export { MODERATOR, SUBSCRIBER } from '../../functions/test/inProcess';
export { newPerson, type Person } from './people';
export { expect, ORIGIN, Phone };

interface DeviceOptions extends BrowserContextOptions {
  /** Another browser, such as one started with a camera feed. */
  browser?: Browser;
  /** The link that first starts the app. */
  link?: string;
}

interface PhoneOptions extends DeviceOptions {
  name?: string;
  grants?: Partial<Account>;
  /** An existing account, as on someone's second phone. */
  person?: Person;
}

export type MemberPhone = Phone & { person: Person };

// Going offline is part of the tests, and the browser and Firestore both remark on it.
const EXPECTED_NOISE = /Failed to load resource|Could not reach Cloud Firestore backend/;

export async function signIn(phone: Phone, email: string, password = PASSWORD) {
  // By position and kind, so that it works in every language.
  await phone.page.getByRole('button').last().click();
  await phone.page.locator('input[autocomplete=email]').fill(email);
  await phone.page.locator('input[type=password]').fill(password);
  await phone.page.keyboard.press('Enter');
}

export const test = base.extend<{
  /** The app as just installed. */
  newInstall(options?: DeviceOptions): Promise<Phone>;
  /** The app, signed in. */
  newPhone(options?: PhoneOptions): Promise<MemberPhone>;
}>({
  async newInstall({ browser: usualBrowser }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async ({ browser = usualBrowser, link, permissions = [], ...device } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-IE',
        timezoneId: 'UTC',
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write', 'local-network-access', ...permissions],
        ...device,
      });
      contexts.push(context);
      await context.route(`${ORIGIN}/**`, serveApp);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
          errors.push(message.text());
      });
      const phone = new Phone(page);
      await phone.restart(link);
      return phone;
    });
    const errorsInUse = [...errors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(errorsInUse, 'errors in the app').toEqual([]);
  },

  async newPhone({ newInstall }, use) {
    await use(async ({ name = 'Taster', grants, person: existing, ...device } = {}) => {
      const [phone, person] = await Promise.all([
        newInstall(device),
        existing ?? newPerson(name, grants),
      ]);
      await signIn(phone, person.email);
      await phone.page.getByTestId('tab-bar').waitFor({ state: 'attached' });
      return Object.assign(phone, { person });
    });
  },
});
