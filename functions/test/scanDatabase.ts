import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { db } from '../src/shared/firebase';

/** Found by listing, so it includes what lies under a document that no longer exists. */
async function documentsUnder(parent: Firestore | DocumentReference): Promise<DocumentReference[]> {
  const collections = await parent.listCollections();
  const children = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  return [...children, ...(await Promise.all(children.map(documentsUnder))).flat()];
}

/** The path of every document that has one of these texts in its path, a field's name or a value. */
export async function documentsMentioning(...texts: string[]): Promise<string[]> {
  const documents = await db.getAll(...(await documentsUnder(db)));
  return documents
    .filter((document) => {
      const whole = JSON.stringify([document.ref.path, document.data()]).toLowerCase();
      return document.exists && texts.some((text) => whole.includes(text.toLowerCase()));
    })
    .map(({ ref }) => ref.path);
}
