import { box, disc, hexagon, type Shape, type Tint } from './shapes';
import { BARREL } from './subjects';

export const DRINK_ART: Record<Tint, Shape[]> = {
  wine: [
    ['bottled', 'M39 18h9v22c0 6 8 7 8 17v38q0 3-3 3h-19q-3 0-3-3v-38c0-10 8-11 8-17z'],
    ['main', box(38.5, 17, 10, 14)],
    ['light', box(31, 63, 25, 23)],
    ['main', disc(41, 72, 2.4) + disc(46, 72, 2.4) + disc(43.5, 76.5, 2.4)],
    ['light', 'M68 42h22c6 17 3 32-11 33c-14-1-17-16-11-33z'],
    ['liquid', 'M67.5 56h23c1 9-3 16-11.5 16.5s-12.5-7.5-11.5-16.5z'],
    ['light', 'M79 74v22M70 97h18', 2.4],
  ],
  beer: [
    ['soft', 'M76 52h8q8 0 8 8v14q0 8-8 8h-8', 6],
    ['liquid', 'M32 40h46v53q0 5-5 5h-36q-5 0-5-5z'],
    ['bottled', 'M43 62v25M55 62v25M67 62v25', 4],
    [
      'light',
      disc(36, 38, 9) + disc(49, 32, 11) + disc(64, 33, 10) + disc(74, 39, 8) + box(36, 36, 38, 11),
    ],
    ['light', 'M39 44v8M49 44v4', 7],
  ],
  spirits: [
    ['soft', 'M38 30h12v10q16 2 16 12v42q0 4-4 4h-36q-4 0-4-4v-42q0-10 16-12z'],
    ['bottled', box(25.5, 55, 37, 39)],
    ['main', box(36, 20, 16, 11)],
    ['light', 'M44 62l11 12l-11 12l-11-12zM71 66h30l-3 32h-24z'],
    ['liquid', 'M74.5 77h23l-1.5 15h-20z'],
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
