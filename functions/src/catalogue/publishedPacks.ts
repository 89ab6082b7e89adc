import { collectionOf, type RecordType } from '../../../domain/catalogue/kinds';
import { gatherCatalogue, type AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import {
  PACK_FORMAT,
  PACKS_COLLECTION,
  parseManifest,
  readerOf,
  type Head,
} from '../../../domain/catalogue/packs/manifest';
import { unpackCatalogue } from '../../../domain/catalogue/packs/recordPacks';
import type { Catalogue } from '../../../domain/catalogue/records';
import type { PackFiles } from '../../../domain/catalogue/tables';
import { inParallel } from '../../../domain/inParallel';
import { DAY } from '../../../domain/time';
import { db } from '../shared/firebase';
import { editionId, sha256, type Edition } from './edition';

const PACKS_AT_ONCE = 4;
const packs = db.collection(PACKS_COLLECTION);

class DamagedPack extends Error {}

async function readPack(hash: string): Promise<string> {
  const text: unknown = (await packs.doc(hash).get()).get('text');
  if (typeof text !== 'string' || sha256(text) !== hash) throw new DamagedPack(hash);
  return text;
}

/** The records that `select` picks from each of the four collections. */
export const queryRecords = (select: (all: FirebaseFirestore.Query) => FirebaseFirestore.Query) =>
  gatherCatalogue(async (type: RecordType) => {
    const { docs } = await select(db.collection(collectionOf(type))).get();
    return docs.map((doc) => doc.data() as AnyRecord);
  });

/**
 * The published records, and the packs that hold them. Packs that are damaged or of another
 * format are passed over for the documents, which are the source of truth.
 */
export async function readPublished(head: Head): Promise<{ records: Catalogue; hashes: string[] }> {
  try {
    if (head.edition && head.format === PACK_FORMAT) {
      const manifest = parseManifest(await readPack(head.edition));
      const files: PackFiles = {};
      await inParallel(manifest.packs, PACKS_AT_ONCE, async ({ name, hash }) => {
        files[name] = await readPack(hash);
      });
      const hashes = [head.edition, ...manifest.packs.map(({ hash }) => hash)];
      return { records: unpackCatalogue(readerOf(files)), hashes };
    }
  } catch (error) {
    if (!(error instanceof DamagedPack)) throw error;
  }
  return { records: await queryRecords((all) => all), hashes: [] };
}

/** Stores an edition's packs, which no phone reads until the head names it. */
export async function uploadEdition(edition: Edition, present: string[], now: number) {
  const texts = new Map(
    edition.manifest.packs.map(({ name, hash }) => [hash, edition.files[name]]),
  );
  texts.set(editionId(edition), JSON.stringify(edition.manifest));
  const missing = [...texts].filter(([hash]) => !present.includes(hash));
  await inParallel(missing, PACKS_AT_ONCE, ([hash, text]) =>
    packs.doc(hash).set({ text, createdAt: now }),
  );
  return { hashes: [...texts.keys()], uploaded: missing.length };
}

/** Packs under a day old stay, since another packing may be about to name them. */
export async function deletePacksExcept(keep: string[], now: number): Promise<void> {
  const { docs } = await packs
    .where('createdAt', '<', now - DAY)
    .select()
    .get();
  const unused = docs.filter(({ id }) => !keep.includes(id));
  await inParallel(unused, PACKS_AT_ONCE, (doc) =>
    doc.ref.delete({ lastUpdateTime: doc.updateTime }),
  );
}
