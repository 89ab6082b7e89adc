import type { Category } from '../../../../domain/catalogue/kinds';

export const SCENE = { width: 390, height: 180 };
export const GROUND = 'M0 140Q110 112 220 124T390 118V180H0Z';

/** SVG paths, from the back of the picture to its front. */
interface Scene {
  skyline: string;
  landmark: string;
  lights: string;
  /** Stroked: in dots where `dotted`, else in fine lines. */
  field: string;
  dotted?: boolean;
}

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;
const windows = (x: number, count: number, step: number) =>
  repeat(count, (at) => `M${x + at * step} 115h4v7h-4z`);

const HILLS = 'M0 104Q50 76 110 96T230 94T390 92V180H0Z';
const ROWS = repeat(15, (at) => `M${70 + at * 22} 137L${-130 + at * 50} 186`);
const CONTOURS = repeat(4, (at) => `M0 ${150 + at * 10}q110 -${26 - at * 3} 220 -14t170 -6`);
const TREES = [
  { x: 226, r: 11 },
  { x: 264, r: 15 },
  { x: 311, r: 20 },
  { x: 358, r: 14 },
];

const ESTATE: Scene = {
  skyline: HILLS,
  landmark:
    'M268 132v-26l9-15 9 15v4l6-9h30l6 9v-4l9-15 9 15v26z' +
    'M252 132q-11-18 0-44q11 26 0 44zM360 130q-9-15 0-36q9 21 0 36z',
  lights: windows(275, 4, 20),
  field: ROWS,
  dotted: true,
};

export const SCENES: Record<Category | 'other', Scene> = {
  wine: ESTATE,
  beer: {
    skyline: 'M0 98Q80 112 150 96T290 100T390 94V180H0Z',
    landmark:
      'M266 132v-24l18-11v11l18-11v11l18-11v11h6l2-40h8l2 40h8v24z' +
      'M350 132v-28a8 8 0 0 1 16 0v28z',
    lights: windows(274, 6, 12),
    field: repeat(19, (at) => `M${10 + at * 21} 182v-${34 + (at % 2) * 8}`),
    dotted: true,
  },
  spirits: {
    skyline: 'M0 100l44-36 30 22 42-42 46 46 30-20 50 36 50-14 44 12 54-26V180H0Z',
    landmark: 'M258 132v-18l8-9h42v-7l11-13h-9l9-5 5-15 5 15 9 5h-9l11 13v34z',
    lights: windows(268, 5, 14),
    field: repeat(8, (at) => `M${130 + ((at * 83) % 190)} ${138 + at * 5}h${40 + (at % 3) * 16}`),
  },
  sake: {
    skyline: 'M0 116Q60 112 104 94Q144 76 168 44h26Q220 80 264 98Q320 116 390 110V180H0Z',
    landmark: 'M276 132v-20h-11q14-4 20-17h18v-4h-6l8-7h14l8 7h-6v4h18q6 13 20 17h-11v20z',
    lights: windows(286, 5, 12),
    field: CONTOURS,
  },
  mead: {
    skyline: HILLS,
    landmark: 'M262 132q0-36 20-36t20 36zM308 132q0-27 15-27t15 27zM344 130q0-20 11-20t11 20z',
    lights: disc(282, 121, 4) + disc(323, 123, 3) + disc(355, 121, 2.5),
    field: CONTOURS,
    dotted: true,
  },
  cider: {
    skyline: HILLS,
    landmark: TREES.map(({ x, r }) => `${disc(x, 119 - r, r)}M${x - 2} 116h4v16h-4z`).join(''),
    lights: TREES.map(({ x, r }) =>
      repeat(3, (at) => disc(x + ((at - 1) * r) / 2, 119 - r * (0.8 + (at % 2) * 0.6), 2)),
    ).join(''),
    field: ROWS,
  },
  other: { ...ESTATE, field: CONTOURS, dotted: false },
};
