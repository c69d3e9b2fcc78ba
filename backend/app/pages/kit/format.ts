import { tokyoWallClock } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';

export const grouped = (count: number) => count.toLocaleString('en');

export const yen = (amount: number) => `¥${grouped(amount)}`;

/** Short, for tables. Both languages read it, and so does a spreadsheet. */
export const timestampText = (instant: string) => tokyoWallClock(instant).format('YYYY-MM-DD HH:mm');

export function deadlineText(deadline: string): Bilingual {
  const clock = tokyoWallClock(deadline);
  return {
    ja: clock.format(`YYYY年M月D日(${'日月火水木金土'[clock.day()]}) H:mm`),
    en: clock.format('ddd D MMM YYYY, HH:mm [(Japan time)]'),
  };
}
