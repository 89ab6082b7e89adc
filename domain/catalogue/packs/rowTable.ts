import { MAX_PACK_BYTES, type PackFiles } from '../tables';
import { abbreviate, ABBREVIATION, indexOfAbbreviation, MARKS } from './abbreviations';

/*
 * A table of text cells from which one row is read without parsing the others.
 *
 * Each of its packs is one JSON string: the offset of every page, the rows, then a row for each
 * abbreviated word. Rows end in `~` and cells are split by `|`. Inside a cell those two, the marks
 * of abbreviations and everything beyond ASCII are written as \u escapes: Hermes keeps an ASCII
 * string at one byte a character and any other at two.
 */
const ROWS_PER_PAGE = 16;
const OFFSET_WIDTH = 4;
const RADIX = 36;
const RESERVED = new RegExp(`[${MARKS}|~-\\uffff]`, 'g');

export type ReadPack = (name: string) => string;
export type Row = readonly string[];
/** How many rows each pack of a table holds. */
export type RowCounts = number[];

export const toDigits = (value: number, width = 0) => value.toString(RADIX).padStart(width, '0');
export const fromDigits = (digits: string) => parseInt(digits, RADIX);

const escapeCell = (cell: string) =>
  JSON.stringify(cell)
    .slice(1, -1)
    .replace(RESERVED, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

const unescapeCell = (cell: string): string =>
  cell.includes('\\') ? JSON.parse(`"${cell}"`) : cell;

const headLength = (rows: number) => 1 + (Math.ceil(rows / ROWS_PER_PAGE) + 1) * OFFSET_WIDTH;

function lineOf(row: Row): string {
  let length = row.length;
  while (length > 0 && row[length - 1] === '') length--;
  return row.slice(0, length).map(escapeCell).join('|');
}

function packOf(lines: string[]): string {
  let offset = headLength(lines.length);
  let offsets = '';
  lines.forEach((line, index) => {
    if (index % ROWS_PER_PAGE === 0) offsets += toDigits(offset, OFFSET_WIDTH);
    offset += line.length + 1;
  });
  return `"${offsets}${toDigits(offset, OFFSET_WIDTH)}${lines.join('~')}~"`;
}

/** Adds the table's packs, `table-0` onwards, to `files`. */
export function writeRows(files: PackFiles, table: string, rows: Row[]): RowCounts {
  const counts: RowCounts = [];
  let lines: string[] = [];
  let length = 0;
  const closePack = () => {
    files[`${table}-${counts.length}`] = packOf(abbreviate(lines));
    counts.push(lines.length);
    lines = [];
    length = 0;
  };
  for (const row of rows) {
    const line = lineOf(row);
    if (headLength(lines.length + 1) + length + line.length + 1 >= MAX_PACK_BYTES) closePack();
    lines.push(line);
    length += line.length + 1;
  }
  if (lines.length > 0) closePack();
  return counts;
}

function lineAt(pack: string, index: number): string {
  const at = 1 + Math.floor(index / ROWS_PER_PAGE) * OFFSET_WIDTH;
  const start = fromDigits(pack.slice(at, at + OFFSET_WIDTH));
  const end = fromDigits(pack.slice(at + OFFSET_WIDTH, at + 2 * OFFSET_WIDTH));
  const place = index % ROWS_PER_PAGE;
  return pack.slice(start, end).split('~', place + 1)[place]!;
}

function openPack(pack: string, rows: number) {
  const words = new Map<string, string>();
  function spellOut(short: string) {
    let word = words.get(short);
    if (!word) words.set(short, (word = lineAt(pack, rows + indexOfAbbreviation(short))));
    return word;
  }
  return (index: number): Row => {
    const line = lineAt(pack, index).replace(ABBREVIATION, spellOut);
    const cells = line.split('|');
    return line.includes('\\') ? cells.map(unescapeCell) : cells;
  };
}

/** Reads no pack before one of its rows is asked for. */
export function openRows(readPack: ReadPack, table: string, counts: RowCounts) {
  const packs: ReturnType<typeof openPack>[] = [];

  function locate(ordinal: number) {
    let index = ordinal;
    for (let part = 0; index >= 0 && part < counts.length; part++) {
      if (index < counts[part]!) return { part, index };
      index -= counts[part]!;
    }
    throw new RangeError(`${table} has no row ${ordinal}`);
  }

  return {
    count: counts.reduce((sum, count) => sum + count, 0),
    packHolding: (ordinal: number) => `${table}-${locate(ordinal).part}`,
    /** Empty cells at the end of a row are left out. */
    rowAt(ordinal: number): Row {
      const { part, index } = locate(ordinal);
      return (packs[part] ??= openPack(readPack(`${table}-${part}`), counts[part]!))(index);
    },
  };
}
