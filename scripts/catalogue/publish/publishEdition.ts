import { EDITORS } from '../../../domain/catalogue/editors';
import { countRecords } from '../../../domain/catalogue/packs/catalogues';
import { PACK_FORMAT, readerOf } from '../../../domain/catalogue/packs/manifest';
import { unpackCatalogue } from '../../../domain/catalogue/packs/recordPacks';
import { buildEdition, editionId, type Edition } from '../../../functions/src/catalogue/edition';
import { beginPacking, headRef, readHead } from '../../../functions/src/catalogue/head';
import {
  deletePacksExcept,
  publishedRecords,
  queryRecords,
  readEdition,
  uploadEdition,
} from '../../../functions/src/catalogue/publishedPacks';
import { changesFrom, reconcile } from './reconcile';
import { writeDocuments } from './writeDocuments';

export interface PublishOptions {
  now: number;
  /** Retire the records that the edition lacks, however many they are. */
  retireMissing?: boolean;
  /** Stop once phones can use the catalogue. A later publish writes the documents. */
  packsOnly?: boolean;
  report?(line: string): void;
}

export interface PublishResult {
  packs: number;
  documents: number;
  editsKept: number;
  retired: number;
  /** Missing from the edition, but too many to retire unasked. */
  spared: number;
}

/**
 * Packs go first, so that phones can use the catalogue within seconds; the documents follow.
 * It can be cut off at any point and run again. Undefined: this edition was already published.
 */
export async function publishEdition(
  source: Edition,
  { now, retireMissing = false, packsOnly = false, report = () => {} }: PublishOptions,
): Promise<PublishResult | undefined> {
  const found = await readHead();
  const isRepeat = found.publishedFrom === editionId(source) && !retireMissing;
  if (isRepeat && (await readEdition(found))) return undefined;

  const head = await beginPacking(now);
  const previous = await readEdition(head);
  const published = await publishedRecords(previous);
  const incoming = unpackCatalogue(readerOf(source.files));
  const edited = await queryRecords((all) => all.where('source', 'array-contains-any', EDITORS));
  const { catalogue, retired, spared } = reconcile(
    { incoming, edited, published },
    { packedAt: head.clock, retireMissing },
  );
  const edition = countRecords(changesFrom(incoming, catalogue)) ? buildEdition(catalogue) : source;

  const packs = await uploadEdition(edition, previous, now);
  await headRef.update({
    format: PACK_FORMAT,
    edition: editionId(edition),
    packedAt: head.clock,
    publishedFrom: null,
  });
  await deletePacksExcept([edition, previous], now);
  report(`Phones can now read the catalogue's ${countRecords(catalogue)} records.`);

  const result = { packs, documents: 0, editsKept: countRecords(edited), retired, spared };
  if (packsOnly) return result;
  // Only after a publish that ran to its end are the documents known to match the packs.
  const unsure = head.publishedFrom ? changesFrom(published, catalogue) : catalogue;
  const documents = await writeDocuments(unsure, report);
  await headRef.update({ publishedFrom: editionId(source) });
  return { ...result, documents };
}
