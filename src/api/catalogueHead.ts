import { doc } from 'firebase/firestore';
import { HEAD_ID, PACKS_COLLECTION } from '../../domain/catalogue/packs/manifest';
import { db } from './firebase';
import { watchDocument } from './watch';

/** Speaks after each edit and publish, and whenever the server is in reach again. */
export const watchCatalogueHead = () => watchDocument(doc(db, PACKS_COLLECTION, HEAD_ID));
