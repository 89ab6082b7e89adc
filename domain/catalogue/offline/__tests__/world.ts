import { buildEdition, editionId, sha256 } from '../../../../functions/src/catalogue/edition';
import { Refusal } from '../../../calls/refusal';
import { emptyCatalogue, layOver, recordsOf } from '../../packs/catalogues';
import { PACK_FORMAT } from '../../packs/manifest';
import type { Catalogue } from '../../records';
import { createCatalogueKeeper } from '../catalogueKeeper';
import type { CatalogueServer } from '../ports';
import { memoryStore } from './memoryStore';

/** A server and one phone's storage, with the ways in which each can fail. */
export function createWorld() {
  const packs = new Map<string, string>();
  const stored = new Map<string, string>();
  let records = emptyCatalogue();

  const world = {
    stored,
    head: undefined as object | undefined,
    time: 5000,
    packsRead: [] as string[],
    readsLeft: Infinity,
    writesLeft: Infinity,
    hangs: false,
    corrupts: false,

    publish(catalogue: Catalogue, edition = buildEdition(catalogue)) {
      records = catalogue;
      packs.set(editionId(edition), JSON.stringify(edition.manifest));
      edition.manifest.packs.forEach(({ name, hash }) => packs.set(hash, edition.files[name]!));
      const times = { packedAt: ++world.time, clock: world.time };
      world.head = {
        format: PACK_FORMAT,
        edition: editionId(edition),
        publishedFrom: null,
        ...times,
      };
      return edition.manifest.packs;
    },

    edit(lists: Partial<Catalogue>) {
      records = layOver(records, { ...emptyCatalogue(), ...lists });
    },

    mend: () =>
      Object.assign(world, { readsLeft: Infinity, writesLeft: Infinity, corrupts: false }),

    /** The app, started afresh on what the phone has stored. */
    async startApp() {
      const keeper = createCatalogueKeeper({ server, store, sha256, now: () => world.time });
      await keeper.open();
      return keeper;
    },
  };

  async function answer<Value>(read: () => Value): Promise<Value> {
    if (world.hangs) await new Promise(() => {});
    if (world.readsLeft-- <= 0) throw new Refusal('common.errors.offline');
    return read();
  }

  const server: CatalogueServer = {
    readHead: () => answer(() => world.head),
    readPack: (hash) =>
      answer(() => {
        world.packsRead.push(hash);
        return packs.get(hash)?.slice(world.corrupts ? 1 : 0);
      }),
    readEdits: (type, after) =>
      answer(() => recordsOf(records, type).filter(({ updatedAt }) => updatedAt > after)),
    readRecord: (type, id) => answer(() => recordsOf(records, type).find((each) => each.id === id)),
  };

  const store = {
    ...memoryStore(stored),
    async setItem(key: string, value: string) {
      if (world.writesLeft-- <= 0) throw new Error('database or disk is full');
      stored.set(key, value);
    },
  };

  return world;
}
