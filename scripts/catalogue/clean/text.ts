import { stripVTControlCharacters } from 'node:util';
import anyAscii from 'any-ascii';
import { unique, uniqueBy } from '../collections';

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const UNTIDY = /[^ -~]| {2}/;

/** One line, composed, without control characters or stray space. Empty becomes undefined. */
export function tidy(text: string | null | undefined): string | undefined {
  const line =
    text && UNTIDY.test(text)
      ? stripVTControlCharacters(text)
          .normalize('NFC')
          .replace(INVISIBLE, '')
          .replace(/[\s\p{Cc}]+/gu, ' ')
      : text;
  return line?.trim() || undefined;
}

// Transliteration reads kanji as Chinese, which would make different Japanese names equal.
const TO_TRANSLITERATE = /[^\p{ASCII}\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]+/gu;
const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['brothers', 'bros'],
]);

/**
 * The words by which rows are compared. Unlike the app's search folding it crosses scripts, and
 * ids are made from it: a change here gives records new ids.
 */
export const matchWords = (text: string): string[] =>
  (/[^ -~]/.test(text) ? text.normalize('NFKC').replace(TO_TRANSLITERATE, anyAscii) : text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => ABBREVIATIONS.get(word) ?? word);

export const matchKey = (text: string): string => matchWords(text).join('');

export const joinParts = (parts: (string | undefined)[], separator = ', '): string =>
  parts.map(tidy).filter(Boolean).join(separator);

export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

const MAX_ALIASES = 40;

/** A record's aliases: those of `names` that differ from `name`, and each other, by more than case. */
export const otherNames = (name: string, names: string[]): string[] =>
  uniqueBy(unique([name, ...names]), (text) => text.toLowerCase()).slice(1, MAX_ALIASES + 1);
