import { collectionOf, RECORD_TYPES } from '../../../domain/catalogue/kinds';
import { layOver } from '../../../domain/catalogue/packs/catalogues';
import { PACK_FORMAT } from '../../../domain/catalogue/packs/manifest';
import { db } from '../shared/firebase';
import { buildEdition, editionId } from './edition';
import { beginPacking, headRef, readHead } from './head';
import {
  deletePacksExcept,
  publishedRecords,
  queryRecords,
  readEdition,
  uploadEdition,
} from './publishedPacks';

/** New packs cost every phone megabytes, while an edit costs it one read. */
export const EDITS_WORTH_FOLDING = 500;

async function countEditsSince(time: number): Promise<number> {
  const counts = await Promise.all(
    RECORD_TYPES.map((type) =>
      db.collection(collectionOf(type)).where('updatedAt', '>', time).count().get(),
    ),
  );
  return counts.reduce((sum, count) => sum + count.data().count, 0);
}

/** Rebuilds the packs with the edits made since, once enough have gathered. */
export async function foldEdits(now: number): Promise<void> {
  const { edition: current, format, packedAt } = await readHead();
  if (!current || format !== PACK_FORMAT) return;
  if ((await countEditsSince(packedAt)) < EDITS_WORTH_FOLDING) return;

  const head = await beginPacking(now);
  const previous = await readEdition(head);
  const edits = await queryRecords((all) => all.where('updatedAt', '>', head.packedAt));
  const edition = buildEdition(layOver(await publishedRecords(previous), edits));
  await uploadEdition(edition, previous, now);

  const swapped = await db.runTransaction(async (transaction) => {
    // A catalogue published meanwhile is newer than the one that these packs came from.
    if ((await readHead(transaction)).edition !== head.edition) return false;
    transaction.update(headRef, { edition: editionId(edition), packedAt: head.clock });
    return true;
  });
  // The previous edition stays for phones that are part-way through it.
  if (swapped) await deletePacksExcept([edition, previous], now);
}
