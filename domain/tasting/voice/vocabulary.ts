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
const UNIT = new RegExp(`[${UNSPACED}${STOPS}]|(?:(?![${UNSPACED}])[\\p{L}\\p{N}])+`, 'gu');
const SHORTEST_STEM = 3;

const unitsOf = (text: string): string[] => foldText(text).match(UNIT) ?? [];

/** Finds a language's tasting terms in speech. The longest wins: "green apple" is not "apple". */
export class Vocabulary {
  private readonly phrases = new Map<string, { units: string[]; meaning: Meaning }[]>();
  private readonly endings: string[];
  private readonly ignored: string[];

  constructor(translation: unknown) {
    const { spoken, ...names } = wordsSchema.parse(translation);
    this.endings = spoken.endings.map(foldText);
    this.ignored = spoken.ignored.map((word) => word.toLowerCase());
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
    const units = unitsOf(
      this.ignored.reduce((text, word) => text.split(word).join(' '), speech.toLowerCase()),
    );
    const terms: Term[] = [];
    for (let at = 0, gap = 0; at < units.length;) {
      const found = this.phraseAt(units, at);
      if (found) terms.push({ ...found.meaning, gap });
      gap = found ? 0 : gap + 1;
      at += found?.units.length ?? 1;
    }
    return terms;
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
