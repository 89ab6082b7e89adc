import type { ProducerKind } from '../../../domain/catalogue/kinds';
import { ownHost } from '../clean/contact';
import { unique } from '../collections';
import { townKey } from '../places/gazetteer';
import { kmBetween } from '../places/positionIndex';
import { smallestAround } from '../regions/regionTree';
import type { PlacedRow } from '../rows';
import { partsOf, type NameParts } from './names';

export const SAME_DOOR_KM = 0.15;
export const SAME_PREMISES_KM = 0.5;
export const NEIGHBOURING_KM = 5;
export const SAME_TOWN_KM = 30;
export const SAME_REGION_KM = 150;
/** Keeps thousands of rows with one name, or on one point, from being compared pair by pair. */
export const MOST_COMPARED = 50;

/** A row with what it is compared by. */
export interface Candidate extends NameParts {
  row: PlacedRow;
  /** The cores of its name and aliases. */
  cores: string[];
  /** Its host without hyphens or the ending, so that its .com and its .de do not differ. */
  site?: string;
}

/** The name as other lists may write it. */
function spellingsOf({ name, kind }: PlacedRow): string[] {
  const [head = name] = name.split(/ [-–—] | \(/);
  const spellings = partsOf(head).words.length > 0 ? [name, head] : [name];
  // One list of breweries has lost its accented letters altogether: "Weissbru".
  return kind === 'brewery' ? [...spellings, name.replace(/[à-ž]/g, '')] : spellings;
}

export const toCandidate = (row: PlacedRow): Candidate => ({
  ...partsOf(row.name),
  row,
  cores: unique([...spellingsOf(row), ...row.aliases].map((name) => partsOf(name).core)),
  site: ownHost(row.website)?.replace(/(\.(com?|org|net|ne|or))?\.[a-z0-9-]+$|-/g, ''),
});

export const kmApart = (a: PlacedRow, b: PlacedRow): number =>
  a.position && b.position ? kmBetween(a.position, b.position) : Infinity;

export const inSameTown = (a: PlacedRow, b: PlacedRow): boolean =>
  !!a.town && !!b.town && townKey(a.town) === townKey(b.town);

/** Both are known, and they are not the same. */
export const differ = <T>(a: T | undefined, b: T | undefined): boolean => !!a && !!b && a !== b;

/** Sources file these under whichever trade they list. */
const OFTEN_MISFILED: ProducerKind[] = ['cidery', 'meadery', 'sake_brewery', 'other'];

const sameTrade = ({ row: a }: Candidate, { row: b }: Candidate) =>
  a.kind === b.kind ||
  (a.source !== b.source && OFTEN_MISFILED.includes(a.kind) !== OFTEN_MISFILED.includes(b.kind));

/** For two rows of one name that both have a position. */
export function areNeighbouringNamesakesOne(a: Candidate, b: Candidate): boolean {
  // An operator who writes two names means two producers.
  if (a.row.source === 'csv' && b.row.source === 'csv' && a.full !== b.full) return false;
  const km = kmApart(a.row, b.row);
  const exact = !a.row.approximate && !b.row.approximate;
  if (exact && km <= SAME_DOOR_KM) return true;
  if (km > SAME_TOWN_KM || !sameTrade(a, b) || differ(a.title, b.title)) return false;

  const otherSite = differ(a.site, b.site);
  if (a.row.source === b.row.source) {
    const together =
      (exact && km <= SAME_PREMISES_KM) || (inSameTown(a.row, b.row) && a.full === b.full);
    return together && !otherSite;
  }
  if (km <= NEIGHBOURING_KM || inSameTown(a.row, b.row)) return true;
  // The starter names the nearest well-known town, which may be some way off.
  return (a.row.source === 'starter' || b.row.source === 'starter') && !otherSite;
}

/** For rows at one door: "Loosen" and "Weingut Dr. Loosen". */
export function isShortFormOf(a: Candidate, b: Candidate): boolean {
  if (b.row.approximate || !sameTrade(a, b) || a.words.length === 0) return false;
  // In one village street, Weingut Schmitt and Weingut Karl Schmitt are often two families.
  if (a.row.source === b.row.source && (!a.site || a.site !== b.site)) return false;
  return a.words.every((word) => b.words.includes(word));
}

/** For a well-known producer and a row in its town: "Penfolds" and "Penfolds Magill". */
export function beginsTheNameOf(famous: Candidate, other: Candidate): boolean {
  if (other.row.source === 'starter' || !sameTrade(famous, other)) return false;
  if (differ(famous.site, other.site) || differ(famous.title, other.title)) return false;
  // Half of Margaux is called Margaux something.
  if (townKey(famous.row.town ?? '').includes(famous.core)) return false;
  return famous.words.length > 0 && famous.words.every((word, at) => other.words[at] === word);
}

/** For a row with no position: nothing known of it speaks against its being `other`. */
export function couldBe(vague: Candidate, other: Candidate): boolean {
  const [a, b] = [vague.row, other.row];
  if (!sameTrade(vague, other) || differ(vague.title, other.title)) return false;
  if (differ(a.stateCode, b.stateCode)) return false;
  if (inSameTown(a, b) || a.key === b.key) return true;
  if (a.source === b.source) {
    return !a.town && !b.town && !!a.stateCode && a.home === b.home && vague.full === other.full;
  }
  if (differ(vague.site, other.site) && vague.full !== other.full) return false;
  if (a.town && b.town && vague.full !== other.full && b.source !== 'starter') return false;
  if (a.stateCode || a.home.level === 'country' || !a.home.centre) return true;
  const inOtherAreas =
    a.home.level === 'area' &&
    b.home.level === 'area' &&
    smallestAround([a.home, b.home])?.level === 'country';
  return !inOtherAreas && (!b.position || kmBetween(a.home.centre, b.position) <= SAME_REGION_KM);
}
