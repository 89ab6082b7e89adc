import type { Query } from 'firebase-admin/firestore';

export const readAll = async <Data>(query: Query<Data>) =>
  (await query.get()).docs.map((doc) => doc.data());
