import { foldText } from '../../text';

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Uses no collator, so that every machine builds the same packs from the same records. */
export function inNameOrder<Item extends { id: string; name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: foldText(item.name).replace(/^[^\p{L}\p{N}]+/u, '') }))
    .sort((a, b) => compare(a.key, b.key) || compare(a.item.id, b.item.id))
    .map(({ item }) => item);
}
