import { isWithin, SEARCH_LIMITS } from '@domain/searchLimits';
import { addDays, startOfTokyoDay } from '@domain/time';
import type { Scale } from './filter';

export const SCALES = {
  date: { input: 'date', show: (date, { format, today }) => format.nearDate(date, startOfTokyoDay(today)) },
  time: { input: 'time', show: (time) => time },
  yen: {
    input: 'whole',
    limits: SEARCH_LIMITS.yen,
    unit: ({ t }) => t('search.yenUnit'),
    show: (yen, { format }) => format.yen(Number(yen)),
  },
  minutes: {
    input: 'whole',
    limits: SEARCH_LIMITS.timeLimitMin,
    unit: ({ t }) => t('common.minutes'),
    show: (minutes, { format }) => format.duration(Number(minutes)),
  },
  km: {
    input: 'decimal',
    limits: SEARCH_LIMITS.courseKm,
    unit: () => 'km',
    show: (km, { format }) => format.km(Number(km)),
  },
  stars: { input: 'decimal', limits: SEARCH_LIMITS.rating, show: (rating) => `★${rating}` },
} satisfies Record<string, Scale>;

const NUMBER_FORMS = {
  whole: /^(\d+|\d{1,3}(,\d{3})+)$/,
  // A point with nothing after it yet is on its way to being a decimal.
  decimal: /^(\d+\.?\d{0,4}|\.\d{1,4})$/,
};

/** A typed or linked number in its plain form. Digits of either width, commas and a unit around it are all read. */
export function readNumber(
  given: string | undefined,
  form: keyof typeof NUMBER_FORMS,
  limits: readonly [number, number],
): string | undefined {
  const digits = (given ?? '').normalize('NFKC').replace(/\s|^¥|(円|分|km)$/g, '');
  const value = Number(digits.replace(/,/g, ''));
  return NUMBER_FORMS[form].test(digits) && isWithin(value, limits) ? String(value) : undefined;
}

const isRealDate = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

/** Undefined for anything that is not on the scale. */
export function readOnScale(scale: Scale, given: string | undefined = ''): string | undefined {
  if ('limits' in scale) return readNumber(given, scale.input, scale.limits);
  const isValid = scale.input === 'date' ? isRealDate(given) : /^([01]\d|2[0-3]):[0-5]\d$/.test(given);
  return isValid ? given : undefined;
}
