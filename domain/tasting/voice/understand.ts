import type { Term } from './vocabulary';

/** How many unknown words may lie between two terms that belong together. */
const REACH = 3;

const before = (terms: Term[], at: number) =>
  (terms[at]?.gap ?? 0) <= REACH ? terms[at - 1] : undefined;
const after = (terms: Term[], at: number) =>
  (terms[at + 1]?.gap ?? 0) <= REACH ? terms[at + 1] : undefined;

/** "no oak", "not very sweet", "no oak or vanilla", "oak is absent". */
function isDenied(terms: Term[], at: number): boolean {
  let last = at;
  while (after(terms, last)?.is === 'or') last += 2;
  if (after(terms, last)?.is === 'notAfter') return true;
  for (let i = at; ;) {
    const word = before(terms, i)?.is;
    if (word === 'or') i -= 2;
    else if (word === 'very' || word === 'level') i -= 1;
    else return word === 'notBefore';
  }
}

/** In the order spoken. The last word on an aroma stands, so a speaker can take one back. */
export function aromasIn(terms: Term[]): string[] {
  const heard = new Set<string>();
  terms.forEach((term, at) => {
    if (term.is !== 'aroma') return;
    if (isDenied(terms, at)) heard.delete(term.id);
    else heard.add(term.id);
  });
  return [...heard];
}

const isBareTrait = (term?: Term) => term?.is === 'trait' && term.implied === undefined;

/** With no commas, only the end of "acidity high tannin full body" shows which way it pairs. */
function ownsNextLevel(terms: Term[], at: number): boolean {
  for (let i = at; after(terms, i)?.is === 'level'; i += 2) {
    if (!isBareTrait(terms[i + 2]) || terms[i + 2]?.gap !== 0) return true;
  }
  return false;
}

const opposite = (level: number) => (level > 3 ? 2 : 3);

/** From 1 to 5, by trait. */
export function levelsIn(terms: Term[]): Map<string, number> {
  const levels = new Map<string, number>();
  let taken = -1;
  const levelAt = (at: number) => {
    const term = terms[at];
    if (term?.is !== 'level' || at === taken) return undefined;
    taken = at;
    return isDenied(terms, at) ? opposite(term.level) : term.level;
  };

  const levelOf = (at: number, implied?: number) => {
    const stated = before(terms, at) && implied !== 1 ? levelAt(at - 1) : undefined;
    if (stated) return stated;
    const previous = before(terms, at)?.is;
    const denied = isDenied(terms, at);
    if (implied === 1) return denied ? 3 : previous === 'level' && taken !== at - 1 ? 2 : 1;
    if (denied) return previous === 'very' ? 2 : 1;
    if (implied) return previous === 'very' ? 5 : implied;
    if (after(terms, at)?.is === 'notBefore') return levelAt(at + 2);
    return ownsNextLevel(terms, at) ? levelAt(at + 1) : undefined;
  };

  terms.forEach((term, at) => {
    if (term.is !== 'trait') return;
    const level = levelOf(at, term.implied);
    if (level) levels.set(term.id, level);
  });
  return levels;
}
