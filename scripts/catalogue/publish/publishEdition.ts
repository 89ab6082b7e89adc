import { isDeepStrictEqual } from 'node:util';
import { EDITORS } from '../../../domain/catalogue/editors';
import { countRecords } from '../../../domain/catalogue/packs/catalogues';
import { PACK_FORMAT, readerOf } from '../../../domain/catalogue/packs/manifest';
import { unpackCatalogue } from '../../../domain/catalogue/packs/recordPacks';
import { buildEdition, editionId, type Edition } from '../../../functions/src/catalogue/edition';
import { beginPacking, headRef } from '../../../functions/src/catalogue/head';
import {
  deletePacksExcept,
  queryRecords,
  readPublished,
  uploadEdition,
} from '../../../functions/src/catalogue/publishedPacks';
import { reconcile } from './reconcile';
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
  const head = await beginPacking(now);
  const published = await readPublished(head);
  const packsAreSound = published.hashes.length > 0;
  if (packsAreSound && head.publishedFrom === editionId(source) && !retireMissing) return undefined;

  const incoming = unpackCatalogue(readerOf(source.files));
  const edited = await queryRecords((all) => all.where('source', 'array-contains-any', EDITORS));
  const { catalogue, retired, spared } = reconcile(
    { incoming, edited, published: published.records },
    { packedAt: head.clock, retireMissing },
  );
  const edition = isDeepStrictEqual(catalogue, incoming) ? source : buildEdition(catalogue);

  const { hashes, uploaded } = await uploadEdition(edition, published.hashes, now);
  await headRef.update({
    format: PACK_FORMAT,
    edition: editionId(edition),
    packedAt: head.clock,
    publishedFrom: null,
  });
  await deletePacksExcept([...hashes, ...published.hashes], now);
  report(`Phones can now read the catalogue's ${countRecords(catalogue)} records.`);

  const result = {
    packs: uploaded,
    documents: 0,
    editsKept: countRecords(edited),
    retired,
    spared,
  };
  if (packsOnly) return result;
  const documents = await writeDocuments(catalogue, report);
  await headRef.update({ publishedFrom: editionId(source) });
  return { ...result, documents };
}
