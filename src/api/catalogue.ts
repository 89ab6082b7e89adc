import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import { collectionOf } from '../../domain/catalogue/kinds';
import type { CatalogueServer } from '../../domain/catalogue/offline/ports';
import { HEAD_ID, PACKS_COLLECTION } from '../../domain/catalogue/packs/manifest';
import { MINUTE, SECOND } from '../../domain/time';
import { answeredWithin } from './answeredWithin';
import { rethrowTranslated } from './errors';

const SMALL_READ_WAIT = 12 * SECOND;
const LARGE_READ_WAIT = 3 * MINUTE;

/** Reads never use Firestore's cache, which answers offline with no rows. */
export function catalogueServer(db: Firestore): CatalogueServer {
  const ask = <Answer>(wait: number, read: Promise<Answer>) =>
    answeredWithin(wait, read).catch(rethrowTranslated);
  const readDocument = async (wait: number, path: string, id: string) =>
    (await ask(wait, getDocFromServer(doc(db, path, id)))).data();

  return {
    readHead: () => readDocument(SMALL_READ_WAIT, PACKS_COLLECTION, HEAD_ID),
    readPack: async (hash) => (await readDocument(LARGE_READ_WAIT, PACKS_COLLECTION, hash))?.text,
    readRecord: (type, id) => readDocument(SMALL_READ_WAIT, collectionOf(type), id),
    async readEdits(type, after) {
      const edits = query(collection(db, collectionOf(type)), where('updatedAt', '>', after));
      const { docs } = await ask(LARGE_READ_WAIT, getDocsFromServer(edits));
      return docs.map((edit) => edit.data());
    },
  };
}
