import fc from 'fast-check';
import { buildEdition } from '../../../../functions/src/catalogue/edition';
import { aDrink, aProducer, sampleCatalogue } from '../../packs/__tests__/samples';
import { PACK_FORMAT } from '../../packs/manifest';
import type { CatalogueKeeper } from '../catalogueKeeper';
import { createWorld } from './world';

const FIRST = sampleCatalogue();
const SECOND = sampleCatalogue({
  producers: [aProducer('adler', { name: 'Zum Adler', description: 'Rebuilt' }), aProducer('berg')],
  drinks: [aDrink('kabinett', 'adler', { abv: 8 })],
});

const nameOf = (app: CatalogueKeeper) => app.getState().tables?.summary('producer', 'adler')?.name;
const settled = () => new Promise(setImmediate);

async function phoneWith(part: 'core' | 'everything') {
  const world = createWorld();
  const packs = world.publish(FIRST);
  const app = await world.startApp();
  await app.refresh();
  if (part === 'everything') await app.startDownload();
  return { world, app, packs };
}

describe('the first fetch', () => {
  test('takes the core packs only, and reads a page from the server', async () => {
    const { world, app, packs } = await phoneWith('core');
    expect(packs.filter(({ core, hash }) => !core && world.packsRead.includes(hash))).toEqual([]);
    expect(app.getDownload()).toMatchObject({ status: 'none', doneBytes: 0 });
    expect(await app.readRecord('producer', 'adler')).toEqual(FIRST.producers[0]);
    expect(await app.readRecord('producer', 'nobody')).toBeUndefined();
    expect(await app.readRecord('producer', '../users/x')).toBeUndefined();
  });

  test('says why there is no catalogue', async () => {
    const world = createWorld();
    const app = await world.startApp();
    const problem = () => app.refresh().then(() => app.getState().problem);
    expect(await problem()).toBe('unpublished');
    world.head = { format: PACK_FORMAT + 1 };
    expect(await problem()).toBe('appTooOld');
    world.readsLeft = 0;
    expect(await problem()).toBe('offline');
  });

  test('works from memory on a phone with no space', async () => {
    const world = createWorld();
    world.publish(FIRST);
    world.writesLeft = 0;
    const app = await world.startApp();
    await app.refresh();
    expect(nameOf(app)).toBe('Weingut adler');
    expect(app.getState().problem).toBe('noSpace');
  });
});

describe('the download', () => {
  test('opens after a restart on a connection that hangs, with its date', async () => {
    const { world } = await phoneWith('everything');
    world.hangs = true;
    const app = await world.startApp();
    void app.refresh();
    expect(await app.readRecord('venue', 'keller')).toEqual(FIRST.venues[0]);
    expect(app.getDownload()).toMatchObject({ status: 'done', downloadedAt: world.time });
  });

  test('resumes by itself after a restart, and fetches nothing twice', async () => {
    const { world, app } = await phoneWith('core');
    world.readsLeft = 2;
    await app.startDownload();
    expect(app.getDownload()).toMatchObject({ status: 'stopped', problem: 'offline' });

    world.mend();
    const before = world.packsRead.splice(0);
    const restarted = await world.startApp();
    expect(restarted.getDownload().doneBytes).toBeGreaterThan(0);
    await restarted.refresh().then(settled);
    expect(restarted.getDownload().status).toBe('done');
    expect(world.packsRead.filter((hash) => before.includes(hash))).toEqual([]);
  });

  test('frees its space when removed, even while it runs, and leaves search', async () => {
    const { world, app } = await phoneWith('core');
    const keys = [...world.stored.keys()];
    const stop = app.subscribe(() => {
      if (app.getDownload().doneBytes === 0) return;
      stop();
      void app.removeDownload();
    });
    await app.startDownload().then(settled);
    expect([...world.stored.keys()]).toEqual(keys);
    expect(app.getDownload().status).toBe('none');
    expect(nameOf(await world.startApp())).toBe('Weingut adler');
  });

  test('mends a pack that was damaged on the phone', async () => {
    const { world, app, packs } = await phoneWith('everything');
    const key = `pack:${packs.find(({ name }) => name === 'records-producer-0')!.hash}`;
    const sound = world.stored.get(key)!;
    world.stored.set(key, sound.replace('About', 'Abort'));
    expect(await app.readRecord('producer', 'adler')).toEqual(FIRST.producers[0]);
    await settled();
    expect(world.stored.get(key)).toBe(sound);
  });
});

describe('an update', () => {
  test('is one read while the head stands still, also after edits and a restart', async () => {
    const { world, app } = await phoneWith('core');
    world.edit({ producers: [aProducer('adler', { name: 'Adlerhof', updatedAt: ++world.time })] });
    world.head = { ...world.head, clock: world.time };
    await app.followHead();
    expect(nameOf(app)).toBe('Adlerhof');

    world.readsLeft = 1;
    const restarted = await world.startApp();
    await restarted.followHead();
    expect(restarted.getState().problem).toBeUndefined();
  });

  test('by one edit fetches no pack, and survives a restart', async () => {
    const { world, app } = await phoneWith('everything');
    world.packsRead = [];
    const edited = aProducer('adler', { name: 'Adlerhof', updatedAt: ++world.time });
    world.edit({ producers: [edited] });
    await app.refresh();
    expect(world.packsRead).toEqual([]);

    world.readsLeft = 0;
    const restarted = await world.startApp();
    expect(await restarted.readRecord('producer', 'adler')).toEqual(edited);
    expect(restarted.getState().tables!.summary('drink', 'auslese')!.producerName).toBe('Adlerhof');
  });

  test.each([
    ['offline', { readsLeft: 4 }],
    ['damaged', { corrupts: true }],
    ['noSpace', { writesLeft: 2 }],
  ])('that fails as %s leaves the last good catalogue', async (problem, fault) => {
    const { world, app } = await phoneWith('everything');
    world.publish(SECOND);
    Object.assign(world, fault);
    await app.refresh();
    expect(app.getState().problem).toBe(problem);

    world.readsLeft = 0;
    for (const each of [app, await world.startApp()]) {
      expect(await each.readRecord('producer', 'adler')).toEqual(FIRST.producers[0]);
    }
  });

  test('leaves one whole catalogue wherever it is cut off, and no leftovers in the end', async () => {
    const second = buildEdition(SECOND);
    const fault = fc.record({ readsLeft: fc.nat(30), writesLeft: fc.nat(20) });
    await fc.assert(
      fc.asyncProperty(fc.array(fault, { minLength: 1, maxLength: 3 }), async (faults) => {
        const { world, packs } = await phoneWith('everything');
        const current = world.publish(SECOND, second).map(({ hash }) => hash);
        for (const each of faults) {
          Object.assign(world, each);
          await (await world.startApp()).refresh();

          world.readsLeft = 0;
          const app = await world.startApp();
          const whole = nameOf(app) === 'Zum Adler' ? SECOND : FIRST;
          expect(await app.readRecord('producer', 'adler')).toEqual(whole.producers[0]);
          expect(await app.readRecord('drink', 'kabinett')).toEqual(whole.drinks[0]);
        }

        world.mend();
        const app = await world.startApp();
        await app.refresh();
        expect(nameOf(app)).toBe('Zum Adler');
        const replaced = packs.filter(({ hash }) => !current.includes(hash));
        expect(replaced.filter(({ hash }) => world.stored.has(`pack:${hash}`))).toEqual([]);
      }),
      { numRuns: 40 },
    );
  });
});
