import type { SearchIndex } from '../index/openIndex';
import { exactly, type TermTable } from '../index/termTable';
import { isUnspaced, PHRASE_JOINER, phraseOf, unique } from '../language/words';
import { recentValues } from '../remember';
import { readPhrases, type Meaning } from './readPhrases';
import type { Word } from './readQuery';

const LONGEST_CORRECTED = 40;
const SHORTEST_UNFINISHED = 4;
const MAX_WORDS_BEFORE = 2;
const MAX_REREADINGS = 8;
const KEPT_WORDS = 16;
const AFTER_ASCII = '\x7f';
const AFTER_ALPHABETS = '\u3000';

/** What is one slip away from `word` and, after `stem`, begins a term of the table. */
function neighboursIn(table: TermTable, stem: string, word: string): string[] {
  const found: string[] = [];
  const consider = (other: string) => {
    if (other !== word && table.has(stem + other)) found.push(other);
  };
  const limit = word < AFTER_ASCII ? AFTER_ASCII : AFTER_ALPHABETS;
  for (let at = 0; at < word.length && table.has(stem + word.slice(0, at)); at++) {
    const before = word.slice(0, at);
    const from = word.slice(at);
    const after = word.slice(at + 1);
    consider(before + after);
    if (after) consider(before + after[0] + word[at] + after.slice(1));
    table.lettersAfter(stem + before, limit).forEach((letter) => {
      consider(before + letter + after);
      consider(before + letter + from);
    });
  }
  return found;
}

const merge = (a: string[], b: string[]) => (b.length === 0 ? a : unique(a.concat(b)));

function addMeaning(word: Word, meaning: Meaning) {
  for (const part of ['keys', 'towns', 'hintedKeys', 'hintedTowns'] as const) {
    word[part] = merge(word[part], meaning[part]);
  }
}

function addSpellings(word: Word, whole: string[], begun: string[]) {
  word.whole = merge(word.whole, whole.map(exactly));
  word.begun = merge(word.begun, whole.map(exactly).concat(begun));
}

export function createCorrector(index: SearchIndex) {
  const { words: terms, phrases } = index;
  const known = recentValues<string[]>(KEPT_WORDS);
  const isTerm = (text: string) => terms.has(exactly(text));
  const neighbours = (stem: string, word: string) =>
    known(stem + word, () =>
      unique(neighboursIn(phrases, stem, word).concat(neighboursIn(terms, stem, word))),
    );

  function correctInNames(word: Word, unfinished: boolean) {
    const others = neighbours('', word.text);
    const shortened = word.text.slice(0, -1);
    const begun = others.filter((other) => other === shortened || !other.startsWith(shortened));
    addSpellings(word, others.filter(isTerm), unfinished ? begun : []);
  }

  /** Reads the query again with each neighbour that makes a phrase, or goes on with one. */
  function correctInPhrases(words: Word[], at: number, unfinished: boolean) {
    const texts = words.map(({ text }) => text);
    const others: string[] = [];
    for (let start = Math.max(0, at - MAX_WORDS_BEFORE); start <= at; start++) {
      const stem = start < at ? phraseOf(texts.slice(start, at)) + PHRASE_JOINER : '';
      const ends = (table: TermTable, other: string) =>
        table.has(exactly(stem + other)) || table.has(stem + other + PHRASE_JOINER);
      const all = neighbours(stem, texts[at]!);
      others.push(...all.filter((other) => ends(phrases, other) || ends(terms, other)));
      if (unfinished) others.push(...all.filter((other) => phrases.has(stem + other)));
    }
    for (const other of unique(others).slice(0, MAX_REREADINGS)) {
      texts[at] = other;
      readPhrases(index, texts, unfinished).forEach((meaning, i) => addMeaning(words[i]!, meaning));
    }
  }

  function correctSpaces(words: Word[], at: number, split: boolean) {
    const word = words[at]!;
    const next = words[at + 1];
    if (next && terms.has(word.text + next.text)) {
      const joined = [word.text + next.text];
      for (const part of [word, next]) addSpellings(part, joined, split ? joined : []);
    }
    for (let cut = 1; split && cut < word.text.length; cut++) {
      const parts = [word.text.slice(0, cut), word.text.slice(cut)];
      const sound = isUnspaced(word.text)
        ? parts.every((part) => part.length > 1)
        : parts.every(isTerm);
      if (sound) word.pieces = [...word.pieces, parts];
    }
  }

  /**
   * The query with each suspect word also standing for what is one slip away: a letter or a space
   * that is missing, extra, wrong or swapped. `thorough` is for a query that found nothing.
   */
  return (typed: Word[], isSuspect: (word: Word) => boolean, thorough: boolean): Word[] => {
    const words = typed.map((word) => ({ ...word }));
    typed.forEach((word, at) => {
      const { text } = word;
      if (text.length > LONGEST_CORRECTED) return;
      correctSpaces(words, at, thorough);
      if (!isSuspect(word) || isUnspaced(text) || /^\d+$/.test(text)) return;
      const unfinished = thorough && at === words.length - 1 && text.length >= SHORTEST_UNFINISHED;
      correctInNames(words[at]!, unfinished);
      correctInPhrases(words, at, unfinished);
    });
    return words;
  };
}
