import type { SourceId } from '../../../domain/catalogue/sources';
import { compareText } from '../collections';
import type { CleanRow } from '../rows';

/** A merged record takes its id from the first of these that knows it. New sources go last. */
const SENIORITY: SourceId[] = [
  'starter',
  'osm-wineries',
  'osm-distilleries',
  'openbrewerydb',
  'osm-breweries-canada',
  'open-beer-database',
  'x-wines',
  'sakenowa',
  'sake-open-data',
  'sake-dataset',
  'japan-municipalities',
  'eu-wine-pdo',
  'us-ava',
  'osm',
  'csv',
];

type Keyed = Pick<CleanRow, 'source' | 'key'>;

// A row's place in its file must not decide anything.
const contentOf = (row: Keyed) => JSON.stringify({ ...row, ref: undefined });

export const bySeniority = (a: Keyed, b: Keyed): number =>
  SENIORITY.indexOf(a.source) - SENIORITY.indexOf(b.source) ||
  compareText(a.key, b.key) ||
  compareText(contentOf(a), contentOf(b));

const TRUST: Partial<Record<SourceId, number>> = { csv: 3, starter: 2, osm: 1 };

export const trustIn = ({ source }: CleanRow): number => TRUST[source] ?? 0;

/** Whose word counts where rows differ: the operator's, the starter's, then the newest. */
export const byTrust = (a: CleanRow, b: CleanRow): number =>
  trustIn(b) - trustIn(a) || b.updatedAt - a.updatedAt;
