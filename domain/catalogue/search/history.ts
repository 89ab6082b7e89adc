const MAX_REMEMBERED = 10;

/** Puts `item` first, in place of any earlier item with the same key. */
export const withLatest = <Item>(history: Item[], item: Item, keyOf: (item: Item) => string) =>
  [item, ...history.filter((other) => keyOf(other) !== keyOf(item))].slice(0, MAX_REMEMBERED);
