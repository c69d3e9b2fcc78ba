import { sixtieths, twoDigits } from '@domain/figures';
import { NO_FIGURE, unreadable, withoutSpaces, type CellType } from './cellType';
import { withRemarks } from './remarks';

export const DAY_SECONDS = 24 * 3600;

const CLOCK =
  /^(午前|午後|am|pm)?(\d{1,2})(?::(\d\d)(?::(\d\d(?:\.\d{1,3})?))?|時(?:(半)|(\d{1,2})分?(?:(\d{1,2})秒)?)?|(?=[ap]m))(am|pm)?$/;

/** Seconds into the day, up to and including 24:00. */
export function readClock(text: string): number {
  const spelling = withoutSpaces(text)
    .replace(/([ap])\.m\.?/, '$1m')
    .replace(/(から|より|まで|~|スタート|号砲|開始|終了|解散|締め?切り?)+$/, '');
  if (spelling === '正午') return DAY_SECONDS / 2;
  const [, prefix, hours, minutes, seconds, half, kanjiMinutes, kanjiSeconds, suffix] =
    CLOCK.exec(spelling) ?? [];
  const halfOfDay = prefix ?? suffix;
  let hour = Number(hours);
  if (
    hour === 12 &&
    (halfOfDay === '午前' || halfOfDay === '午後') &&
    !half &&
    !Number(minutes ?? kanjiMinutes)
  ) {
    unreadable(
      '正午か深夜か分かりません。12:00 または 24:00 と書いてください',
      'This could be noon or midnight. Write 12:00 or 24:00',
    );
  }
  if (halfOfDay === 'am' || halfOfDay === '午前') hour = hour > 12 ? NaN : hour % 12;
  else if (halfOfDay && hour < 12) hour += 12;
  const minute = half ? 30 : Number(minutes ?? kanjiMinutes ?? 0);
  const second = Number(seconds ?? kanjiSeconds ?? 0);
  const total = hour * 3600 + minute * 60 + second;
  if (minute < 60 && second < 60 && total <= DAY_SECONDS) return total;
  unreadable('時刻として読めません（例: 9:00、午後5時）', 'This is not a time of day, such as 9:00 or 5 pm');
}

const clockText = (seconds: number) =>
  `${twoDigits(Math.floor(seconds / 3600))}:${twoDigits(Math.floor(seconds / 60) % 60)}`;

export const durationText = (seconds: number): string =>
  `${clockText(seconds).replace(/^0/, '')}:${twoDigits(seconds % 60)}`;

const exactTime: CellType<string> = {
  control: 'time',
  parse(text) {
    const seconds = readClock(text);
    if (seconds < DAY_SECONDS) return clockText(seconds);
    unreadable('翌日の 0:00 として書いてください', 'Write this as 0:00 of the next day');
  },
  format: (time) => time,
};

const givesAnotherTime = (remark: string) => /\d[:時]/.test(remark) && !/受付|集合|開場|整列/.test(remark);

export const timeOfDay = withRemarks(exactTime, givesAnotherTime);

/** A time at which something ends. 24:00 is the day's last minute. */
export const endingTime = withRemarks(
  { ...exactTime, parse: (text) => clockText(Math.min(readClock(text), DAY_SECONDS - 1)) },
  givesAnotherTime,
);

const SPELLED_DURATION =
  /^(?:(\d+(?:\.\d+)?)(?:時間|h|hrs?|hours?)(半)?)?(?:(\d+)(?:分|m|mins?|minutes?|'|′))?(?:(\d+)(?:秒|s|sec|"|′′)?)?$/;

/** Reads `6時間30分` and `1:02:03`. A pair such as `6:30` starts with `pairUnit` seconds. NaN for any other text. */
function readDuration(text: string, pairUnit: 60 | 3600): number {
  const [, first, second, third] = /^(\d+):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?$/.exec(text) ?? [];
  if (third) return Number(first) * 3600 + Number(second) * 60 + Number(third);
  if (first) return Number(first) * pairUnit + (Number(second) * pairUnit) / 60;
  const [, hours, half, minutes, seconds] = SPELLED_DURATION.exec(text) ?? [];
  if (!hours && !minutes) return NaN;
  // In 6時間30 the last figure is minutes.
  const lastUnit = !minutes && /\d$/.test(text) ? 60 : 1;
  return (
    (Number(hours ?? 0) + (half ? 0.5 : 0)) * 3600 +
    Number(minutes ?? 0) * 60 +
    Number(seconds ?? 0) * lastUnit
  );
}

const MAX_DURATION_SECONDS = 30 * DAY_SECONDS;

const exactMinutes: CellType<number> = {
  control: 'text',
  blankSpellings: NO_FIGURE,
  hint: { ja: '分、または 時:分（例: 390、6:30、6時間30分）', en: 'Minutes or h:mm, such as 390 or 6:30' },
  parse(text) {
    const spelling = withoutSpaces(text).replace(
      /^(号砲|スタート)(から|後|より)|以内$|(?<=^\d\d?),(?=\d{3})|(?<=^\d{1,5})\.0+$/g,
      '',
    );
    const seconds = /^\d+$/.test(spelling) ? Number(spelling) * 60 : Math.round(readDuration(spelling, 3600));
    if (seconds > 0 && seconds <= MAX_DURATION_SECONDS && seconds % 60 === 0) return seconds / 60;
    unreadable(
      '分か 時:分 で書いてください（例: 390、6:30、6時間30分）',
      'Give whole minutes or h:mm, such as 390 or 6:30',
    );
  },
  format: String,
};

export const minutes = withRemarks(
  exactMinutes,
  (remark) => /\d時間|(?<![\d時])\d+分/.test(remark) && !/関門|km/.test(remark),
);

/** Result lists also write 3:45'12" and 3°45'12". */
const WITH_PRIMES = /^(\d+)[:°](\d\d)['’′](\d\d)["”'’′]*$/;

export const finishTime: CellType<number> = {
  control: 'text',
  hint: { ja: '時:分:秒（例: 3:45:12、0:48:30）', en: 'h:mm:ss, such as 3:45:12 or 0:48:30' },
  blankSpellings: /^(dnf|dns|dsq|dq|[-:]+)$/,
  parse(text) {
    const spelling = withoutSpaces(text).replace(WITH_PRIMES, '$1:$2:$3');
    // Road times are rounded up to the second.
    const seconds = Math.ceil(readDuration(spelling, 60));
    if (seconds > 0 && seconds <= MAX_DURATION_SECONDS) return seconds;
    unreadable('時:分:秒 で書いてください（例: 3:45:12）', 'Give h:mm:ss, such as 3:45:12');
  },
  format: durationText,
};

export const pace: CellType<number> = {
  control: 'text',
  hint: { ja: '1kmあたりの 分:秒（例: 6:30）', en: 'm:ss a kilometre, such as 6:30' },
  parse(text) {
    const spelling = withoutSpaces(text)
      .replace(/^キロ|\/(km|キロ)$/g, '')
      .replace(/分半$/, '分30秒');
    const read = readDuration(spelling, 60);
    // Excel takes 6:30 for hours and minutes, and saves it as 6:30:00.
    const seconds = /^\d+:\d\d:00$/.test(spelling) && read >= 3600 ? read / 60 : read;
    if (Number.isInteger(seconds) && seconds >= 120 && seconds <= 1800) return seconds;
    unreadable('2:00から30:00までの 分:秒 で書いてください', 'Give m:ss from 2:00 to 30:00');
  },
  format: sixtieths,
};
