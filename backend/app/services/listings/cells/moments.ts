import {
  endOfTokyoDay,
  isoInstant,
  MINUTE_MS,
  startOfTokyoDay,
  TOKYO_OFFSET_MS,
  tokyoWallClock,
} from '@domain/time';
import { NONE, unreadable, type CellType } from './cellType';
import { notADate, readDate } from './dates';
import { DAY_SECONDS, readClock } from './times';

/** Excel makes this both of a date alone and of the day before with 24:00, which are a whole day apart. */
const ambiguousMidnight = (): never =>
  unreadable(
    '0:00:00 の締切は、この日いっぱいか前日の24:00か分かりません。最終日の日付だけを書くか、23:59 を付けてください',
    'A closing at 0:00:00 may mean the end of this day or of the day before. Give the last day alone, or with 23:59',
  );

const TOKYO_OFFSET_MINUTES = TOKYO_OFFSET_MS / MINUTE_MS;

function moment(isClosing: boolean): CellType<string> {
  const withoutTime = isClosing ? endOfTokyoDay : startOfTokyoDay;
  return {
    control: 'text',
    blankSpellings: NONE,
    hint: isClosing
      ? {
          ja: '例: 2027-03-07 17:00。時刻がなければその日いっぱい',
          en: 'Such as 2027-03-07 17:00, Tokyo time. A date alone means its end',
        }
      : {
          ja: '例: 2027-03-07 10:00。時刻がなければ 0:00',
          en: 'Such as 2027-03-07 10:00, Tokyo time. A date alone means 0:00',
        },
    parse(text) {
      const { date, rest } = readDate(text);
      if (!rest) return isoInstant(withoutTime(date));
      if (isClosing && rest === '00:00:00') ambiguousMidnight();
      const [zone = '', sign, hours, minutes] =
        /(?<=:\d\d(?:\.\d{1,3})? ?)(?:z|utc|([+-])(\d\d):?(\d\d))$/.exec(rest) ?? [];
      const offset = zone
        ? (sign === '-' ? -1 : 1) * (Number(hours ?? 0) * 60 + Number(minutes ?? 0))
        : TOKYO_OFFSET_MINUTES;
      if (sign === '-' && Number(hours) > 12) notADate();
      const seconds = readClock(rest.slice(0, rest.length - zone.length).replace(/jst$/, ''));
      const sinceMidnight = Math.round(seconds * 1000) - (isClosing && seconds === DAY_SECONDS ? 1 : 0);
      return isoInstant(startOfTokyoDay(date) + sinceMidnight + (TOKYO_OFFSET_MINUTES - offset) * MINUTE_MS);
    },
    format(instant) {
      const [date = '', time = ''] = tokyoWallClock(instant).toISOString().slice(0, -1).split('T');
      const isImplied = time === (isClosing ? '23:59:59.999' : '00:00:00.000');
      return isImplied ? date : `${date} ${time.replace(/(:00)?\.000$/, '')}`;
    },
  };
}

export const openingMoment = moment(false);
export const closingMoment = moment(true);
