// Paths for a cover, in a box of 320 by 180. The subject stands at the right: text goes at the left, and a square
// thumbnail keeps only the right.
import type { COVER_HUES } from '@/theme/coverColors';

type Dice = (least: number, most: number) => number;

/** Whole numbers that are always the same for one seed. */
export function seededDice(seed: string): Dice {
  let state = 7;
  for (const character of seed) state = (state * 131 + character.charCodeAt(0)) % 2_147_483_647;
  return (least, most) => {
    state = (state * 48_271 + 1) % 2_147_483_647;
    return least + (state % (most - least + 1));
  };
}

const series = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const toFloor = (outline: string) => `${outline}V180H0Z`;

const slope = (dice: Dice, level: number) =>
  toFloor(
    `M0 ${level + dice(4, 14)}C70 ${level - dice(0, 16)} 110 ${level + dice(8, 22)} 180 ${level}S280 ${level - dice(10, 26)} 320 ${level - dice(0, 14)}`,
  );

const peaks = (dice: Dice, level: number) =>
  toFloor(
    `M0 ${level + 22}${series(8, (i) => `L${(i + 1) * 42 + dice(-10, 10)} ${level + 18 - i * 4 - (i % 2 ? dice(16, 36) : dice(-8, 4))}`)}`,
  );

const skyline = (dice: Dice, level: number) =>
  toFloor(`M0 ${level}${series(22, (i) => `V${level - dice(2, 12 + i * 2)}h${dice(15, 20)}`)}`);

const firs = (dice: Dice) =>
  series(6, (i) => `M${196 + i * 22 + dice(-4, 4)} ${dice(112, 130)}l8 20h-4l9 30h-26l9-30h-4z`);

const roof = (y: number, half: number) =>
  `M${240 - half} ${y}q12 0 19-13h${2 * half - 38}q7 13 19 13l-5 4H${245 - half}zM${254 - half} ${y}h${2 * half - 28}v16H${254 - half}z`;

const KEEP = `${roof(64, 29)}${roof(89, 39)}${roof(114, 49)}M229 52v-7l5 4h12l5-4v7zM200 128h80q3 24 18 52H182q15-28 18-52z`;
const KEEP_WINDOWS = [2, 3, 4]
  .map((count, floor) => series(count, (i) => `M${244 - count * 6 + i * 12} ${70 + floor * 25}h4v5h-4z`))
  .join('');

const ROAD =
  'M96 180C190 158 262 156 232 143C222 138 246 135 272 134C256 137 250 139 260 143C300 158 250 168 214 180Z';
const SASH =
  'M60 180C150 132 200 176 250 128S300 96 320 100v18C300 114 288 120 262 144C214 188 170 152 108 180Z';
const LANES = series(
  4,
  (i) =>
    `M0 ${173 - i * 11}H${200}q${40 + i * 18} 0 ${52 + i * 22} ${30 + i * 11}h2q-12 -${32 + i * 11} -${54 + i * 22} -${32 + i * 11}H0z`,
);
const SEATS = series(
  18,
  (i) => `M${146 + (i % 9) * 20 + (i < 9 ? 0 : 10)} ${i < 9 ? 156 : 174}v-6a6 6 0 0 1 12 0v6z`,
);
const BOARD = 'M192 62h96v62h-96zM204 112l18-20 14 10 26-26 14 10v4l-14-9-26 26-14-10-15 17z';

const ripples = (dice: Dice) =>
  series(
    5,
    (i) => `M${214 + dice(-16, 10) - i * 3} ${141 + i * 8}h${dice(30, 56) + i * 4}v2.5H${214 - i * 3}z`,
  );

/** Back to front. `light` is drawn last, in the sun's colour. */
interface Scenery {
  far: string;
  near: string;
  ground: string;
  light?: string;
}

const motif = (hue: keyof typeof COVER_HUES, draw: (dice: Dice) => Scenery) => ({ hue, draw });
const FLAT_GROUND = toFloor('M0 134H320');

const town = (dice: Dice) => ({
  far: peaks(dice, 116),
  near: dice(0, 2) > 0 ? skyline(dice, 134) : slope(dice, 122),
  ground: FLAT_GROUND,
  light: ROAD,
});
const downs = (dice: Dice) => ({ far: slope(dice, 112), near: slope(dice, 136), ground: slope(dice, 162) });

export const MOTIFS = {
  road: motif('ember', town),
  night: motif('night', town),
  trail: motif('forest', (dice) => ({
    far: peaks(dice, 104),
    near: peaks(dice, 142),
    ground: slope(dice, 168) + firs(dice),
  })),
  castle: motif('indigo', (dice) => ({
    far: peaks(dice, 128),
    near: slope(dice, 152),
    ground: KEEP + slope(dice, 172),
    light: KEEP_WINDOWS,
  })),
  sash: motif('crimson', (dice) => ({ ...downs(dice), light: SASH })),
  hills: motif('forest', downs),
  water: motif('sea', (dice) => ({
    far: peaks(dice, 116),
    near: slope(dice, 126),
    ground: FLAT_GROUND,
    light: ripples(dice),
  })),
  track: motif('sea', (dice) => ({
    far: skyline(dice, 126),
    near: slope(dice, 126),
    ground: FLAT_GROUND,
    light: LANES,
  })),
  hall: motif('crimson', (dice) => ({
    far: skyline(dice, 134),
    near: FLAT_GROUND,
    ground: `${SEATS}M188 58h104v70H188z`,
    light: BOARD,
  })),
};
export type Motif = keyof typeof MOTIFS;
