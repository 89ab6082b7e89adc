import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, type Locator, type Page, type Route } from '@playwright/test';
import { LOOPBACK, portsAt, TEST_OFFSET } from '../../scripts/stack/ports';
import { auditScreen } from './audit';

export const ORIGIN = `http://${LOOPBACK}:${portsAt(TEST_OFFSET).preview}`;

type Name = string | RegExp;
type TabName = 'Discover' | 'Taste' | 'Learn' | 'Friends' | 'Profile';
const CONTROL_ROLES = ['link', 'tab', 'radio', 'checkbox', 'switch'] as const;

const isServer = (url: URL) => url.origin !== ORIGIN;
const neverAnswer = () => undefined;

/** The app's files come from disk, as an installed app's do, so it also starts offline. */
export function serveApp(route: Route) {
  const file = path.join('web/dist', new URL(route.request().url()).pathname);
  return route.fulfill({
    path: path.extname(file) && existsSync(file) ? file : 'web/dist/index.html',
  });
}

/** The app in one browser context, used as a person would: by the names and text on show. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** The last match, as an open sheet or dialog comes after the screen under it. */
  control(name: Name): Locator {
    const byRole = (role: Parameters<Page['getByRole']>[0]) =>
      this.page.getByRole(role, { name, exact: true });
    return CONTROL_ROLES.reduce((any, role) => any.or(byRole(role)), byRole('button')).last();
  }

  field(label: Name): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'))
      .last();
  }

  /** A string must be an element's whole text. */
  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tap = (name: Name) => this.control(name).click();
  fill = (label: Name, value: string) => this.field(label).fill(value);
  see = (text: Name) => expect(this.text(text).first()).toBeVisible();
  notSee = (text: Name) => expect(this.text(text)).toHaveCount(0);
  tab = (name: TabName) => this.page.getByTestId(`tab-${name}`).click();
  /** Answers the open dialog. */
  answer = (name: Name) =>
    this.page.getByTestId('dialog').getByRole('button', { name, exact: true }).click();
  clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());

  /** Kills the app and starts it again, by a link if one is given. */
  async restart(link = '/') {
    await this.page.goto(new URL(link, ORIGIN).href);
  }

  /** A link that arrives while the app is running. */
  async openLink(link: string) {
    await this.page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, link);
  }

  /** Airplane mode. */
  async goOffline() {
    await this.page.context().setOffline(true);
    await this.dropOpenConnections();
  }

  /** One bar of signal: the phone believes it is connected, and no request is ever answered. */
  async loseSignal() {
    await this.page.context().route(isServer, neverAnswer);
    await this.dropOpenConnections();
  }

  async goOnline() {
    await this.page.context().unroute(isServer, neverAnswer);
    await this.page.context().setOffline(false);
  }

  /** Every key and value in the phone's storage, each with the name of its database. */
  everythingStored(): Promise<string> {
    return this.page.evaluate(async () => {
      const done = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const found: unknown[] = [{ ...localStorage }];
      for (const { name = '' } of await indexedDB.databases()) {
        const database = await done(indexedDB.open(name));
        for (const table of database.objectStoreNames) {
          const store = database.transaction(table).objectStore(table);
          const [keys, values] = await Promise.all([
            done(store.getAllKeys()),
            done(store.getAll()),
          ]);
          if (keys.length > 0) found.push(name, keys, values);
        }
        database.close();
      }
      return JSON.stringify(found);
    });
  }

  /** Marks a screen or state worth looking at. `SHOTS=DIR` saves its picture; `AUDIT=DIR` audits it. */
  async shot(name: string) {
    const { SHOTS, AUDIT } = process.env;
    if (!SHOTS && !AUDIT) return;
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(400);
    if (SHOTS) await this.page.screenshot({ path: path.join(SHOTS, `${name}.png`) });
    if (AUDIT) await auditScreen(this.page, name, AUDIT);
  }

  private async dropOpenConnections() {
    await this.page.evaluate(() => document.fonts.ready.then(() => window.stop()));
  }
}
