import { memoryStore } from '../../../../domain/catalogue/offline/__tests__/memoryStore';
import { createCatalogueKeeper } from '../../../../domain/catalogue/offline/catalogueKeeper';
import {
  aDrink,
  aProducer,
  sampleCatalogue,
} from '../../../../domain/catalogue/packs/__tests__/samples';
import { PACKS_COLLECTION } from '../../../../domain/catalogue/packs/manifest';
import type { Editor } from '../../../../domain/catalogue/editors';
import type { Catalogue } from '../../../../domain/catalogue/records';
import { DAY } from '../../../../domain/time';
import { buildEdition, sha256 } from '../../../../functions/src/catalogue/edition';
import { EDITS_WORTH_FOLDING, foldEdits } from '../../../../functions/src/catalogue/foldEdits';
import { readHead } from '../../../../functions/src/catalogue/head';
import {
  readRecord,
  saveRecord,
  type RecordChange,
} from '../../../../functions/src/catalogue/saveRecord';
import { db } from '../../../../functions/src/shared/firebase';
import { newCaller } from '../../../../functions/test/callers';
import { clientOf } from '../../../../functions/test/rules';
import { meteredServer } from '../../../../src/api/__tests__/meteredServer';
import { publishEdition, type PublishOptions } from '../publishEdition';

const publish = (lists: Partial<Catalogue> = {}, options: Partial<PublishOptions> = {}) =>
  publishEdition(buildEdition(sampleCatalogue(lists)), { now: Date.now(), ...options });

const edit = (by: Editor, ...changes: RecordChange[]) =>
  db.runTransaction((transaction) => saveRecord(transaction, { by, now: Date.now() }, ...changes));

const rename = (id: string, name: string): RecordChange => ({
  type: 'producer',
  record: aProducer(id, { name }),
});

let uid: string;

async function newPhone() {
  const { server, used } = meteredServer(clientOf(uid));
  const keeper = createCatalogueKeeper({ server, store: memoryStore(), sha256, now: Date.now });
  await keeper.refresh();
  await keeper.startDownload();
  return { ...keeper, used };
}

beforeAll(async () => {
  ({ uid } = await newCaller('Reader'));
});

beforeEach(() =>
  Promise.all(
    ['producers', 'drinks', 'venues', 'regions', PACKS_COLLECTION].map((name) =>
      db.recursiveDelete(db.collection(name)),
    ),
  ),
);

test('publishing writes what changed, and nothing when nothing did', async () => {
  expect(await publish()).toMatchObject({ documents: 7 });
  const head = await readHead();
  expect(await publish()).toBeUndefined();
  expect(await readHead()).toEqual(head);

  const { description: _dropped, ...plain } = aProducer('berg');
  expect(await publish({ producers: [aProducer('adler'), plain] })).toMatchObject({ documents: 1 });
  expect(await readRecord('producer', 'berg')).toEqual(plain);
  expect(await (await newPhone()).readRecord('producer', 'berg')).toEqual(plain);
});

test('importing again keeps the edits of producers and moderators', async () => {
  await publish();
  await edit('producer', rename('adler', 'Adlerhof'));
  await edit(
    'moderator',
    { type: 'drink', record: aDrink('sekt', 'berg') },
    { type: 'drink', record: aDrink('auslese', 'adler', { retired: true }) },
  );

  const reimport = { producers: [aProducer('adler', { name: 'Imported' })], venues: [] };
  expect(await publish(reimport)).toMatchObject({ editsKept: 3, retired: 1 });

  const phone = await newPhone();
  for (const read of [readRecord, phone.readRecord]) {
    expect(await read('producer', 'adler')).toMatchObject({
      name: 'Adlerhof',
      source: ['starter', 'producer'],
    });
    expect(await read('drink', 'auslese')).toMatchObject({ retired: true });
    expect(await read('venue', 'keller')).toMatchObject({ retired: true });
    // The import dropped this producer, but the moderator's drink still needs it.
    expect(await read('producer', 'berg')).toEqual(aProducer('berg'));
  }
});

test('an edit made while a publish is writing stands', async () => {
  await publish();
  const getAll = db.getAll.bind(db);
  const spy = jest.spyOn(db, 'getAll').mockImplementation(async (...refs) => {
    const found = await getAll(...refs);
    if (found[0]!.id === 'adler') {
      spy.mockRestore();
      await edit('producer', rename('adler', 'Adlerhof'));
    }
    return found;
  });
  await publish({ producers: [aProducer('adler', { name: 'Imported' }), aProducer('berg')] });

  expect((await readRecord('producer', 'adler'))!.name).toBe('Adlerhof');
  expect((await (await newPhone()).readRecord('producer', 'adler'))!.name).toBe('Adlerhof');
});

test('publishing again finishes one that was cut off, and mends damaged packs', async () => {
  await publish({}, { packsOnly: true });
  const phone = await newPhone();
  await phone.removeDownload();
  expect(await phone.readRecord('producer', 'berg')).toEqual(aProducer('berg'));
  expect(await publish()).toMatchObject({ packs: 0, documents: 7 });

  await db.doc(`${PACKS_COLLECTION}/${(await readHead()).edition}`).update({ text: '{}' });
  expect((await newPhone()).getState().problem).toBe('damaged');
  await publish();
  expect((await newPhone()).getDownload().status).toBe('done');
});

test('a build that lacks much of the catalogue retires nothing unless asked', async () => {
  const drinks = Array.from({ length: 101 }, (_, at) => aDrink(`cask-${at}`, 'adler'));
  await publish({ drinks }, { packsOnly: true });
  expect(await publish({}, { packsOnly: true })).toMatchObject({ retired: 0, spared: 101 });
  expect(await publish({}, { packsOnly: true, retireMissing: true })).toMatchObject({
    retired: 101,
  });
});

test('a refresh after one edit costs at most 10 reads and 50 kB', async () => {
  await publish();
  const phone = await newPhone();
  await edit('producer', rename('adler', 'Adlerhof'));

  const used = Object.assign(phone.used, { requests: 0, reads: 0, answers: [] });
  await phone.refresh();

  expect(phone.getState().tables!.summary('producer', 'adler')!.name).toBe('Adlerhof');
  // The rules look the account up for each request, which is billed too.
  expect(used.reads + used.requests).toBeLessThanOrEqual(10);
  expect(JSON.stringify(used.answers).length).toBeLessThan(50_000);
});

test('a record that breaks the schema is refused, and nothing is written', async () => {
  const record = aProducer('adler', { website: 'ftp://example.com' });
  await expect(
    edit('producer', rename('berg', 'Berghof'), { type: 'producer', record }),
  ).rejects.toThrow('common.errors.badInput');
  expect(await readRecord('producer', 'berg')).toBeUndefined();
});

test('the fold waits for enough edits, then packs them and clears old packs away', async () => {
  await publish({ drinks: [] });
  const oldest = (await readHead()).edition;
  await publish();
  const { edition } = await readHead();
  await edit('producer', rename('adler', 'Adlerhof'));
  await foldEdits(Date.now());
  expect((await readHead()).edition).toBe(edition);

  const phone = await newPhone();
  const more = Array.from({ length: EDITS_WORTH_FOLDING - 1 }, (_, at) =>
    rename(`p${at}`, `P ${at}`),
  );
  await edit('moderator', ...more);
  await foldEdits(Date.now() + 2 * DAY);
  await edit('producer', rename('berg', 'Berghof'));

  await phone.refresh();
  const tables = phone.getState().tables!;
  expect(tables.count('producer')).toBe(more.length + 2);
  expect(tables.edits.producers.map(({ name }) => name)).toEqual(['Berghof']);
  expect((await phone.readRecord('producer', 'adler'))!.name).toBe('Adlerhof');
  const kept = (await db.collection(PACKS_COLLECTION).listDocuments()).map(({ id }) => id);
  expect(kept).toContain(edition);
  expect(kept).not.toContain(oldest);
});
