import type { ProducerKind } from '../../../../domain/catalogue/kinds';
import { arch, box, disc, poplar, type Shape } from './shapes';

// Each subject fits a square of 120 and stands on y = 98.

export const BARREL: Shape[] = [
  ['main', 'M41 34h38q14 32 0 64h-38q-14-32 0-64z'],
  ['shade', 'M52 35q-6 31 0 62M68 35q6 31 0 62', 1.5],
  ['light', 'M37 48h46M37 84h46', 4],
  ['dark', disc(60, 66, 3.5)],
];

const EMBLEMS: Record<ProducerKind, Shape[]> = {
  winery: [
    ['soft', box(36, 60, 48, 38)],
    ['shade', 'M36 61l7-17h34l7 17z'],
    ['light', box(22, 54, 17, 44) + box(81, 54, 17, 44) + 'M50 98v-40l10-9l10 9v40z'],
    ['main', 'M19 55l11.5-27l11.5 27zM78 55l11.5-27l11.5 27zM60 26l12 4l-12 4z'],
    ['light', 'M60 44v-18', 1.3],
    ['dark', arch(60, 98, 5.5, 19) + disc(60, 65, 3)],
    ['deep', [30.5, 89.5].map((x) => arch(x, 72, 2.8, 10) + arch(x, 89, 2.8, 10)).join('')],
  ],
  brewery: [
    ['soft', 'M88 84h9q5 0 5 5v8M32 84h-9q-5 0-5-5v-22', 3.5],
    ['main', 'M28 74c0-18 27-20 27-38v-20h10v20c0 18 27 20 27 38z'],
    ['shade', box(30, 74, 60, 24)],
    ['light', 'M28 74h64M54 34h12M54 17h12', 3.5],
    ['soft', 'M37 66q3-6 9-9', 2],
    [
      'light',
      disc(60, 60, 7.5) +
        disc(18, 53, 6) +
        [38, 49, 60, 71, 82].map((x) => disc(x, 83, 1.3)).join(''),
    ],
    ['deep', disc(60, 60, 5)],
    ['dark', 'M18 53l2.5-3', 1.4],
  ],
  distillery: [
    ['main', 'M46 34c0-14 8-14 16-11l30 14v14', 6],
    ['main', 'M42 32h8l2 16c8 3 8 10 2 13c22 6 24 24 12 31h-40c-12-7-10-25 12-31c-6-3-6-10 2-13z'],
    ['shade', box(24, 90, 44, 8) + box(82, 48, 20, 50)],
    ['light', 'M38 61h16M81 48h22', 3],
    ['soft', 'M86 57l12 4l-12 5l12 5l-12 5l12 5l-12 5M27 78q1-6 7-9', 1.8],
    ['light', disc(46, 76, 6)],
    ['deep', disc(46, 76, 3.6)],
  ],
  sake_brewery: [
    ['light', 'M38 64v-22l22-13l22 13v22z' + box(26, 66, 68, 32)],
    ['main', 'M60 22q14 14 32 18l-3 6q-16-4-29-15q-13 11-29 15l-3-6q18-4 32-18z'],
    ['main', 'M33 58h54q7 7 18 8l-2 5h-86l-2-5q11-1 18-8z'],
    ['deep', box(26, 89, 68, 9) + disc(60, 47, 6)],
    ['dark', box(48, 74, 24, 24)],
    ['shade', box(47, 74, 8, 12) + box(56, 74, 8, 12) + box(65, 74, 8, 12)],
    ['deep', 'M60 35v7M33 77v7M37 77v7M41 77v7M79 77v7M83 77v7M87 77v7', 1.5],
  ],
  meadery: [
    ['main', 'M27 93c-2-36 12-56 29-56s31 20 29 56z' + disc(56, 37, 5)],
    ['shade', 'M40 48q16 4 32 0M33 59q23 5 46 0M30 70q26 5 52 0M28 81q28 5 56 0', 1.8],
    ['dark', arch(56, 93, 7, 14)],
    ['light', 'M23 95.5h66', 5],
    ['light', disc(88, 27, 4) + disc(94, 27, 4) + disc(22, 40, 2.6) + disc(26, 40, 2.6)],
    ['main', 'M87 34h8', 8],
    ['main', 'M22 44.5h4', 5],
    ['dark', 'M89 31v6M93 31v6M24 43v3', 1.6],
  ],
  cidery: [
    ['soft', 'M47 98l2-34h7l2 34z'],
    ['shade', disc(33, 56, 15) + disc(71, 56, 15) + disc(52, 58, 15)],
    ['main', disc(41, 42, 16) + disc(62, 39, 18)],
    [
      'light',
      [
        disc(38, 40, 3.6),
        disc(60, 31, 3.6),
        disc(70, 46, 3.6),
        disc(51, 53, 3.6),
        disc(30, 59, 3.6),
        disc(66, 63, 3.6),
        disc(34, 94.5, 3.6),
      ].join(''),
    ],
    ['main', 'M79 72h17q6 13 0 26h-17q-6-13 0-26z'],
    ['light', 'M77.5 79h20M77.5 91h20', 2.2],
  ],
  other: BARREL,
};

const CASK_ENDS = [
  [43, 81],
  [77, 81],
  [60, 52],
] as const;
const CASKS: Shape[] = [
  ['light', CASK_ENDS.map(([x, y]) => disc(x, y, 16.5)).join('')],
  ['main', CASK_ENDS.map(([x, y]) => disc(x, y, 13.5)).join('')],
  ['shade', CASK_ENDS.map(([x, y]) => `M${x - 5} ${y - 12}v24m10-24v24`).join(''), 1.3],
  ['dark', CASK_ENDS.map(([x, y]) => disc(x, y + 6, 2.2)).join('')],
];

const berries = (...centres: [x: number, y: number][]) =>
  centres.map(([x, y]) => disc(x, y, 7.5)).join('');
const GRAPES: Shape[] = [
  ['light', 'M60 42q0-14-8-20M57 29q-10 3-16-2', 2.5],
  ['light', 'M61 35q2-18 26-14q-4 18-26 14z'],
  ['shade', berries([52, 48], [84, 48], [44, 62], [68, 76])],
  ['main', berries([36, 48], [76, 62], [52, 76], [60, 90])],
  ['soft', berries([68, 48], [60, 62])],
];

const VILLA: Shape[] = [
  ['shade', poplar(96, 98, 56) + poplar(20, 98, 36)],
  ['soft', box(48, 66, 38, 32)],
  ['light', box(29, 46, 24, 52)],
  ['main', 'M25 47l16-13l16 13zM53 56h28l9 11h-37z'],
  ['dark', arch(61.5, 98, 5, 20) + arch(76.5, 98, 5, 20)],
  ['deep', arch(36.5, 63, 2.6, 10) + arch(45.5, 63, 2.6, 10) + box(37.5, 74, 7, 10)],
];

const HOP_CONE: Shape[] = [
  ['light', 'M60 32q0-10 9-13', 3],
  ['shade', 'M48 76h24q0 14-12 21q-12-7-12-21z'],
  ['main', 'M40 60h40q3 18-5 27q-11-3-15-12q-4 9-15 12q-8-9-5-27z'],
  ['shade', 'M40 42h40q9 14 5 30q-16-1-25-14q-9 13-25 14q-4-16 5-30z'],
  [
    'soft',
    'M48 50h24q1 16-12 25q-13-9-12-25zM60 29q24 0 27 26q-18 1-27-12q-9 13-27 12q3-26 27-26z',
  ],
  ['light', 'M60 29q20 12 0 29q-20-17 0-29z'],
];

const BREWHOUSE: Shape[] = [
  ['shade', 'M82 98l2-68h8l2 68z'],
  ['soft', box(60, 68, 38, 30) + disc(84, 22, 4) + disc(75, 17, 2.8)],
  ['light', 'M24 98v-44h7v-8h7v-8h14v8h7v8h7v44z'],
  ['main', 'M66 59h28l7 10h-35z' + disc(45, 53, 5)],
  ['dark', arch(45, 98, 8, 19)],
  [
    'deep',
    [32, 45, 58].map((x) => arch(x, 74, 2.8, 10)).join('') +
      box(72, 77, 7, 11) +
      box(85, 77, 7, 11),
  ],
];

const KILN: Shape[] = [
  ['soft', box(56, 74, 44, 24)],
  ['shade', 'M56 63h39l8 12h-47z' + box(38, 36, 12, 8)],
  ['light', box(24, 66, 40, 32)],
  ['main', 'M20 67q13-9 17-24h14q4 15 17 24zM31 37q10-4 13-17q3 13 13 17z'],
  ['dark', arch(44, 98, 6, 20)],
  ['deep', [70, 80, 90].map((x) => box(x, 81, 5, 8)).join('')],
];

/** The ball of cedar that a sake brewery hangs under its eaves. */
const CEDAR_BALL: Shape[] = [
  ['light', 'M60 32v18', 2.5],
  ['main', disc(60, 70, 23)],
  ['shade', 'M49 59l3 4M62 54v5M72 61l-3 3M44 72h5M58 68l2 5M75 74l-5-1M51 84l3-4M66 85l-2-5', 2],
  ['light', 'M60 20q15 14 36 18l-2 7q-19-3-34-13q-15 10-34 13l-2-7q21-4 36-18z'],
];

/** A producer gets one of its kind's pictures, so that a list of them does not repeat. */
export const PRODUCER_ART: Record<ProducerKind, Shape[][]> = {
  winery: [EMBLEMS.winery, VILLA, GRAPES, CASKS],
  brewery: [EMBLEMS.brewery, BREWHOUSE, HOP_CONE],
  distillery: [EMBLEMS.distillery, KILN, CASKS],
  sake_brewery: [EMBLEMS.sake_brewery, CEDAR_BALL],
  meadery: [EMBLEMS.meadery],
  cidery: [EMBLEMS.cidery, CASKS],
  other: [EMBLEMS.other],
};

export const VENUE_PIN: Shape[] = [
  ['light', 'M104 33c-5-7-9-11-9-16a9 9 0 0 1 18 0c0 5-4 9-9 16z'],
  ['deep', disc(104, 17, 3.6)],
];
