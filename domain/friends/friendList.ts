import { inNameOrder } from '../catalogue/packs/nameOrder';
import { foldText } from '../text';
import type { Names, Person } from './friendship';

/** A name is folded once, and not again at each keystroke. */
export type Listed<Item> = Item & { folded: string };

const fold = (text: string) => foldText(text).replace(/['.-]/g, '');

export function listByName<Item extends { id: string; name: string }>(
  items: Item[],
): Listed<Item>[] {
  return inNameOrder(items).map((item) => ({ ...item, folded: fold(item.name) }));
}

export const listFriends = (names: Names): Listed<Person>[] =>
  listByName(Object.entries(names).map(([id, name]) => ({ id, name })));

/** Those whose name holds every typed word, whatever its case, accents or punctuation. */
export function matching<Item>(items: Listed<Item>[], query: string): Listed<Item>[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(({ folded }) => words.every((word) => folded.includes(word)));
}
