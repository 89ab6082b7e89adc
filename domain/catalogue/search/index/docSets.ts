// These loops run on every keystroke, and are written for an interpreter: no iterators or callbacks.

/** One bit for each document, in blocks of 32. */
export type DocSet = Int32Array;

/** A set that also lists its blocks that are not empty, so that a small one is quick to walk. */
export interface Selection {
  bits: DocSet;
  blocks: number[];
}

export const BLOCK_SIZE = 32;
export const blocksFor = (docs: number) => Math.ceil(docs / BLOCK_SIZE);

export const hasDoc = (set: DocSet, doc: number) => (set[doc >> 5]! & (1 << doc)) !== 0;
export const addDoc = (set: DocSet, doc: number) => void (set[doc >> 5]! |= 1 << doc);
export const removeDoc = (set: DocSet, doc: number) => void (set[doc >> 5]! &= ~(1 << doc));

export function setOfDocs(docs: number[], blockCount: number): DocSet {
  const set = new Int32Array(blockCount);
  for (const doc of docs) addDoc(set, doc);
  return set;
}

export function selectAll(blockCount: number): Selection {
  const blocks = [];
  for (let block = 0; block < blockCount; block++) blocks[block] = block;
  return { bits: new Int32Array(blockCount).fill(-1), blocks };
}

export const isEmpty = ({ blocks }: Selection) => blocks.length === 0;

/** The documents of `from` that are in at least one of `sets`. */
export function inAny(from: Selection, sets: DocSet[]): Selection {
  if (isEmpty(from)) return from;
  const { bits: fromBits, blocks: fromBlocks } = from;
  const bits = new Int32Array(fromBits.length);
  const blocks = [];
  const { 0: first, 1: second, length: setCount } = sets;
  for (let at = 0, kept = 0, end = first ? fromBlocks.length : 0; at < end; at++) {
    const block = fromBlocks[at]!;
    let mask = first![block]!;
    if (second) {
      mask |= second[block]!;
      for (let set = 2; set < setCount; set++) mask |= sets[set]![block]!;
    }
    if (mask !== 0 && (mask &= fromBits[block]!) !== 0) {
      bits[block] = mask;
      blocks[kept++] = block;
    }
  }
  return { bits, blocks };
}

/** An `inAny` that keeps its last answers, so the words already typed cost nothing on the next key. */
export function rememberingInAny(size: number): typeof inAny {
  let recent: { from: Selection; sets: DocSet[]; docs: Selection }[] = [];
  return (from, sets) => {
    const step = recent.find(
      (known) =>
        known.from === from &&
        known.sets.length === sets.length &&
        known.sets.every((set, at) => set === sets[at]),
    ) ?? { from, sets, docs: inAny(from, sets) };
    recent = [step].concat(recent.filter((known) => known !== step)).slice(0, size);
    return step.docs;
  };
}

export function without(from: Selection, removed: Selection): Selection {
  if (isEmpty(removed)) return from;
  const bits = from.bits.slice();
  let emptied = false;
  for (let at = 0; at < removed.blocks.length; at++) {
    const block = removed.blocks[at]!;
    if ((bits[block]! &= ~removed.bits[block]!) === 0) emptied = true;
  }
  return emptied ? inAny(from, [bits]) : { bits, blocks: from.blocks };
}

/** A document passes when each of the lists has a set that holds it. */
export type Test = DocSet[][];

export const passing = (from: Selection, test: Test) =>
  test.some((sets) => sets.length === 0) ? inAny(from, []) : test.reduce(inAny, from);

export function countBits(block: number): number {
  const pairs = block - ((block >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 255;
}

/** Counts the documents that are also in `set`, and may stop once there are `enough`. */
export function countDocs({ bits, blocks }: Selection, set = bits, enough = Infinity): number {
  let count = 0;
  for (let at = 0, end = blocks.length; at < end && count < enough; at++) {
    const block = blocks[at]!;
    const mask = bits[block]! & set[block]!;
    if (mask !== 0) count += countBits(mask);
  }
  return count;
}

export function docsInBlock(block: number, bits: number): number[] {
  const docs = [];
  for (let rest = bits; rest !== 0; rest &= rest - 1) {
    docs.push(block * BLOCK_SIZE + 31 - Math.clz32(rest & -rest));
  }
  return docs;
}

export function firstDocs({ bits, blocks }: Selection, limit = Infinity): number[] {
  const docs: number[] = [];
  for (let at = 0; at < blocks.length && docs.length < limit; at++) {
    docs.push(...docsInBlock(blocks[at]!, bits[blocks[at]!]!));
  }
  return docs.slice(0, limit);
}
