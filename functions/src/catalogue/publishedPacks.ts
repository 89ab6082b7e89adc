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

/** Undefined when there is none, or its packs are damaged or of another format. */
export async function readEdition(head: Head): Promise<Edition | undefined> {
  if (!head.edition || head.format !== PACK_FORMAT) return undefined;
  try {
    const manifest = parseManifest(await readPack(head.edition));
    const files: PackFiles = {};
    await inParallel(manifest.packs, PACKS_AT_ONCE, async ({ name, hash }) => {
      files[name] = await readPack(hash);
    });
    return { manifest, files };
  } catch (error) {
    if (error instanceof DamagedPack) return undefined;
    throw error;
  }
}

/** With no sound edition they come from the documents, which are the source of truth. */
export const publishedRecords = async (edition: Edition | undefined): Promise<Catalogue> =>
  edition ? unpackCatalogue(readerOf(edition.files)) : queryRecords((all) => all);

const hashesOf = (edition?: Edition) =>
  edition ? [editionId(edition), ...edition.manifest.packs.map(({ hash }) => hash)] : [];

/** Stores the packs that `previous` lacks, and counts them. Phones wait for the head to name it. */
export async function uploadEdition(edition: Edition, previous: Edition | undefined, now: number) {
  const texts = new Map(
    edition.manifest.packs.map(({ name, hash }) => [hash, edition.files[name]]),
  );
  texts.set(editionId(edition), JSON.stringify(edition.manifest));
  hashesOf(previous).forEach((hash) => texts.delete(hash));
  await inParallel([...texts], PACKS_AT_ONCE, ([hash, text]) =>
    packs.doc(hash).set({ text, createdAt: now }),
  );
  return texts.size;
}

/** Packs under a day old stay, since another packing may be about to name them. */
export async function deletePacksExcept(editions: (Edition | undefined)[], now: number) {
  const keep = editions.flatMap(hashesOf);
  const { docs } = await packs
    .where('createdAt', '<', now - DAY)
    .select()
    .get();
  const unused = docs.filter(({ id }) => !keep.includes(id));
  await inParallel(unused, PACKS_AT_ONCE, (doc) =>
    doc.ref.delete({ lastUpdateTime: doc.updateTime }),
  );
}
