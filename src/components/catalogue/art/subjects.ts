import type { ProducerKind } from '../../../../domain/catalogue/kinds';
import { arch, box, disc, hexagon, type Shape, type Tint } from './shapes';

// Each subject fits a square of 120 and stands on y = 98.

const BARREL: Shape[] = [
  ['main', 'M41 34h38q14 32 0 64h-38q-14-32 0-64z'],
  ['shade', 'M52 35q-6 31 0 62M68 35q6 31 0 62', 1.5],
  ['light', 'M37 48h46M37 84h46', 4],
  ['dark', disc(60, 66, 3.5)],
];

export const PRODUCER_ART: Record<ProducerKind, Shape[]> = {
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
    ['light', disc(60, 60, 7.5) + disc(18, 53, 6) + [38, 49, 60, 71, 82].map((x) => disc(x, 83, 1.3)).join('')],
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
    ['light', [disc(38, 40, 3.6), disc(60, 31, 3.6), disc(70, 46, 3.6), disc(51, 53, 3.6), disc(30, 59, 3.6), disc(66, 63, 3.6), disc(34, 94.5, 3.6)].join('')],
    ['main', 'M79 72h17q6 13 0 26h-17q-6-13 0-26z'],
    ['light', 'M77.5 79h20M77.5 91h20', 2.2],
  ],
  other: BARREL,
};

export const DRINK_ART: Record<Tint, Shape[]> = {
  wine: [
    ['shade', 'M39 18h9v22c0 6 8 7 8 17v38q0 3-3 3h-19q-3 0-3-3v-38c0-10 8-11 8-17z'],
    ['main', box(38.5, 17, 10, 14)],
    ['light', box(31, 63, 25, 23)],
    ['main', disc(41, 72, 2.4) + disc(46, 72, 2.4) + disc(43.5, 76.5, 2.4)],
    ['light', 'M68 42h22c6 17 3 32-11 33c-14-1-17-16-11-33z'],
    ['main', 'M67.5 56h23c1 9-3 16-11.5 16.5s-12.5-7.5-11.5-16.5z'],
    ['light', 'M79 74v22M70 97h18', 2.4],
  ],
  beer: [
    ['soft', 'M76 52h8q8 0 8 8v14q0 8-8 8h-8', 6],
    ['main', 'M32 40h46v53q0 5-5 5h-36q-5 0-5-5z'],
    ['shade', 'M43 62v25M55 62v25M67 62v25', 4],
    ['light', disc(36, 38, 9) + disc(49, 32, 11) + disc(64, 33, 10) + disc(74, 39, 8) + box(36, 36, 38, 11)],
    ['light', 'M39 44v8M49 44v4', 7],
  ],
  spirits: [
    ['soft', 'M38 30h12v10q16 2 16 12v42q0 4-4 4h-36q-4 0-4-4v-42q0-10 16-12z'],
    ['shade', box(25.5, 55, 37, 39)],
    ['main', box(36, 20, 16, 11)],
    ['light', 'M44 62l11 12l-11 12l-11-12zM71 66h30l-3 32h-24z'],
    ['main', 'M74.5 77h23l-1.5 15h-20z'],
    ['soft', 'M80 74l10-3l3 10l-10 3z'],
  ],
  sake: [
    ['light', 'M37 24h20c-9 14-1 20 7 32c9 15 6 34-3 42h-28c-9-8-12-27-3-42c8-12 16-18 7-32z'],
    ['main', disc(47, 74, 10)],
    ['shade', 'M41 37h12', 3],
    ['main', 'M73 78h28q-1 13-9 16v4h-10v-4q-8-3-9-16z'],
    ['light', 'M73.5 78h27', 3],
  ],
  mead: [
    ['light', 'M24 34h42c0 24-7 33-17 36v18q1 6 12 7v3h-32v-3q11-1 12-7v-18c-10-3-17-12-17-36z'],
    ['main', 'M28 43h34c-2 15-8 23-17 23s-15-8-17-23z'],
    ['shade', 'M40 77h10', 4],
    ['main', hexagon(76, 89) + hexagon(85, 73.5)],
    ['shade', hexagon(94, 89)],
  ],
  cider: [
    ['light', 'M27 28h38l-5 70h-28z'],
    ['main', 'M31 40h30l-4 53h-22z'],
    ['light', disc(41, 53, 1.8) + disc(51, 62, 2.2) + disc(43, 74, 1.6) + disc(49, 83, 1.3)],
    ['shade', 'M81 68c14-8 24 6 17 20c-5 11-11 11-17 9c-6 2-12 2-17-9c-7-14 3-28 17-20z'],
    ['soft', 'M82 63q2-11 14-10q-2 11-14 10z'],
    ['light', 'M81 69q0-6-3-10M68 80q0-5 4-6', 2],
  ],
  other: BARREL,
};

export const VENUE_PIN: Shape[] = [
  ['light', 'M104 33c-5-7-9-11-9-16a9 9 0 0 1 18 0c0 5-4 9-9 16z'],
  ['deep', disc(104, 17, 3.6)],
];
