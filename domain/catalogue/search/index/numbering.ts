import { BLOCK_SIZE, countBits, docsInBlock, type DocSet } from './docSets';

/** Converts between a type's ordinals and its documents: its nth document holds its nth record. */
export function numberingOf(docs: DocSet) {
  const before = new Int32Array(docs.length);
  for (let block = 1; block < docs.length; block++) {
    before[block] = before[block - 1]! + countBits(docs[block - 1]!);
  }

  function ordinalOf(doc: number): number {
    const block = Math.floor(doc / BLOCK_SIZE);
    return before[block]! + countBits(docs[block]! & ~(-1 << doc));
  }

  function docOf(ordinal: number): number {
    let block = 0;
    for (let high = docs.length - 1; block < high;) {
      const middle = (block + high + 1) >> 1;
      if (before[middle]! <= ordinal) block = middle;
      else high = middle - 1;
    }
    return docsInBlock(block, docs[block]!)[ordinal - before[block]!]!;
  }

  return { ordinalOf, docOf };
}
