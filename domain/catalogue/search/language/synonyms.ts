import grapes from '../../../../content/catalogue/grapes.json';
import styles from '../../../../content/catalogue/styles.json';
import otherNames from '../../../../content/search/names.json';
import translations from '../../../../content/search/terms.json';
import towns from '../../../../content/search/towns.json';
import { once } from '../../../remember';
import type { Category } from '../../kinds';
import { isSmallWord } from './smallWords';
import { isUnspaced, PHRASE_JOINER, phraseOf, phrasesOf, wordsOf } from './words';

interface Named {
  name: string;
  synonyms: string[];
  category?: string;
}

const TERMS: Record<string, string>[] = [...Object.values(translations), otherNames];

/** ピノ・ノワール and 피노 누아 are also typed in one piece. */
const alsoJoined = (name: string) => (isUnspaced(name) ? [name, name.replace(/[・ ]/g, '')] : name);

/** What a kind, category, style, grape or region is called in the app's languages. */
export const translationsOf = (term: string): string[] =>
  TERMS.flatMap((terms) =>
    typeof terms[term] === 'string' ? terms[term].split(', ') : [],
  ).flatMap(alsoJoined);

const groupsOf = (list: Named[]) =>
  once(() =>
    list.map(({ name, synonyms, category }) => ({
      category,
      phrases: [name, ...synonyms, ...translationsOf(name)].flatMap(phrasesOf),
    })),
  );
const grapeGroups = groupsOf(grapes);
const styleGroups = groupsOf(styles);
const townGroups = once(() => towns.map((names) => ({ phrases: names.flatMap(phrasesOf) })));

/** Stored as if more words followed, a phrase suggests its records and ranks below a full one. */
export const asHint = (phrase: string) => phrase + PHRASE_JOINER;

/** "TX" and "OR" mean a state only after a town, so they are stored where no word leads. */
export const asStateCode = (code: string) => PHRASE_JOINER + code;

const holds = (phrase: string, part: string) =>
  asHint(PHRASE_JOINER + phrase).includes(asHint(PHRASE_JOINER + part));

function endingsOf(name: string, follows: (word: string) => boolean = () => true) {
  const words = wordsOf(name);
  return words.flatMap((word, at) =>
    at > 0 && follows(words[at - 1]!) && !isSmallWord(word) ? phraseOf(words.slice(at)) : [],
  );
}

function sameAs(name: string, groups: { phrases: string[] }[]) {
  const own = phrasesOf(name);
  return own.concat(groups.find(({ phrases }) => phrases.includes(own[0]!))?.phrases ?? []);
}

export const townPhrases = (town: string) => sameAs(town, townGroups());

export const grapePhrases = (grape: string) =>
  sameAs(grape, grapeGroups()).concat(endingsOf(grape).map(asHint));

/** An imperial stout also answers to "stout", and a double IPA to "India pale ale". */
export function stylePhrases(style: string, category: Category | undefined): string[] {
  const groups = styleGroups().filter((group) => group.category === category);
  const own = sameAs(style, groups);
  const wider = groups.filter(({ phrases }) =>
    phrases.some((part) => own.some((phrase) => phrase.includes(part) && holds(phrase, part))),
  );
  return [...own, ...wider.flatMap(({ phrases }) => phrases), ...endingsOf(style)];
}

/** "Valle de Uco" answers to "uco", but "New Mexico" not to "mexico". */
export const regionPhrases = (names: string[]) => [
  ...names.concat(names.flatMap(translationsOf)).flatMap(phrasesOf),
  ...endingsOf(names[0]!, isSmallWord).map(asHint),
];
