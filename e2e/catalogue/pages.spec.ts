import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { aProducer } from '../../domain/catalogue/packs/__tests__/samples';
import type { Producer } from '../../domain/catalogue/records';
import { saveRecord } from '../../functions/src/catalogue/saveRecord';
import { db } from '../../functions/src/shared/firebase';
import { findQr } from '../friends/camera';
import { expect, ORIGIN, test, type Phone } from '../support/phones';
import { pathOf } from './records';

/** Collects what the app would hand to the browser or the dialler, and opens none of it. */
async function catchOpenedAddresses(phone: Phone) {
  const opened: string[] = [];
  await phone.page.exposeFunction('noteOpened', (address: string) => opened.push(address));
  await phone.page.evaluate('window.open = (address) => void noteOpened(address); undefined');
  return opened;
}

test('@catalogue the four pages lead to each other, and show facts, contacts and sources', async ({
  newPhone,
}) => {
  const phone = await newPhone({ link: await pathOf('producer', 'Château Margaux') });
  await phone.see("The first growth that shares its appellation's name.");
  await phone.see('Hours not supplied');
  await phone.see(/starter catalogue, model-written in 20\d\d/);
  await phone.shot('catalogue-producer');

  await phone.tap('Drinks 3');
  await phone.shot('catalogue-producer-drinks');
  await phone.tap(/^Pavillon Rouge,/);
  await phone.see('Cabernet Sauvignon, Merlot');
  await phone.shot('catalogue-drink');

  await phone.tap('Region, Margaux · Médoc · Bordeaux · France');
  await phone.tap('Part of, Médoc · Bordeaux · France');
  await phone.see(/^The peninsula on the left bank of the Gironde/);
  await phone.shot('catalogue-region');

  await test.step('a venue can be called, visited online and its address copied', async () => {
    const opened = await catchOpenedAddresses(phone);
    await phone.openLink(await pathOf('venue', "Miller's Gate"));
    await phone.tap(/^Call,/);
    await phone.tap('Website, millers-gate.example');
    await phone.shot('catalogue-venue');
    await expect.poll(() => opened).toEqual(['tel:+17075550101', 'https://millers-gate.example']);
    await phone.tap(/^Copy address,/);
    await phone.see('Copied');
    expect(await phone.clipboard()).toContain('12 Quarry Lane');
  });

  await test.step('Japanese sake credits Sakenowa, and the credits list every source', async () => {
    await phone.openLink(await pathOf('producer', '株式会社青嶺酒造'));
    await phone.control(/Sakenowa \(sakenowa\.com\)/).scrollIntoViewIfNeeded();
    await phone.shot('catalogue-producer-sources');
    await phone.tap('Data credits');
    await phone.see(/© OpenStreetMap contributors/);
    await phone.shot('catalogue-credits');
  });

  await test.step('a link to nothing says so', async () => {
    await phone.openLink('/drink/no-such-drink');
    await phone.see('Not in the catalogue');
    await phone.shot('catalogue-page-missing');
  });
});

test('@catalogue a page is shared as a picture with its link, and follows edits', async ({
  newPhone,
}) => {
  const id = randomUUID();
  const save = (fields: Partial<Producer>) =>
    db.runTransaction((transaction) =>
      saveRecord(
        transaction,
        { by: 'producer', now: Date.now() },
        {
          type: 'producer',
          record: aProducer(id, {
            name: 'Weingut Sonnenuhrblick',
            regionId: 'de',
            source: [],
            description: 'Steep slate.',
            ...fields,
          }),
        },
      ),
    );
  await save({});
  const link = `${ORIGIN}/producer/${id}`;
  const phone = await newPhone({ link, deviceScaleFactor: 2 });
  await phone.see('Supplied by the producer');

  await phone.tap('Share card');
  await phone.shot('catalogue-share-card');
  const [picture] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  expect(findQr(readFileSync(await picture.path()))?.text).toBe(link);
  expect(await phone.clipboard()).toBe(`Weingut Sonnenuhrblick\n${link}`);
  await phone.tap('Close');

  await phone.tap('Venues 0');
  await phone.see('No venues listed yet');
  await phone.shot('catalogue-producer-empty');
  await save({ retired: true });
  await phone.see('This is no longer listed in the catalogue.');
});
