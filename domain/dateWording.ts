// Dates as the backend's own texts give them: in pages and notifications.
import type { Dayjs } from 'dayjs';
import { calendarDay, tokyoWallClock, type Instant } from './time';
import type { Bilingual } from './vocabulary';

const wordDay = (day: Dayjs): Bilingual => ({
  ja: day.format(`YYYY年M月D日(${'日月火水木金土'[day.day()]})`),
  en: day.format('ddd D MMM YYYY'),
});

export const dateInWords = (date: string): Bilingual => wordDay(calendarDay(date));

export function momentInWords(instant: Instant): Bilingual {
  const clock = tokyoWallClock(instant);
  const { ja, en } = wordDay(clock);
  return { ja: `${ja} ${clock.format('H:mm')}`, en: `${en}, ${clock.format('HH:mm')} (Japan time)` };
}
