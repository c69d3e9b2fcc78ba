import {
  calendarDay,
  daysBetween,
  epochMs,
  HOUR_MS,
  MINUTE_MS,
  tokyoDate,
  tokyoTime,
  type Instant,
} from '@domain/time';
import type { Language } from '@domain/vocabulary';
import type { TFunction } from 'i18next';
import { remembered } from '@domain/remembered';

const JAPANESE_WEEKDAYS = '日月火水木金土';

const PATTERNS = {
  ja: { date: 'YYYY年M月D日(ddd)', day: 'M月D日(ddd)', month: 'M月', yearMonth: 'YYYY年M月' },
  en: { date: 'ddd, MMM D, YYYY', day: 'ddd, MMM D', month: 'MMM', yearMonth: 'MMMM YYYY' },
};

/** Dates are YYYY-MM-DD. Instants are shown in Tokyo time, whatever the device's zone. */
export function dateFormats(language: Language, t: TFunction) {
  const patterns = PATTERNS[language];

  const spellerFor = remembered((pattern: string) =>
    remembered((date: string) => {
      const day = calendarDay(date);
      return day.format(
        language === 'ja' ? pattern.replace('ddd', JAPANESE_WEEKDAYS.charAt(day.day())) : pattern,
      );
    }),
  );
  const spell = (date: string, pattern: string) => spellerFor(pattern)(date);

  /** Names the year only where it is not the present one. */
  const nearDate = (date: string, now: number) =>
    spell(date, date.slice(0, 4) === tokyoDate(now).slice(0, 4) ? patterns.day : patterns.date);

  function relativeDay(date: string, now: number): string {
    const days = daysBetween(tokyoDate(now), date);
    if (days === 0) return t('common.today');
    return days === 1 ? t('common.tomorrow') : nearDate(date, now);
  }

  const moment = (instant: Instant, now: number) =>
    `${relativeDay(tokyoDate(instant), now)} ${tokyoTime(instant)}`;

  const midSentence = (text: string) => text.replace(/^(Today|Tomorrow)/, (word) => word.toLowerCase());

  /** Under a day, hours and minutes are rounded down, so that there is never less time than it says. */
  function span(instant: Instant, now: number) {
    const left = Math.max(0, epochMs(instant) - now);
    if (left < HOUR_MS) return { unit: 'minutes', count: Math.max(1, Math.floor(left / MINUTE_MS)) } as const;
    if (left < 24 * HOUR_MS) return { unit: 'hours', count: Math.floor(left / HOUR_MS) } as const;
    return { unit: 'days', count: daysBetween(tokyoDate(now), tokyoDate(instant)) } as const;
  }

  return {
    /** 2026年11月1日(日) */
    date: (date: string) => spell(date, patterns.date),
    /** 11月1日(日) */
    day: (date: string) => spell(date, patterns.day),
    /** 11月 */
    month: (date: string) => spell(date, patterns.month),
    /** 2026年11月, from a date or YYYY-MM */
    yearMonth: (date: string) => spell(date, patterns.yearMonth),
    /** 日 */
    weekday: (date: string) => spell(date, 'ddd'),
    /** 2026年11月1日(日) 17:00 */
    dateTime: (instant: Instant) => `${spell(tokyoDate(instant), patterns.date)} ${tokyoTime(instant)}`,
    nearDate,
    /** 本日, 明日, or the date */
    relativeDay,
    /** 本日 17:00 */
    moment,
    /** 本日 17:00 締切 */
    closes: (instant: Instant, now: number) =>
      t('common.closesAt', { when: midSentence(moment(instant, now)) }),
    /** 明日 20:00 受付開始 */
    opens: (instant: Instant, now: number) =>
      t('common.opensAt', { when: midSentence(moment(instant, now)) }),
    /** 最終更新 本日 09:12 */
    lastUpdated: (instant: Instant, now: number) =>
      t('common.lastUpdated', { time: midSentence(moment(instant, now)) }),
    /** あと2日, "2 days left": until something ends */
    timeLeft(instant: Instant, now: number) {
      const { unit, count } = span(instant, now);
      return t(`common.${unit}Left`, { count });
    },
    /** あと2日, "In 2 days": until something begins */
    timeUntil(instant: Instant, now: number) {
      const { unit, count } = span(instant, now);
      return t(`common.${unit}Until`, { count });
    },
  };
}
