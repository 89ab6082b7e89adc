import { z } from 'zod';

/** Crockford's base 32: with no I, L, O or U, a look-alike can only mean one character. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CODE_LENGTH = { friend: 8, flight: 8, room: 6 } as const;
export type CodeKind = keyof typeof CODE_LENGTH;

const MAX_TYPED_LENGTH = 64;
// Spaces, invisible marks, quotes, every dash, and the long-vowel mark of a Japanese dash key.
const SEPARATORS = /[\s\p{Cf}\p{Pd}\p{Pi}\p{Pf}\p{Ps}\p{Pe}"'*_.,\u2212\u3002\u30fc]/gu;
// The Cyrillic and Greek capitals that look like Latin ones, and those.
const LOOK_ALIKES = 'АВЕКМНОРСТУХΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const THEIR_LATIN = 'ABEKMHOPCTYXABEZHIKMNOPTYX';

export const isCodeKind = (kind: string): kind is CodeKind =>
  Object.keys(CODE_LENGTH).includes(kind);

export function makeCode(kind: CodeKind, randomBelow: (limit: number) => number): string {
  return Array.from({ length: CODE_LENGTH[kind] }, () =>
    CODE_ALPHABET.charAt(randomBelow(CODE_ALPHABET.length)),
  ).join('');
}

const isCode = (kind: CodeKind, text: string) =>
  text.length === CODE_LENGTH[kind] && [...text].every((letter) => CODE_ALPHABET.includes(letter));

/** A code exactly as it is stored. */
export const codeSchema = (kind: CodeKind) => z.string().refine((text) => isCode(kind, text));

/** A code as people type it: any case, width or keyboard, with dashes, O for 0, I or L for 1. */
export function readCode(kind: CodeKind, typed: string): string | undefined {
  if (typed.length > MAX_TYPED_LENGTH) return undefined;
  const code = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/[\u0391-\u0425]/g, (letter) => THEIR_LATIN[LOOK_ALIKES.indexOf(letter)] ?? letter)
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1');
  return isCode(kind, code) ? code : undefined;
}

/** In two groups, which is easier to read out and to copy by eye. */
export function formatCode(code: string): string {
  const half = code.length / 2;
  return `${code.slice(0, half)} ${code.slice(half)}`;
}
