import { foldText } from '../text';
import type { Category } from './kinds';

export type Hue = 'straw' | 'pink' | 'amber' | 'black' | 'clear';

const HUES: Partial<Record<Category, [Hue, RegExp][]>> = {
  wine: [
    ['pink', /rose/],
    ['straw', /white|sparkling|petillant|ice wine|jaune/],
    ['amber', /orange|dessert$|sherry|madeira|marsala/],
  ],
  beer: [
    ['black', /stout|porter|schwarz|black|dark|dunkel/],
    [
      'amber',
      /amber|\bred\b|brown|bock|dubbel|quadrupel|barley|scotch|\balt|rauch|marzen|vienna|\bold/,
    ],
    ['straw', /pils|lager|helles|kolsch|\bwit|white|wheat|weiss|weizen|gose/],
  ],
  spirits: [
    ['clear', /\bgin\b|vodka|grappa|pisco|fruit brandy|ouzo|arak|baijiu|shochu|awamori|soju/],
    ['amber', /whisk|bourbon|brandy|cognac|armagnac|calvados|rh?um|amaro/],
  ],
};

/** The colour of a style, where it is not the one that its category is drawn in. */
export function hueOf(category: Category, style: string): Hue | undefined {
  const folded = foldText(style);
  return HUES[category]?.find(([, styles]) => styles.test(folded))?.[0];
}
