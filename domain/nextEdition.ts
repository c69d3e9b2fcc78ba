// Next year's edition of a race: on the same day of the week, under the next number.
import { addDays, DAY_MS, epochMs, isoInstant } from './time';

const DAYS_IN_52_WEEKS = 364;

export const dayNextYear = (date: string): string => addDays(date, DAYS_IN_52_WEEKS);

export const momentNextYear = (instant: string | null): string | null =>
  instant && isoInstant(epochMs(instant) + DAYS_IN_52_WEEKS * DAY_MS);

const ORDINAL_ENDINGS: Partial<Record<Intl.LDMLPluralRule, string>> = { one: 'st', two: 'nd', few: 'rd' };

function next(figure: string): string {
  const halfWidth = figure.normalize('NFKC');
  const digits = String(Number(halfWidth) + 1);
  return halfWidth === figure
    ? digits
    : digits.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(+digit));
}

const EDITION_OR_YEAR =
  /(?<=第 ?)[\d０-９]+(?= ?回)|(?<=令和)[\d０-９]+(?=年)|(?<![\d０-９])[2２][0０][\d０-９]{2}(?![\d０-９]| ?[mｍ])/g;

export const nameNextYear = (name: string): string =>
  name.replace(EDITION_OR_YEAR, next).replace(/\b(\d+)(?:st|nd|rd|th)\b/, (_, figure: string) => {
    const rule = new Intl.PluralRules('en', { type: 'ordinal' }).select(Number(figure) + 1);
    return next(figure) + (ORDINAL_ENDINGS[rule] ?? 'th');
  });
