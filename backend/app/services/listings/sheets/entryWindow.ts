// The columns and checks that a race's own window and a round's share.
import { tokyoDate } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import type { CellType } from '../cells/cellType';
import { closingMoment, openingMoment } from '../cells/moments';
import { inYearBefore, splitPeriod } from '../cells/periods';
import { line } from '../cells/text';
import { column, type Column } from '../column';

const WHEN_FULL = 'when_full';
const WHEN_FULL_WORDS =
  /[(（※]?(または|又は|ただし、?)?(定員に?(なり|達し)次第|定員到達|定員まで|(or )?(when|until) full).*$/i;

const closing: CellType<string> = {
  ...closingMoment,
  hint: {
    ja: '例: 2027-03-07 17:00、定員になり次第。時刻がなければその日いっぱい',
    en: 'Such as 2027-03-07 17:00, Tokyo time, or "when full". A date alone means its end',
  },
  parse(text) {
    const moment = text.replace(WHEN_FULL_WORDS, '').trim();
    return /^(先着順?)?$/.test(moment) && moment !== text ? WHEN_FULL : closingMoment.parse(moment);
  },
  format: (value) => (value === WHEN_FULL ? '定員になり次第' : closingMoment.format(value)),
};

/** A table keeps in two fields what one cell says. */
export const closingCell = (closesAt: string | null, closesWhenFull: boolean): string | null =>
  closesAt ?? (closesWhenFull ? WHEN_FULL : null);

export const closingFields = (cell: string | null) =>
  cell === WHEN_FULL ? { closesAt: null, closesWhenFull: true } : { closesAt: cell, closesWhenFull: false };

export const opensColumn = column('受付開始', 'Entry opens', openingMoment, {
  aliases: ['受付開始日', '受付開始日時', '申込開始', '申込開始日', 'エントリー開始', 'opens'],
});

export const closesColumn = column('受付終了', 'Entry closes', closing, {
  aliases: ['受付終了日', '受付終了日時', '申込締切', '申込締切日', 'エントリー締切', '締切', 'closes'],
});

/** For a column beside the race's date, which then supplies a missing year. */
export const withRaceYear = (key: string): Pick<Column, 'spread'> => ({
  spread: (text, { raceDate }) => ({ [key]: inYearBefore(text, raceDate) }),
});

export const periodColumn = (opensKey: string, closesKey: string): Column => ({
  key: 'entryPeriod',
  ...column('申込期間', 'Entry period', line(), {
    aliases: ['受付期間', 'エントリー期間', '募集期間', '申込受付期間', '申し込み期間'],
    spread(text, { raceDate }) {
      const [opens, closes] = splitPeriod(inYearBefore(text, raceDate));
      return { [opensKey]: opens, [closesKey]: inYearBefore(closes, raceDate) };
    },
  }),
});

export const CLOSES_BEFORE_IT_OPENS = {
  ja: '受付開始より前になっています',
  en: 'Entry closes before it opens',
};
const AFTER_RACE_DAY = { ja: '開催日より後になっています', en: 'This is after the day of the race' };

export const lastRaceDay = (raceDate: string, distanceDays: (string | null)[]): string =>
  distanceDays.reduce<string>((last, day) => (day && day > last ? day : last), raceDate);

/** Takes instants by the key of their column, and names those that fall after the race's last day. */
export const afterRaceDay = (
  instants: Record<string, string | null>,
  lastDay: string,
): [key: string, Bilingual][] =>
  Object.entries(instants).flatMap(([key, instant]) =>
    instant && tokyoDate(instant) > lastDay ? [[key, AFTER_RACE_DAY]] : [],
  );
