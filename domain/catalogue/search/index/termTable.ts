import { recentValues } from '../../../remember';
import { MAX_PACK_BYTES } from '../../tables';

/*
 * A sorted table that is searched as text, with nothing parsed beforehand. Each of its shards is
 * one JSON string of lines, `term!value`, with a space before and after each. Both marks sort
 * below every character of a term. Terms beyond ASCII get shards of their own, because Hermes
 * keeps an ASCII string at one byte a character and any other at two.
 */
export const TERM_END = '!';
export const LINE_END = ' ';
const FIRST_LINE = 2;
const NOT_ASCII = /[^ -~]/;
const MAX_BYTES_PER_CHARACTER = 3;
const REMEMBERED_PREFIX_LENGTH = 2;
const KEPT_PREFIXES = 256;

/** Whole lines of one shard, from `start` up to `end`. */
export interface Lines {
  text: string;
  start: number;
  end: number;
}

/** The prefix that only this very term has. */
export const exactly = (term: string) => term + TERM_END;

function shardsOf(lines: string[], maxLength: number): string[] {
  const shards: string[][] = [];
  let room = 0;
  for (const line of lines.sort()) {
    if (line.length >= room) {
      shards.push([]);
      room = maxLength - FIRST_LINE - 1;
    }
    shards[shards.length - 1]!.push(line);
    room -= line.length + 1;
  }
  return shards.map((shard) => `" ${shard.join(LINE_END)} "`);
}

export function writeTermTable<Value>(
  values: Map<string, Value>,
  write: (value: Value, term: string) => string,
): string[] {
  const narrow: string[] = [];
  const wide: string[] = [];
  values.forEach((value, term) => {
    const line = exactly(term) + write(value, term);
    (NOT_ASCII.test(line) ? wide : narrow).push(line);
  });
  return [
    ...shardsOf(narrow, MAX_PACK_BYTES),
    ...shardsOf(wide, MAX_PACK_BYTES / MAX_BYTES_PER_CHARACTER),
  ];
}

/** Where the lines that begin with `prefix` start or, with `past`, end. */
function seek(text: string, start: number, end: number, prefix: string, past: boolean): number {
  const length = prefix.length;
  let low = start - 1;
  let high = end - 1;
  let found = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    const line = text.indexOf(LINE_END, middle) + 1;
    if (line < found) {
      const head = text.slice(line, line + length);
      if (past ? head <= prefix : head < prefix) {
        low = line;
        continue;
      }
      found = line;
    }
    high = middle;
  }
  return found;
}

function narrow(ranges: Lines[], prefix: string): Lines[] {
  const found = [];
  for (let at = 0; at < ranges.length; at++) {
    const { text, start: from, end } = ranges[at]!;
    const start = seek(text, from, end, prefix, false);
    if (start < end && text.startsWith(prefix, start)) {
      found.push({ text, start, end: seek(text, start, end, prefix, true) });
    }
  }
  return found;
}

export function openTermTable(shards: string[]) {
  const all = shards.map((text) => ({ text, start: FIRST_LINE, end: text.length - 1 }));
  const knownLines = new Map<string, Lines[]>([['', all]]);
  const recentLines = recentValues<Lines[]>(KEPT_PREFIXES);
  const knownLetters = new Map<string, string[]>();

  function around(prefix: string): Lines[] {
    const head = prefix.slice(0, REMEMBERED_PREFIX_LENGTH);
    let ranges = knownLines.get(head);
    if (!ranges) knownLines.set(head, (ranges = narrow(around(head.slice(0, -1)), head)));
    return ranges;
  }

  /** The lines whose term begins with `prefix`. */
  const find = (prefix: string) => recentLines(prefix, () => narrow(around(prefix), prefix));

  function has(prefix: string): boolean {
    const ranges = around(prefix);
    for (let at = 0; at < ranges.length; at++) {
      const { text, start, end } = ranges[at]!;
      if (text.startsWith(prefix, seek(text, start, end, prefix, false))) return true;
    }
    return false;
  }

  /** The characters below `limit` that follow `prefix` in some term. */
  function lettersAfter(prefix: string, limit: string): string[] {
    const known = knownLetters.get(prefix + limit);
    if (known) return known;
    const letters: string[] = [];
    for (const { text, start, end } of find(prefix)) {
      for (let line = start; line < end;) {
        const letter = text[line + prefix.length]!;
        if (letter >= limit) break;
        if (letter !== TERM_END && !letters.includes(letter)) letters.push(letter);
        line = seek(text, line, end, prefix + letter, true);
      }
    }
    if (prefix.length <= REMEMBERED_PREFIX_LENGTH) knownLetters.set(prefix + limit, letters);
    return letters;
  }

  return { find, lettersAfter, has };
}

export type TermTable = ReturnType<typeof openTermTable>;

export const lengthOf = (ranges: Lines[]) =>
  ranges.reduce((sum, { start, end }) => sum + end - start, 0);

export const valuesIn = ({ text, start, end }: Lines) =>
  text
    .slice(start, end - 1)
    .split(LINE_END)
    .map((line) => line.slice(line.indexOf(TERM_END) + 1));
