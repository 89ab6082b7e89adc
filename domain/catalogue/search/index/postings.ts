import { blocksFor, setOfDocs, type DocSet } from './docSets';
import { LINE_END, TERM_END, type Lines } from './termTable';

/*
 * Lists of documents, in the characters that JSON leaves unescaped. A list is its field's mark,
 * then the gaps between its documents: each gap is any number of leading digits and one last
 * digit. A crowded list is instead the bitmap mark and its blocks in base 36.
 */
const FIELD_MARK = 35;
const BITMAP_MARK = 39;
const LAST_DIGIT = 40;
const LAST_RADIX = 52;
const LEADING_DIGIT = 93;
const LEADING_RADIX = 34;
const BLOCK_WIDTH = 7;

const markOf = (field: number) => String.fromCharCode(FIELD_MARK + field);

function writeGap(gap: number): string {
  let digits = String.fromCharCode(LAST_DIGIT + (gap % LAST_RADIX));
  for (let rest = Math.floor(gap / LAST_RADIX); rest > 0; rest = Math.floor(rest / LEADING_RADIX)) {
    digits = String.fromCharCode(LEADING_DIGIT + (rest % LEADING_RADIX)) + digits;
  }
  return digits;
}

/** `docs` may come in any order, and repeat. */
export function writeList(docs: number[], field = 0): string {
  const gaps = docs
    .sort((a, b) => a - b)
    .map((doc, at) => (doc === docs[at - 1] ? '' : writeGap(doc - (docs[at - 1] ?? 0))));
  return markOf(field) + gaps.join('');
}

/** A list of the first field, in whichever form is shorter. */
export function writeSet(docs: number[]): string {
  const list = writeList(docs);
  const blockCount = blocksFor(docs[docs.length - 1]! + 1);
  if (list.length <= blockCount * BLOCK_WIDTH) return list;
  const blocks = Array.from(setOfDocs(docs, blockCount), (bits) =>
    (bits >>> 0).toString(36).padStart(BLOCK_WIDTH, '0'),
  );
  return String.fromCharCode(BITMAP_MARK) + blocks.join('');
}

function readBitmap(text: string, start: number, into: DocSet): number {
  const end = text.indexOf(LINE_END, start);
  for (let at = start, block = 0; at < end; at += BLOCK_WIDTH) {
    into[block++]! |= parseInt(text.slice(at, at + BLOCK_WIDTH), 36);
  }
  return end;
}

export const hasField = (ranges: Lines[], field: number) =>
  ranges.some(({ text, start, end }) => text.slice(start, end).includes(markOf(field)));

/** The documents of each field. A field with none has no set. */
export type FieldSets = (DocSet | undefined)[];

/** Unites the lists of all the lines. */
export function readLists(ranges: Lines[], blockCount: number): FieldSets {
  const fields: FieldSets = [];
  for (const { text, start, end } of ranges) {
    let set: DocSet | undefined;
    let doc = 0;
    let leading = 0;
    for (let at = text.indexOf(TERM_END, start) + 1, last = end - 1; at < last;) {
      const code = text.charCodeAt(at++);
      if (code >= LEADING_DIGIT) {
        leading = leading * LEADING_RADIX + code - LEADING_DIGIT;
      } else if (code >= LAST_DIGIT) {
        doc += leading * LAST_RADIX + code - LAST_DIGIT;
        leading = 0;
        set![doc >> 5]! |= 1 << doc;
      } else if (code < FIELD_MARK) {
        at = text.indexOf(TERM_END, at) + 1;
      } else if (code < BITMAP_MARK) {
        set = fields[code - FIELD_MARK] ??= new Int32Array(blockCount);
        doc = 0;
      } else {
        at = readBitmap(text, at, (fields[0] ??= new Int32Array(blockCount)));
      }
    }
  }
  return fields;
}
