import { arch, box, disc, poplar, type Shape, type Tint } from './shapes';

// Landscapes run from x = -240 to 360, so that a wide stage shows more of what a square crops.
export const LANDSCAPE_BOX = '-240 0 600 120';

const FAR_HILLS = 'M-240 80q50-26 100-6t90-4t80 10t90-6t90-2t150 4v44h-600z';
const STARS = [-150, -96, -58, -34, -12, 134, 152, 181, 216, 270]
  .map((x, index) => disc(x, 14 + ((index * 17) % 37), index % 3 ? 0.6 : 1))
  .join('');

/** What a producer or a drink stands in front of. */
export const BACKDROP: Shape[] = [
  ['glow', disc(60, 60, 47) + FAR_HILLS],
  ['soft', STARS],
  [
    'deep',
    [-112, -42, -30, -16, 138, 152, 166, 232]
      .map((x, index) => poplar(x, 99, 22 + ((index * 7) % 16)))
      .join(''),
  ],
  ['dark', box(-240, 98, 600, 22)],
];

const rows = (count: number, draw: (offset: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index - (count - 1) / 2)).join('');

const SKY: Shape[] = [
  ['soft', STARS],
  ['glow', disc(88, 36, 22)],
  ['light', disc(88, 36, 11)],
];

const FIELDS: Shape[] = [
  ['dark', box(-240, 86, 600, 34)],
  ['main', rows(31, (row) => `M${59 + row * 11} 89h2l${row * 13 + 4} 31h-10z`)],
];

const FARMHOUSE: Shape[] = [
  ...SKY,
  ['deep', 'M-240 66q50-26 100-6t90-4t90 2t90 2t90-2t140 4v30h-600z'],
  ['shade', 'M-240 86q70-22 160-4q50 4 90-8t80 3t90-2t180 11z'],
  ['light', 'M26 76v-13l8-7l8 7h14v13z'],
  ['main', 'M34 55h18l7 9h-16z'],
  ['dark', arch(34, 76, 2.5, 9) + poplar(17, 78, 24) + poplar(66, 77, 19) + poplar(140, 84, 20)],
];

const STEEPLE: Shape[] = [
  ...SKY,
  ['deep', FAR_HILLS],
  ['shade', 'M-240 86q90-16 180-6q50-2 70-14t60 2t110 10t180 8z'],
  ['soft', box(18, 56, 16, 11) + box(44, 55, 16, 12)],
  ['light', box(33, 42, 11, 25)],
  ['main', 'M31 43l7.5-15l7.5 15zM16 57l4-6h13v6zM44 56v-6h13l5 6z'],
  [
    'dark',
    arch(38.5, 52, 1.8, 6) + arch(38.5, 67, 2.5, 8) + poplar(67, 72, 18) + poplar(-20, 80, 20),
  ],
];

const PEAKS: Shape[] = [
  ...SKY,
  ['deep', 'M-240 86l70-34l50 24l70-30l50 28l60 4l48-24l34 20l40-28l60 32l50-22l68 30z'],
  ['shade', 'M-14 86q36-18 50-50h12q14 32 50 50z'],
  ['light', 'M36 36h12q4 9 9 16l-8-3l-6 7l-6-7l-10 3q5-7 9-16z'],
];

const WATER: Shape[] = [
  ['dark', box(-240, 86, 600, 34)],
  ['main', 'M74 93h28M80 100h16M85 107h6M14 96h24M26 105h20M-40 99h26M132 102h24', 2],
];

const ORCHARD: Shape[] = [
  ...SKY,
  ['deep', FAR_HILLS],
  ['soft', rows(15, (tree) => `M${52 + tree * 32} 86v-14`), 2.5],
  ['shade', rows(15, (tree) => disc(52 + tree * 32, tree % 2 ? 68 : 63, tree % 2 ? 10 : 14))],
  ['light', rows(15, (tree) => disc(48 + tree * 32, 64, 1.7) + disc(56 + tree * 32, 69, 1.7))],
  ...FIELDS,
];

const FARM = [...FARMHOUSE, ...FIELDS];
const VILLAGE = [...STEEPLE, ...FIELDS];
const RIVERSIDE = [...STEEPLE, ...WATER];
const SHORE = [...FARMHOUSE, ...WATER];
const LAKE = [...PEAKS, ...WATER];
const HIGH_FIELDS = [...PEAKS, ...FIELDS];

/** A region gets one of its category's landscapes. */
export const REGION_ART: Record<Tint, Shape[][]> = {
  wine: [FARM, VILLAGE],
  beer: [FARM, VILLAGE],
  spirits: [SHORE, RIVERSIDE],
  sake: [HIGH_FIELDS, LAKE],
  mead: [ORCHARD],
  cider: [ORCHARD],
  other: [FARM, SHORE, ORCHARD],
};
