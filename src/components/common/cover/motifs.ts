// Each motif's layers, back to front. The subject stands at the right: text goes at the top left, and a square
// thumbnail keeps only the right.
import type { CoverColors, CoverMotif } from '@/theme/coverColors';
import {
  box,
  disc,
  fir,
  level,
  peaks,
  ripples,
  series,
  skyline,
  slope,
  specks,
  toFloor,
  tree,
  waves,
  type Dice,
} from './shapes';

type Layer = [color: keyof CoverColors, path: string];

const roof = (y: number, half: number) =>
  `M${240 - half} ${y}q12 0 19-13h${2 * half - 38}q7 13 19 13l-5 4H${245 - half}z`;
const STOREYS = [0, 1, 2];

const lane = (i: number) =>
  `M0 ${171 - i * 14}H190q${46 + i * 20} 0 ${58 + i * 25} ${32 + i * 14}h3q-12 -${35 + i * 14} -${61 + i * 25} -${35 + i * 14}H0z`;

const LIGHTHOUSE: Layer[] = [
  ['light', 'M258 54l2-9h12l2 9zM257 58h18l6 58h-30z'],
  ['accent', 'M256 45l10-10 10 10zM255 74h22l1 12h-24zM253 98h26l1 10h-28z'],
  ['ground', 'M214 150q16-34 44-36h62v50z'],
];
const YACHT: Layer[] = [
  ['light', 'M262 40q32 34 40 80h-40z'],
  ['accent', 'M256 56v64h-36q22-26 36-64z'],
  ['ground', `${box(258, 34, 2.5, 94)}M214 125h92l-14 22h-62z`],
];
const FUJI: Layer[] = [
  ['far', 'M110 126q86-26 116-74h26q26 46 96 74z'],
  ['light', 'M226 52h26q8 14 17 23l-13-4-6 9-10-9-11 8-5-8-15 4q10-11 17-23z'],
  ['near', level(124)],
  ['far', 'M130 126q76 18 98 46h22q20-28 80-46z'],
];

const lakeAmongHills = (dice: Dice): Layer[] => [
  ['light', disc(dice(232, 256), 66, 20)],
  ['far', slope(dice, 104)],
  ['near', level(124)],
];

function grove(dice: Dice): Layer[] {
  const trees = [tree(dice, 150, 160, 14), tree(dice, 205, 166, 20), tree(dice, 276, 174, 40)];
  return [
    ['far', slope(dice, 128)],
    ['near', slope(dice, 152)],
    ['ground', level(168) + trees.map(({ trunk }) => trunk).join('')],
    ['accent', trees.map(({ crown }) => crown).join('')],
    ['light', trees.map(({ highlights }) => highlights).join('') + specks(dice, 22, 2.4)],
  ];
}

function towers(dice: Dice): Layer[] {
  const tops = [dice(96, 116), dice(64, 88), dice(26, 50), dice(70, 96), dice(44, 66)];
  const left = (i: number) => 164 + i * 32;
  const windows = (top: number, i: number) =>
    series(Math.floor((152 - top) / 11) * 3, (n) =>
      dice(0, 2) > 0 ? box(left(i) + 5 + (n % 3) * 7, top + 7 + Math.floor(n / 3) * 11, 3, 5) : '',
    );
  return [
    ['near', skyline(dice, 146)],
    ['ground', level(162) + tops.map((top, i) => box(left(i), top, 27, 180 - top)).join('')],
    ['light', tops.map(windows).join('')],
    ['accent', series(9, (i) => box(i * 38, 170, 20, 2.5))],
  ];
}

/** `isOther` takes turns with the colouring, for a motif that has two subjects. */
export const MOTIFS: Record<CoverMotif, (dice: Dice, isOther: boolean) => Layer[]> = {
  city: (dice) => [['far', skyline(dice, 122, 4)], ...towers(dice)],
  night: (dice) => [
    ['light', `${specks(dice, 26, 1.2)}M282 18a22 22 0 1 0 20 32a18 18 0 0 1 -20 -32z`],
    ['far', skyline(dice, 138)],
    ['ground', level(156)],
    [
      'near',
      series(4, (i) => `M${140 + i * 48} ${132 - i * 14}l${12 + i * 3} ${36 + i * 14}h${-24 - i * 6}z`),
    ],
    ['ground', series(4, (i) => box(139 + i * 48, 132 - i * 14, 3, 60))],
    ['accent', series(4, (i) => disc(140.5 + i * 48, 130 - i * 14, 4 + i))],
  ],
  coast: (dice, isOther) => [
    ['far', level(112)],
    ['light', series(3, (i) => `M${150 + i * 24} ${dice(86, 100)}q5-5 9 1q4-6 9-1q-6-1-9 4q-3-5-9-4z`)],
    ...(isOther ? YACHT : LIGHTHOUSE),
    ['near', waves(136, dice(0, 30))],
    ['light', waves(156, 20)],
    ['near', waves(160, 20)],
  ],
  river: (dice) => [
    ['far', dice(0, 1) ? skyline(dice, 116) : slope(dice, 104)],
    ['ground', level(122)],
    ['near', 'M214 122h58c-10 20 34 30 30 58H40c90-26 176-30 174-58z'],
    ['light', ripples(dice, 212, 146, 4)],
    [
      'accent',
      `M150 124Q236 36 322 124h-8Q236 48 158 124z${box(120, 122, 200, 6)}${series(7, (i) => box(181 + i * 18, 84 + (i - 3) ** 2 * 1.8, 2, 40 - (i - 3) ** 2 * 1.8))}`,
    ],
  ],
  lake: (dice, isOther) => [
    ...(isOther ? lakeAmongHills(dice) : FUJI),
    ['accent', ripples(dice, 236, 134, 5)],
    [
      'ground',
      `M0 146q70 6 120 34H0z${series(4, (i) => fir(14 + i * 22, 156 + i * 5, dice(36, 52) - i * 3))}`,
    ],
  ],
  forest: (dice) => [
    ['far', level(140) + series(13, (i) => fir(i * 26 + dice(0, 10), 144, dice(36, 50) + i * 4))],
    ['near', level(160) + series(7, (i) => fir(i * 50 + dice(0, 20), 164, dice(48, 64) + i * 8))],
    ['accent', 'M120 180c50-12 104-10 112-22h8c4 12-24 14-34 22z'],
    ['ground', fir(dice(284, 300), 186, 170) + fir(dice(70, 110), 188, 70)],
  ],
  mountain: (dice) => [
    ['light', disc(dice(250, 290), dice(44, 60), 16)],
    ['far', peaks(dice, 104)],
    ['near', toFloor('M60 180L170 118l20 8 48-64 30 38 14-8 38 36')],
    ['accent', 'M238 66l-12 30 30 16-48 22 44 18-62 28h12l60-28-44-18 46-22-31-17zM237 62V44l14 5-12 5v8z'],
    ['ground', slope(dice, 176) + series(3, (i) => fir(276 + i * 18, 176, dice(34, 52)))],
  ],
  snow: (dice) => [
    ['far', peaks(dice, 118)],
    ['accent', slope(dice, 138)],
    ['near', series(5, (i) => fir(200 + i * 26 + dice(-4, 4), 156, dice(44, 84)))],
    ['light', slope(dice, 160) + specks(dice, 44, 2.4)],
  ],
  fields: (dice) => [
    ['light', `M226 ${dice(48, 60)}a12 12 0 0 1 12-14a17 17 0 0 1 33-3a14 14 0 0 1 21 17z`],
    ['far', slope(dice, 112)],
    ['near', level(124)],
    ['accent', series(9, (i) => `M${150 + i * 20} 126h9L${-110 + i * 84 + 44} 180h-44z`)],
    ['ground', `M232 124v-12l16-13 16 13v12z${disc(280, 110, 11)}${disc(298, 114, 9)}${box(0, 122, 320, 4)}`],
  ],
  blossom: grove,
  autumn: grove,
  castle: (dice) => [
    ['far', peaks(dice, 136)],
    ['light', STOREYS.map((i) => box(225 - i * 10, 64 + i * 25, 30 + i * 20, 16)).join('')],
    ['near', 'M200 128h80q3 24 18 52H182q15-28 18-52z'],
    [
      'ground',
      `${STOREYS.map((i) => roof(64 + i * 25, 29 + i * 10) + series(i + 2, (n) => box(232 - i * 6 + n * 12, 70 + i * 25, 4, 5))).join('')}${slope(dice, 172)}`,
    ],
    ['accent', 'M229 52v-8l5 5h12l5-5v8z'],
  ],
  track: () => [
    ['far', level(100) + box(286, 40, 4, 62)],
    ['light', series(6, (i) => box(274 + (i % 3) * 10, 26 + Math.floor(i / 3) * 8, 8, 6))],
    ['accent', 'M0 110H190q130 0 160 70H0z'],
    ['light', series(5, lane) + box(120, 113, 5, 58)],
    ['near', 'M0 171H190q22 0 32 9H0z'],
  ],
  sash: (dice) => [
    ['far', slope(dice, 112)],
    ['near', slope(dice, 136)],
    ['ground', slope(dice, 162)],
    [
      'light',
      'M60 180C150 132 200 176 250 128S300 96 320 100v18C300 114 288 120 262 144C214 188 170 152 108 180Z',
    ],
  ],
  hall: () => [
    ['far', level(134)],
    ['light', box(192, 56, 96, 62)],
    ['accent', 'M204 106l18-20 14 10 26-26 14 10v5l-14-9-26 26-14-10-15 17z'],
    [
      'ground',
      series(
        18,
        (i) => `M${146 + (i % 9) * 20 + (i < 9 ? 0 : 10)} ${i < 9 ? 156 : 174}v-6a6 6 0 0 1 12 0v6z`,
      ),
    ],
  ],
};
