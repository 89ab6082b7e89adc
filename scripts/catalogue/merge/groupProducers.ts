import { groupBy, sole, uniqueBy, type NonEmpty } from '../collections';
import { indexByPosition } from '../places/positionIndex';
import type { Report } from '../report';
import type { PlacedRow } from '../rows';
import {
  areNeighbouringNamesakesOne,
  beginsTheNameOf,
  couldBe,
  isShortFormOf,
  MOST_COMPARED,
  NEIGHBOURING_KM,
  SAME_DOOR_KM,
  SAME_TOWN_KM,
  toCandidate,
  type Candidate,
} from './evidence';
import { Groups } from './groups';
import { proofsOf } from './proofs';

function joinProven(candidates: Candidate[], groups: Groups<Candidate>) {
  for (const [first, ...others] of groupBy(candidates, proofsOf).values()) {
    for (const other of others) groups.join(first, other);
  }
}

function joinShortForms(candidates: Candidate[], groups: Groups<Candidate>) {
  const located = candidates.filter(({ row }) => row.position);
  const nearest = indexByPosition(located, ({ row }) => row.position!);
  for (const one of located) {
    const famous = one.row.source === 'starter';
    if (one.row.approximate && !famous) continue;
    const [km, matches] = famous
      ? [NEIGHBOURING_KM, beginsTheNameOf]
      : [SAME_DOOR_KM, isShortFormOf];
    for (const other of nearest(one.row.position!, MOST_COMPARED, km)) {
      if (other !== one && matches(one, other)) groups.join(one, other);
    }
  }
}

function joinNeighbours(namesakes: Candidate[], groups: Groups<Candidate>) {
  const located = namesakes.filter(({ row }) => row.position);
  const nearest = indexByPosition(located, ({ row }) => row.position!);
  // One match a source, chosen by both sides, or a town centre would tie all its namesakes together.
  const bestMatches = (one: Candidate) => {
    const likeness = (other: Candidate) =>
      2 * Number(groups.rootOf(other) === groups.rootOf(one)) + Number(other.full === one.full);
    const matches = nearest(one.row.position!, MOST_COMPARED, SAME_TOWN_KM)
      .filter((other) => other !== one && areNeighbouringNamesakesOne(one, other))
      .sort((a, b) => likeness(b) - likeness(a));
    const ownSource = matches.filter(({ row }) => row.source === one.row.source);
    return { ownSource, best: uniqueBy(matches, ({ row }) => row.source) };
  };
  const chosen = new Map(located.map((one) => [one, bestMatches(one)]));
  for (const [one, { ownSource, best }] of chosen) {
    const mutual = best.filter((other) => chosen.get(other)?.best.includes(one));
    for (const other of [...ownSource, ...mutual]) groups.join(one, other);
  }
}

/** A row with no position joins a namesake only if just one producer fits it. */
function joinUnlocated(namesakes: Candidate[], groups: Groups<Candidate>) {
  if (namesakes.length > MOST_COMPARED) return;
  for (const vague of namesakes.filter(({ row }) => !row.position)) {
    const fitting = namesakes.filter((other) => other !== vague && couldBe(vague, other));
    const sameName = fitting.filter(({ full }) => full === vague.full);
    const located = (list: Candidate[]) => list.filter(({ row }) => row.position);
    const match = [fitting, sameName, located(sameName), located(fitting)]
      .map((list) => sole(groups.split(list)))
      .find(Boolean);
    if (match) groups.join(match[0], vague);
  }
}

/** Gathers the rows of each producer, keeping their order. */
export function groupProducers(rows: PlacedRow[], report: Report): NonEmpty<PlacedRow>[] {
  const candidates = rows.map(toCandidate);
  const byName = groupBy(candidates, ({ row, cores }) => cores.map((core) => row.country + core));
  const namesakes = [...byName.values()].filter((list) => list.length > 1);

  const groups = new Groups<Candidate>();
  joinProven(candidates, groups);
  joinShortForms(candidates, groups);
  for (const list of namesakes) joinNeighbours(list, groups);
  for (const list of namesakes) joinUnlocated(list, groups);

  const producers: NonEmpty<PlacedRow>[] = [];
  for (const group of groups.split(candidates)) {
    const members = group.map(({ row }) => row) as NonEmpty<PlacedRow>;
    if (members.every(({ unconfirmed }) => unconfirmed)) {
      for (const row of members) report.leftOut(row, 'nothing shows that it is still open');
      continue;
    }
    const [{ source, ref, name }, ...others] = members;
    for (const row of others)
      report.merged(row, 'same producer as another row', `${source} ${ref} ${name}`);
    producers.push(members);
  }
  return producers;
}
