import { hueOf } from '../hue';

test.each([
  ['wine', 'White', 'straw'],
  ['wine', 'Sparkling Rosé', 'pink'],
  ['wine', 'Red', undefined],
  ['wine', 'Port', undefined],
  ['beer', 'Dark Lager', 'black'],
  ['beer', 'Irish Red Ale', 'amber'],
  ['beer', 'Golden Ale', undefined],
  ['spirits', 'London Dry Gin', 'clear'],
] as const)('%s in the style %s is drawn %s', (category, style, hue) =>
  expect(hueOf(category, style)).toBe(hue),
);
