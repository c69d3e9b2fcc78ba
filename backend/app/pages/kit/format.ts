import { tokyoWallClock } from '@domain/time';

/** Short, for tables. Both languages read it, and so does a spreadsheet. */
export const timestampText = (instant: string) => tokyoWallClock(instant).format('YYYY-MM-DD HH:mm');
