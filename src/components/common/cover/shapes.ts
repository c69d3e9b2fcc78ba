// Paths for covers, in a box of 320 by 180.

export type Dice = (least: number, most: number) => number;

/** Whole numbers that are always the same for one seed. */
export function seededDice(seed: string): Dice {
  let state = 7;
  for (const character of seed) state = (state * 131 + character.charCodeAt(0)) % 2_147_483_647;
  return (least, most) => {
    state = (state * 48_271 + 1) % 2_147_483_647;
    return least + (state % (most - least + 1));
  };
}

export const series = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const toFloor = (outline: string) => `${outline}V180H0Z`;
export const level = (y: number) => toFloor(`M0 ${y}H320`);
export const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
export const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

export const slope = (dice: Dice, y: number) =>
  toFloor(
    `M0 ${y + dice(4, 14)}C70 ${y - dice(0, 16)} 110 ${y + dice(8, 22)} 180 ${y}S280 ${y - dice(10, 26)} 320 ${y - dice(0, 14)}`,
  );

export const peaks = (dice: Dice, y: number) =>
  toFloor(
    `M0 ${y + 22}${series(8, (i) => `L${(i + 1) * 42 + dice(-10, 10)} ${y + 18 - i * 4 - (i % 2 ? dice(16, 36) : dice(-8, 4))}`)}`,
  );

export const skyline = (dice: Dice, y: number, rise = 2) =>
  toFloor(`M0 ${y}${series(22, (i) => `V${y - dice(2, 12 + i * rise)}h${dice(15, 20)}`)}`);

export const fir = (x: number, foot: number, height: number) => {
  const [tier, half] = [height / 3, height / 9];
  return `M${x} ${foot - height}l${1.6 * half} ${tier}h${-0.8 * half}l${1.6 * half} ${tier}h${-0.9 * half}l${1.7 * half} ${tier}h${-6.4 * half}l${1.7 * half} ${-tier}h${-0.9 * half}l${1.6 * half} ${-tier}h${-0.8 * half}z`;
};

/** Stars, petals or snowflakes. They keep out of the top left, where text goes. */
export const specks = (dice: Dice, count: number, largest: number) =>
  series(count, () => {
    const y = dice(4, 150);
    return disc(dice(y < 84 ? 215 : 10, 318), y, dice(5, largest * 10) / 10);
  });

export const ripples = (dice: Dice, x: number, y: number, count: number) =>
  series(count, (i) => box(x - dice(12, 30) - i * 3, y + i * 8, dice(28, 52) + i * 6, 2));

export const waves = (y: number, shift: number) =>
  toFloor(`M${-shift} ${y}${series(10, () => 'q20 14 40 0')}`);

/** A broad-leaved tree's trunk, and its crown in two tones. */
export function tree(dice: Dice, x: number, foot: number, size: number) {
  const clumps = (count: number, spread: number, r: number) =>
    series(count, () => disc(x + dice(-spread, spread), foot - size * 2 + dice(-size / 2, size / 2), r));
  return {
    trunk: `M${x - size / 7} ${foot}l${size / 14} ${-size * 2}h${size / 7}l${size / 14} ${size * 2}z`,
    crown: disc(x, foot - size * 2, size * 0.9) + clumps(7, size, size * 0.55),
    highlights: clumps(6, size, size * 0.28),
  };
}
