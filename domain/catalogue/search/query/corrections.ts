import type { SearchIndex } from '../index/openIndex';
import { exactly } from '../index/termTable';
import { isUnspaced, PHRASE_JOINER, phraseOf, unique } from '../language/words';
import { AFTER_ALPHABETS, createNeighbours } from './neighbours';
import { readPhrases, type Meaning } from './readPhrases';
import type { Word } from './readQuery';

/** A shorter word has so many neighbours that most are beside the point. */
export const LONG_WORD = 5;
const LONGEST_CORRECTED = 40;
/** A shorter word is neither split in two nor taken for a mistyped beginning. */
const SHORTEST_GUESSED = 4;
const MAX_WORDS_BEFORE = 2;
const MAX_REREADINGS = 8;

const MEANINGS = ['keys', 'towns', 'hintedKeys', 'hintedTowns'] as const;
const WAYS = [...MEANINGS, 'begun', 'pieces'] as const;

const merge = (a: string[], b: string[]) => (b.length === 0 ? a : unique(a.concat(b)));

function addMeaning(word: Word, meaning: Meaning) {
  for (const part of MEANINGS) {
    word[part] = merge(word[part], meaning[part]);
  }
}

function addSpellings(word: Word, whole: string[], begun: string[]) {
  word.whole = merge(word.whole, whole.map(exactly));
  word.begun = merge(word.begun, whole.map(exactly).concat(begun));
}

const addPieces = (word: Word, pieces: string[]) => (word.pieces = [...word.pieces, pieces]);

export function createCorrector(index: SearchIndex) {
  const terms = index.words;
  const neighboursOf = createNeighbours(index);
  const isTerm = (text: string) => terms.has(exactly(text));

  function correctInNames(word: Word, unfinished: boolean) {
    const near = neighboursOf('', word.text);
    const shortened = word.text.slice(0, -1);
    const addsMore = (other: string) => other === shortened || !other.startsWith(shortened);
    addSpellings(word, near.terms, unfinished ? near.inWords.filter(addsMore) : []);
  }

  /** Reads the query again with each neighbour that makes a phrase, or goes on with one. */
  function correctInPhrases(words: Word[], at: number, unfinished: boolean) {
    const texts = words.map(({ text }) => text);
    const word = words[at]!;
    const next = texts[at + 1];
    word.hintedTowns = merge(word.hintedTowns, neighboursOf('', word.text).towns().map(exactly));

    const others: string[] = [];
    for (let start = Math.max(0, at - MAX_WORDS_BEFORE); start <= at; start++) {
      const stem = start < at ? phraseOf(texts.slice(start, at)) + PHRASE_JOINER : '';
      const near = neighboursOf(stem, word.text);
      const goesOn = (other: string) => terms.has(stem + other + PHRASE_JOINER + next);
      others.push(
        ...near.phraseWords(),
        ...near.towns().filter((other) => (stem + other).includes(PHRASE_JOINER)),
        ...(next ? near.townOpeners().filter(goesOn) : []),
        ...(unfinished ? near.inPhrases() : []),
      );
    }
    for (const other of unique(others).slice(0, MAX_REREADINGS)) {
      texts[at] = other;
      readPhrases(index, texts, unfinished).forEach((meaning, i) => addMeaning(words[i]!, meaning));
    }
  }

  /** "trailranger", or "trailbranger" with a letter for the space. */
  function correctMissingSpace(word: Word) {
    const { text } = word;
    for (let cut = 1; cut < text.length; cut++) {
      const before = text.slice(0, cut);
      if (isUnspaced(text)) {
        if (cut > 1 && cut < text.length - 1) addPieces(word, [before, text.slice(cut)]);
      } else if (isTerm(before)) {
        for (const after of [text.slice(cut), text.slice(cut + 1)].filter(isTerm))
          addPieces(word, [before, after]);
      }
    }
  }

  /** "hop yard" and, if `thorough`, "hop ard" and "trai lranger". */
  function correctStraySpace(word: Word, next: Word, thorough: boolean) {
    const joined = word.text + next.text;
    const letters = thorough ? terms.lettersAfter(word.text, AFTER_ALPHABETS) : [];
    const whole = ['', ...letters].map((letter) => word.text + letter + next.text).filter(isTerm);
    const begun = thorough && terms.has(joined) ? [joined] : [];
    const moved = (thorough ? [word.text.length - 1, word.text.length + 1] : [])
      .map((cut) => [joined.slice(0, cut), joined.slice(cut)])
      .filter((pieces) => pieces.every(isTerm));
    for (const part of [word, next]) {
      addSpellings(part, whole, begun);
      for (const pieces of moved) addPieces(part, pieces);
    }
  }

  /**
   * The query with each suspect word also standing for what is one slip away: a letter or a space
   * that is missing, extra, wrong or swapped. `thorough` is for a query that found nothing.
   * Undefined when there is nothing to add.
   */
  return (
    typed: Word[],
    isSuspect: (word: Word) => boolean,
    thorough: boolean,
  ): Word[] | undefined => {
    const words = typed.map((word) => ({ ...word }));
    typed.forEach((word, at) => {
      const { text } = word;
      if (text.length > LONGEST_CORRECTED) return;
      if (at + 1 < words.length) correctStraySpace(words[at]!, words[at + 1]!, thorough);
      if (thorough && text.length >= SHORTEST_GUESSED) correctMissingSpace(words[at]!);
      if (!isSuspect(word) || isUnspaced(text) || /^\d+$/.test(text)) return;
      const unfinished = thorough && at === words.length - 1 && text.length >= SHORTEST_GUESSED;
      correctInNames(words[at]!, unfinished);
      if (thorough || text.length >= LONG_WORD) correctInPhrases(words, at, unfinished);
    });
    return words.some((word, at) => WAYS.some((way) => word[way] !== typed[at]![way]))
      ? words
      : undefined;
  };
}
