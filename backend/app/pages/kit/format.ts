import { tokyoWallClock } from '@domain/time';

export const grouped = (count: number) => count.toLocaleString('en');

export const yen = (amount: number) => `¥${grouped(amount)}`;

/** Short, for tables. Both languages read it, and so does a spreadsheet. */
export const timestampText = (instant: string) => tokyoWallClock(instant).format('YYYY-MM-DD HH:mm');
