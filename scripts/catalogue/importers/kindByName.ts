import type { ProducerKind } from '../../../domain/catalogue/kinds';
import { matchWords } from '../clean/text';

const TELLING_WORDS: [ProducerKind, RegExp][] = [
  ['meadery', /\b(meadery|meadworks|meadhouse|hydromel\w*|metkellerei)\b|(?<!lake) mead\b/],
  ['cidery', /\b(c[iy]der(s|y|works|house)?|cidre(s|rie)?|sidra|sidreria)\b/],
  ['sake_brewery', /\bsake\b/],
];
const OWN_WORDS: Partial<Record<ProducerKind, RegExp>> = {
  winery: /\b(winery|vineyards?|vignoble)\b/,
  brewery: /(?<!sake )\b(brewery|brewing|brauerei|(micro)?brasserie|beer)\b/,
  distillery: /\bd[ie]still/,
};

const plainWords = (name: string) => matchWords(name).join(' ');

export const nameSaysKind = (name: string, kind: ProducerKind): boolean =>
  OWN_WORDS[kind]?.test(plainWords(name)) ?? false;

/** Sources file meaderies, cideries and sake breweries under the nearest trade that they know. */
export function kindByName(name: string, filedAs: ProducerKind): ProducerKind {
  const words = plainWords(name);
  const told = TELLING_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
  return told && !nameSaysKind(name, filedAs) ? told : filedAs;
}
