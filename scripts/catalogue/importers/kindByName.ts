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

/** Sources file meaderies, cideries and sake breweries under the nearest trade that they know. */
export function kindByName(name: string, filedAs: ProducerKind): ProducerKind {
  const words = matchWords(name).join(' ');
  if (OWN_WORDS[filedAs]?.test(words)) return filedAs;
  return TELLING_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? filedAs;
}
