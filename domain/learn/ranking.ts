import { compareText } from '../collections';
import type { Person } from '../friends/friendship';

export interface Scorer extends Person {
  score: number;
}

/** Highest score first. Equal scores share a rank, and stand in the same order on every phone. */
export function ranked<Entry extends Scorer>(
  entries: readonly Entry[],
): (Entry & { rank: number })[] {
  const sorted = [...entries].sort((a, b) => b.score - a.score || compareText(a.id, b.id));
  return sorted.map((entry) => ({
    ...entry,
    rank: sorted.findIndex(({ score }) => score === entry.score) + 1,
  }));
}
