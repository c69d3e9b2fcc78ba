// Days of the week and times of day.
import { DAYS_OF_WEEK } from '../daysOfWeek';
import { phrase, word, type Conditions, type Rule } from './rule';

const KANJI = '月火水木金土日';
const ENGLISH = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

export const dayRules = (kinds: { weekday: Conditions; weekend: Conditions }): Rule[] => [
  ...DAYS_OF_WEEK.map((day, index) =>
    phrase(`(?:毎週)?${KANJI[index]}曜日?|${ENGLISH[index]}s?`, { dayOfWeek: day }),
  ),
  phrase('平日|weekdays?', kinds.weekday),
  phrase('土日(?:祝日?)?|週末|休日|weekends?', kinds.weekend),
];

export const PARTS_OF_DAY = {
  morning: '早朝|朝|午前中?|mornings?',
  daytime: '昼間?|日中|午後|daytime|afternoons?',
  evening: '夜間?|夕方|仕事帰り|仕事終わり|evenings?|nights?|after work',
};

/** Tonight is a date and a time of day at once. */
export const tonightRule = (evening: Conditions): Rule =>
  phrase('今夜|今晩|tonight', (_, today) => ({ dateFrom: today, dateTo: today, ...evening }));

const CLOCK = '(?:(?:午前|午後|朝|夜) ?)?\\d{1,2}(?:時(?!間)(?:半|\\d{1,2}分)?|:\\d\\d(?: ?[ap]m)?| ?[ap]m)';

function timeIn(text: string): string | undefined {
  const [, figure, minutes = text.includes('半') ? '30' : '0'] = /(\d+)(?:[時:](\d+))?/.exec(text) ?? [];
  const hour = Number(figure) + (/午後|夜|pm/i.test(text) && Number(figure) < 12 ? 12 : 0);
  return hour < 24 && Number(minutes) < 60
    ? `${String(hour).padStart(2, '0')}:${minutes.padStart(2, '0')}`
    : undefined;
}

/** 9時以降, before 8am, 19:00. */
export function clockRules(read: (from: string | undefined, to: string | undefined) => Conditions): Rule[] {
  const rule = (make: typeof word, source: string, isFrom: boolean, isTo: boolean) =>
    make(`(?:スタート|start(?:s|ing)? )?(?:${source})(?:に?(?:スタート|開始)| start)?`, ([text]) => {
      const time = timeIn(text);
      return time === undefined ? undefined : read(isFrom ? time : undefined, isTo ? time : undefined);
    });
  return [
    rule(
      phrase,
      `${CLOCK}(?:スタート)?(?:以降|以後|から|[~〜]| or later)|(?:after|from) ${CLOCK}`,
      true,
      false,
    ),
    rule(phrase, `${CLOCK}(?:まで|以前|前)|(?:before|by) ${CLOCK}`, false, true),
    rule(word, CLOCK, true, true),
  ];
}
