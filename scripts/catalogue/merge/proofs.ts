import { ownHost } from '../clean/contact';
import { townKey } from '../places/gazetteer';
import type { Candidate } from './evidence';

/** Producers here trade under brands, not family names, and a brand has one owner in a state. */
const ONE_NAME_A_STATE = ['US', 'CA', 'AU'];

function byWebsite({ row, site, cores, words }: Candidate): string[] {
  if (!site) return [];
  // A word of the name that is also in its web address is the brand. A town's name is not.
  const brands = words.filter(
    (word) => word.length >= 4 && site.includes(word) && !townKey(row.town ?? '').includes(word),
  );
  // The whole host, since weingut-becker.de and weingutbecker.com are two families.
  const host = ownHost(row.website);
  return [...cores, ...brands].map((name) => `${row.country} ${host} ${name}`);
}

/** Rows that share one of these are one producer, however far apart they are. */
export function proofsOf(candidate: Candidate): string[] {
  const { row, full, core } = candidate;
  const proofs = byWebsite(candidate);
  // A spreadsheet's key is only a name and a town, and there is more than one Springfield.
  if (row.source === 'csv') return proofs;
  const branded = ONE_NAME_A_STATE.includes(row.country) && row.stateCode && full !== core;
  return [
    row.key,
    ...proofs,
    ...(branded && row.source !== 'osm' ? [`${row.stateCode} ${full}`] : []),
  ];
}
