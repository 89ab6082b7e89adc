import { z } from 'zod';
import { foldText } from '../../text';
import { AROMA_IDS } from '../aromas';
import { SCALE } from '../notes';

const list = z.string().transform((text) =>
  text
    .split(/[,，、]/)
    .map((word) => word.trim())
    .filter(Boolean),
);
const lists = z.record(z.string(), list);

/** The `aromas` part of a translation: a name for each aroma, and comma-separated spoken words. */
const wordsSchema = z.looseObject({
  spoken: z.object({
    /** Endings that leave a word's meaning alone: "cherries", "oaky". */
    endings: list,
    /** Words that become an aroma's name once their accents go. */
    ignored: list,
    notBefore: list,
    notAfter: list,
    /** Carry a negation on to the next aroma. */
    or: list,
    /** End a negation. */
    but: list,
    very: list,
    level1: list,
    level2: list,
    level3: list,
    level4: list,
    level5: list,
    traits: lists,
    /** Words that name a trait and its level at once: "dry". */
    high: lists,
    low: lists,
    /** An aroma's other names. */
    also: lists,
  }),
});

export type Meaning =
  | { is: 'aroma'; id: string }
  | { is: 'trait'; id: string; implied?: number }
  | { is: 'level'; level: number }
  | { is: 'notBefore' | 'notAfter' | 'or' | 'but' | 'very' };

/** `gap` counts the unknown words since the term before. */
export type Term = Meaning & { gap: number };

// Japanese and Chinese have no spaces and Korean glues its particles on, so there a letter is a unit.
const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const STOPS = '.,;:!?。、';
const SPACED = `(?:(?![${UNSPACED}])[\\p{L}\\p{N}])`;
const UNIT = new RegExp(`[${UNSPACED}${STOPS}]|${SPACED}+`, 'gu');
const UNIT_OR_SEPARATOR = new RegExp(`${SPACED}+|[^]`, 'gu');
const SHORTEST_STEM = 3;

const unitsOf = (text: string): string[] => foldText(text).match(UNIT) ?? [];
/** The whole text in pieces, with its accents. */
const piecesOf = (text: string): string[] => text.toLowerCase().match(UNIT_OR_SEPARATOR) ?? [];

/** Finds a language's tasting terms in speech. The longest wins: "green apple" is not "apple". */
export class Vocabulary {
  private readonly phrases = new Map<string, { units: string[]; meaning: Meaning }[]>();
  private readonly endings: string[];
  private readonly ignored: string[][];

  constructor(translation: unknown) {
    const { spoken, ...names } = wordsSchema.parse(translation);
    this.endings = spoken.endings.map(foldText);
    this.ignored = spoken.ignored.map(piecesOf);
    this.add([...STOPS], { is: 'but' });
    for (const is of ['notBefore', 'notAfter', 'or', 'but', 'very'] as const)
      this.add(spoken[is], { is });
    for (const level of SCALE)
      this.add([...spoken[`level${level}`], String(level)], { is: 'level', level });
    for (const [words, implied] of [
      [spoken.traits, undefined],
      [spoken.high, 4],
      [spoken.low, 1],
    ] as const) {
      for (const [id, phrases] of Object.entries(words))
        this.add(phrases, { is: 'trait', id, implied });
    }
    for (const id of AROMA_IDS)
      this.add([String(names[id] ?? ''), ...(spoken.also[id] ?? [])], { is: 'aroma', id });
  }

  add(phrases: string[], meaning: Meaning): void {
    for (const units of phrases.map(unitsOf)) {
      for (const stem of units[0] ? this.stems(units[0]) : []) {
        this.phrases.set(stem, [...(this.phrases.get(stem) ?? []), { units, meaning }]);
      }
    }
  }

  read(speech: string): Term[] {
    const units = unitsOf(this.withoutIgnored(speech));
    const terms: Term[] = [];
    for (let at = 0, gap = 0; at < units.length;) {
      const found = this.phraseAt(units, at);
      if (found) terms.push({ ...found.meaning, gap });
      gap = found ? 0 : gap + 1;
      at += found?.units.length ?? 1;
    }
    return terms;
  }

  private withoutIgnored(speech: string): string {
    const pieces = piecesOf(speech);
    for (let at = 0; at < pieces.length; at++) {
      const found = this.ignored.find((phrase) =>
        phrase.every((word, i) => this.isFormOf(word, pieces[at + i] ?? '')),
      );
      if (found) pieces.fill(' ', at, at + found.length);
    }
    return pieces.join('');
  }

  /** "rosés" is a form of "rosé", but Swedish "vete" (wheat) is a term, so no form of "vet". */
  private isFormOf(word: string, heard: string): boolean {
    if (heard === word) return true;
    if (!heard.startsWith(word)) return false;
    const folded = foldText(heard);
    const isTerm = this.phrases.get(folded)?.some(({ units }) => units[0] === folded);
    return !isTerm && this.endings.includes(foldText(heard.slice(word.length)));
  }

  private phraseAt(units: string[], at: number) {
    let best;
    let bestRank = 0;
    for (const phrase of this.stems(units[at] ?? '').flatMap(
      (stem) => this.phrases.get(stem) ?? [],
    )) {
      const exact = phrase.units.every((unit, i) => unit === units[at + i]);
      // Small words must be exact, or "notes" would be read as "not".
      const inflects = 'id' in phrase.meaning || phrase.meaning.is === 'level';
      const fits =
        exact ||
        (inflects && phrase.units.every((unit, i) => this.alike(unit, units[at + i] ?? '')));
      const rank = phrase.units.length * 2 + Number(exact);
      if (fits && rank > bestRank) [best, bestRank] = [phrase, rank];
    }
    return best;
  }

  private alike(one: string, other: string) {
    const stems = this.stems(other);
    return this.stems(one).some((stem) => stems.includes(stem));
  }

  private stems(word: string) {
    const cuts = this.endings.filter(
      (ending) => word.endsWith(ending) && word.length - ending.length >= SHORTEST_STEM,
    );
    return [word, ...cuts.map((ending) => word.slice(0, -ending.length))];
  }
}
