import { compareText } from '../../collections';
import { foldText } from '../../text';

/** Uses no collator, so that every machine builds the same packs from the same records. */
export function inNameOrder<Item extends { id: string; name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: foldText(item.name).replace(/^[^\p{L}\p{N}]+/u, '') }))
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.item.id, b.item.id))
    .map(({ item }) => item);
}
