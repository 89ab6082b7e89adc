import { expect, test, type Phone } from '../support/phones';
import { pathOf } from './records';

const OFFER = 'Take the guide offline';
const MISSING_DETAILS = /^You are offline, so some details are missing/;

/** Until the next restart, the phone refuses to store any pack. */
const fillStorage = (phone: Phone) =>
  phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).startsWith('pack:')) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });

test('@catalogue without the download a page shows what the phone knows; the download resumes and is removed', async ({
  newPhone,
}) => {
  const [phone, venue] = await Promise.all([newPhone(), pathOf('venue', "Miller's Gate")]);
  await phone.tap(OFFER);
  await phone.see(/^[\d.]+ MB$/);
  await phone.shot('catalogue-download-none');

  await phone.goOffline();
  await phone.tap('Download catalogue');
  await phone.see('Waiting for a connection.');
  await phone.shot('catalogue-download-waiting');

  await phone.restart(venue);
  await phone.see(MISSING_DETAILS);
  await phone.see(/10:00.+17:00/);
  await phone.tap('Visited');
  await phone.shot('catalogue-venue-offline');

  await test.step('a full phone stops the download, and says why', async () => {
    await fillStorage(phone);
    await phone.goOnline();
    await phone.see(/12 Quarry Lane/);
    await phone.tap('Back');
    await phone.tap(OFFER);
    await phone.see(/^This phone is out of space/);
    await phone.shot('catalogue-download-no-space');
  });

  await test.step('it resumes by itself, and then a connection that hangs delays nothing', async () => {
    await phone.restart();
    await expect.poll(() => phone.everythingStored()).toContain('Quarry');
    await phone.notSee(OFFER);
    await phone.loseSignal();
    await phone.restart(venue);
    await phone.see(/12 Quarry Lane/);
    await expect(phone.control('Visited')).toBeChecked();
  });

  await test.step('removing it leaves the core', async () => {
    await phone.tap('Back');
    await phone.tab('Profile');
    await phone.tap('Settings');
    await phone.tap(/^Offline catalogue/);
    await phone.tap('Remove download');
    await phone.answer('Remove');
    await phone.see('Not downloaded');
    await phone.goOffline();
    await phone.restart(venue);
    await phone.see(MISSING_DETAILS);
  });

  await test.step('with no catalogue at all, the page waits for a connection', async () => {
    await phone.page.addInitScript(() => void indexedDB.deleteDatabase('catalogue'));
    await phone.restart(venue);
    await phone.see(/^Connect once to get the catalogue/);
    await phone.shot('catalogue-first-fetch-offline');
    await phone.goOnline();
    await phone.see(/12 Quarry Lane/);
  });
});

test('@check9 @catalogue after the download, a producer and own notes open in airplane mode', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.tap(OFFER);
  await phone.tap('Download catalogue');
  await phone.see(/^Downloaded on /);
  await phone.shot('catalogue-download-done');

  await phone.openLink(await pathOf('drink', 'Pavillon Rouge'));
  await phone.tap('Write a note');
  await phone.fill('Score (0–100)', '93');
  await phone.tap('Save');
  await expect(phone.control(/Score 93/)).toBeVisible();

  await phone.goOffline();
  await phone.restart(await pathOf('producer', 'Château Margaux'));
  await phone.see("The first growth that shares its appellation's name.");
  await phone.notSee(MISSING_DETAILS);
  await phone.tap('Back');

  await phone.tab('Taste');
  await phone.tap(/^Pavillon Rouge/);
  await expect(phone.field('Score (0–100)')).toHaveValue('93');
  await phone.tap('Close');

  await phone.tab('Learn');
  await phone.tap('Play');
  await phone.see('Needs a connection');
});
