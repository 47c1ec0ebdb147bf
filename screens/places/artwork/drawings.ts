import type { Ink } from '@/theme/artwork';

/** An SVG path on a square of 100: filled, or stroked when it has a width. */
export type Stroke = [ink: Ink, path: string, width?: number];

const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

/** Stroked with round ends, these are dots. */
const dots = (points: string) =>
  points
    .split(',')
    .map((point) => `M${point}h.1`)
    .join('');

const BOWL = 'M16 50h68c0 15-8 25-20 29v5H36v-5c-12-4-20-14-20-29';
const STEAM: Stroke = [
  'steel',
  'M38 30q-4-4 0-8t0-8M50 28q-4-4 0-8t0-8M62 30q-4-4 0-8t0-8',
  2,
];

const dumpling = (x: number): Stroke[] => [
  ['white', `M${x - 11} 58c-2-11 5-15 9-18l2-3 2 3c4 3 11 7 9 18`],
  ['tan', `M${x} 42v7M${x - 2} 42l-4 6M${x + 2} 42l4 6`, 1],
];

const skewer = (x: number, y: number): Stroke[] => [
  ['tan', `M${x} ${y}l44-60`, 2],
  ['brown', `M${x + 12} ${y - 16}l2-3M${x + 26} ${y - 35}l2-3`, 13],
  ['green', `M${x + 16} ${y - 30}l8 6`, 5],
  ['red', `M${x + 35} ${y - 48}h.1`, 11],
];

export const DRAWINGS = {
  noodles: [
    ['tan', 'M46 22l42-7M46 27l42-3', 2.5],
    ['yellow', 'M22 51c2-15 54-15 56 0'],
    ['yellow', 'M53 20v24M58 19v25M63 18v26', 3],
    ['leaf', 'M19 33l13-4 6 22H24'],
    ['white', oval(41, 46, 9, 8)],
    ['orange', oval(41, 46, 4)],
    ['green', dots('67 45,72 47,55 47'), 3.5],
    ['red', BOWL],
    ['cream', 'M25 61h6v-3h6v3h7v-3h6v3h7v-3h6v3h6v-3h6', 1.5],
  ],
  sushi: [
    ['tan', 'M14 72h72', 6],
    ['brown', 'M22 75h9v6h-9M69 75h9v6h-9'],
    ['white', 'M25 61h20', 16],
    ['orange', 'M13 58c0-19 44-19 44 0-12-5-32-5-44 0'],
    ['cream', 'M22 52l3-5M46 52l2-4', 1.5],
    ['charcoal', 'M31 43h8v26h-8'],
    ['charcoal', oval(72, 55, 14)],
    ['white', oval(72, 55, 10.5)],
    ['red', oval(70, 54, 4.5)],
    ['green', oval(75, 57, 3)],
    ['cream', 'M18 33l64-14M19 38l65-10', 2.5],
  ],
  dumplings: [
    STEAM,
    ...[28, 72, 50].flatMap(dumpling),
    ['tan', 'M15 56h70v19q0 6-6 6H21q-6 0-6-6'],
    ['brown', 'M14 57h72M15 73h70', 3],
    ['brown', 'M30 62v6M43 62v6M57 62v6M70 62v6', 1.2],
  ],
  riceBowl: [
    ['charcoal', oval(50, 50, 37)],
    ['white', oval(50, 50, 31)],
    ['orange', 'M45 24l2 13M51 23v14M57 24l-3 13', 4],
    ['leaf', 'M63 41l7-6M65 47l10-4', 7],
    ['brown', 'M63 58l9 2M59 64l6 6', 8],
    ['red', 'M46 66l-1 8M39 62l-6 6', 8],
    ['green', 'M35 51l-10 2M36 45l-10-3M39 40l-8-8', 4.5],
    ['cream', oval(50, 50, 12)],
    ['yellow', oval(50, 50, 6.5)],
  ],
  bananaLeaf: [
    ['leaf', 'M8 66C8 34 40 16 92 28c2 38-34 64-84 38'],
    ['green', 'M9 66L90 29M24 59l-3-16M34 55l8 18M72 37l8 15M66 40l-4-13', 1],
    ['white', oval(39, 49, 15, 13)],
    ['cream', 'M33 45l3-1M42 43l3 1M37 53l3 1M45 50l2-2', 1.5],
    ['cocoa', 'M60 42l7-3M59 58l7-2M72 48l3-2', 12],
    ['brown', 'M60 40l6-2M59 56l6-2M72 46l2-1', 7],
    ['yellow', oval(49, 68, 4)],
    ['red', 'M20 63q5 5 12 5', 3],
  ],
  curry: [
    STEAM,
    ['white', 'M20 51c0-19 32-19 34 0'],
    ['orange', 'M40 51c4-15 38-15 41 0'],
    ['red', 'M62 43q5-4 10-2', 3],
    ['green', dots('53 46,60 47,33 41'), 3.5],
    ['tan', BOWL],
    ['brown', dots('28 60,39 62,50 63,61 62,72 60'), 4],
  ],
  pizza: [
    ['yellow', 'M21 29q29-13 58 0L50 88'],
    ['red', 'M23 31q27-12 54 0', 4],
    ['tan', 'M21 25q29-13 58 0', 9],
    ['red', dots('40 40,59 44,49 61'), 11],
    ['leaf', 'M50 35l2-2M42 52l2-1M56 55l1-1M50 73l1 1', 3.5],
  ],
  burger: [
    ['tan', 'M20 44c0-30 60-30 60 0M20 69h60q0 11-11 11H31q-11 0-11-11'],
    ['cream', 'M38 32l2-1M50 28h2M61 32l2 1M48 36h2', 2],
    ['cocoa', 'M23 63h54', 11],
    ['yellow', 'M21 56h58l-12 3-8 8-12-8'],
    ['red', 'M24 53h52', 5],
    ['green', 'M19 47q5 4 10 0t10 0 11 0 11 0 10 0 10 0', 4.5],
  ],
  taco: [
    ['green', dots('20 55,27 42,39 34,53 32,66 37,77 48'), 14],
    ['brown', dots('24 50,46 36,70 45'), 11],
    ['red', dots('34 37,59 34,80 56'), 8],
    ['yellow', 'M14 74c0-46 72-46 72 0'],
    ['orange', dots('36 58,50 51,62 60,47 66,73 67,27 68'), 2],
  ],
  paella: [
    ['steel', 'M17 42c-12 0-12 16 0 16M83 42c12 0 12 16 0 16', 3],
    ['charcoal', oval(50, 50, 35)],
    ['yellow', oval(50, 50, 30)],
    ['red', 'M44 32q10-5 11 6M67 52q4 10-7 12M38 64q-11-2-6-12', 5.5],
    ['charcoal', 'M65 38l3-2M35 41l-3-2M49 69v4', 6.5],
    ['green', dots('44 44,58 47,54 58,41 56,74 47,39 28,60 72'), 3.5],
    ['cream', oval(50, 51, 4)],
  ],
  steak: [
    ['cream', oval(50, 52, 40, 32)],
    ['brown', 'M22 50c0-18 24-20 38-17s21 12 17 23-17 6-25 11-30 3-30-17'],
    ['cocoa', 'M31 54l11-14M40 60l15-20M54 56l11-14M67 54l4-5', 2.5],
    ['leaf', 'M54 75l19-9M60 72l1-4M62 71l4 2M67 69l1-4', 2],
    ['red', oval(44, 75, 4)],
  ],
  fish: [
    ['orange', 'M66 52l22-17q-5 17 0 34M36 37q10-15 22 2M40 68q8 11 15-2'],
    ['blue', 'M12 52c14-24 44-22 62 0-18 22-48 24-62 0'],
    [
      'white',
      'M33 42q6 10 0 20M45 45q3 3 0 6M45 54q3 3 0 6M55 49q3 3 0 6',
      1.8,
    ],
    ['charcoal', oval(24, 49, 2.3)],
    ['steel', dots('16 32,22 23'), 4],
  ],
  skewers: [...skewer(16, 74), ...skewer(38, 85)],
  drumstick: [
    ['white', 'M46 56L28 74', 8],
    ['white', dots('22 72,30 80'), 11],
    ['orange', 'M37 55c4-8 1-20 11-30 20-18 46 8 28 28-10 10-22 7-30 12'],
    ['tan', 'M54 30q8-6 15 1', 3.5],
    ['brown', dots('52 45,62 48,69 41,59 39'), 2.5],
  ],
  cup: [
    STEAM,
    ['cream', 'M72 47c16-2 14 20-4 19M22 81h56', 4.5],
    ['white', 'M25 41h50c0 22-8 36-25 36S25 63 25 41'],
    ['cream', oval(50, 41, 25, 6)],
    ['cocoa', oval(50, 41, 21, 4)],
    ['orange', 'M50 66c-13-8-5-15 0-9 5-6 13 1 0 9'],
  ],
  iceCream: [
    ['tan', 'M34 52h32L50 90'],
    ['brown', 'M40 60l15 12M50 58l9 7M60 60L45 72M50 58l-9 7', 1],
    ['cream', oval(50, 30, 14)],
    [
      'pink',
      `${oval(50, 44, 19, 12)}${oval(36, 52, 6)}${oval(50, 53, 6)}${oval(64, 52, 6)}`,
    ],
    ['red', oval(50, 14, 4.5)],
  ],
  wineAndCheese: [
    ['red', 'M21 35h28c0 12-6 18-14 18s-14-6-14-18'],
    ['cream', 'M24 18h22c7 22 1 35-11 35S17 40 24 18M35 54v25M24 80h22', 2.2],
    ['tan', 'M50 64l26-14q10 5 11 14'],
    ['yellow', 'M50 64h37v17H50'],
    ['orange', dots('59 72,70 76,79 70'), 4.5],
  ],
  cloche: [
    ['steel', 'M18 68c0-46 64-46 64 0'],
    ['white', 'M29 58q2-12 13-16', 3],
    ['yellow', oval(50, 30, 4.5)],
    ['yellow', 'M13 72h74', 4.5],
  ],
  plate: [
    ['white', oval(50, 50, 26)],
    ['cream', oval(50, 50, 17)],
    ['steel', 'M11 28v12q0 5 4 5t4-5V28M15 28v45M84 73V28q7 9 5 24h-5', 2.2],
  ],
} satisfies Record<string, Stroke[]>;
