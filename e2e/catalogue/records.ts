import { collectionOf, type RecordType } from '../../domain/catalogue/kinds';
import { db } from '../../functions/src/shared/firebase';

/** The path of a seeded record's link. */
export async function pathOf(type: RecordType, name: string): Promise<string> {
  const { docs } = await db.collection(collectionOf(type)).where('name', '==', name).get();
  if (!docs[0]) throw new Error(`The catalogue has no ${type} named ${name}.`);
  return `/${type}/${docs[0].id}`;
}
