import type { Firestore } from 'firebase/firestore';
import type { CatalogueServer } from '../../../domain/catalogue/offline/ports';
import { catalogueServer } from '../catalogue';

/** The app's own reader of the catalogue, with a count of what it has used. */
export function meteredServer(db: Firestore) {
  const real = catalogueServer(db);
  const used = { requests: 0, reads: 0, answers: [] as unknown[] };

  async function meter<Answer>(request: Promise<Answer>) {
    const answer = await request;
    used.requests++;
    // A query that finds nothing is billed as one read.
    used.reads += Array.isArray(answer) ? Math.max(1, answer.length) : 1;
    used.answers.push(answer);
    return answer;
  }

  const server: CatalogueServer = {
    readHead: () => meter(real.readHead()),
    readPack: (hash) => meter(real.readPack(hash)),
    readEdits: (type, after) => meter(real.readEdits(type, after)),
    readRecord: (type, id) => meter(real.readRecord(type, id)),
  };
  return { server, used };
}
