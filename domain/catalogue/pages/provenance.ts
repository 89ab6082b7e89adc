import { isEdited } from '../editors';
import { sourceById } from '../sources';
import type { Summary } from '../tables';

interface Sourced {
  source: string[];
  updatedAt: number;
}

/** Where a record came from. `updatedAt` is left out where it only stands for a data set's year. */
export function provenanceOf(record: Sourced) {
  const sources = record.source.flatMap((id) => sourceById(id) ?? []);
  const hasOwnDate = isEdited(record) || !sources.some(({ year }) => year);
  return { sources, updatedAt: hasOwnDate && record.updatedAt > 0 ? record.updatedAt : undefined };
}

/** Sakenowa asks for a credit wherever its data shows, and a summary does not name its sources. */
export const mayBeFromSakenowa = ({ type, country, categories }: Summary) =>
  type !== 'region' && country === 'JP' && categories.includes('sake');
