// How a race takes its entries, beyond its window, and what it offers.
import type { races } from '../../../db/tables/catalogue';
import { NONE, orElse, orNull, unreadable, withoutSpaces, type CellType } from '../cells/cellType';
import { choice, tick, yesUnlessNo } from '../cells/choices';
import { closingMoment } from '../cells/moments';
import { wholeNumber } from '../cells/numbers';
import { splitRemark } from '../cells/remarks';
import { line, listOf, paragraphs } from '../cells/text';
import { column, type ColumnsOf } from '../column';

type Race = typeof races.$inferSelect;
type BibPickup = NonNullable<Race['bibPickup']>;

const onePickup = choice<BibPickup>({
  mail: ['郵送', 'By mail', '事前郵送', '事前発送', '事前送付', '発送', '送付'],
  day_before: ['前日', 'The day before', '前日受付', '前日のみ', '前々日', '前々日受付', '前日まで'],
  race_day: ['当日', 'On race day', '当日受付', '当日のみ', '当日配布', '当日渡し'],
  both_days: ['前日・当日', 'The day before or on race day', '両日', '前日当日'],
});

const BETWEEN_DAYS = /[・、,/&+~]|または|又は|および|及び|もしくは|(?<=日)[とかも]/;

const bibPickup: CellType<BibPickup> = {
  ...onePickup,
  parse(text) {
    const named = withoutSpaces(splitRemark(text.replace(/[(（](当日|前日)(受付)?も可?[)）]/, '・$1'))[0])
      .replace(/(とも|どちらも|どちらでも|いずれか|いずれも)?(可能?|ok)?$/, '')
      .split(BETWEEN_DAYS)
      .filter(Boolean);
    const [way, ...others] = new Set(named.map((day) => orNull(onePickup, day)));
    if (way && others.length === 0) return way;
    const isInPerson = [way, ...others].every((each) => each && each !== 'mail');
    return isInPerson ? 'both_days' : onePickup.parse(text);
  },
};

const MAX_DAYS_TO_PAY = 365;
const days = wholeNumber(MAX_DAYS_TO_PAY, /日間?(以内)?$|days?$/);
const daysToPay: CellType<number> = {
  ...days,
  blankSpellings: undefined,
  parse: (text) => days.parse(text) || unreadable('1日以上にしてください', 'Give at least one day'),
};

const refundDeadline: CellType<string> = {
  control: 'text',
  hint: {
    ja: 'この日時までのキャンセルは返金します。「なし」は返金なし、空欄は常に返金',
    en: 'Cancelling is refunded until then. なし or "never" for no refund; blank for always',
  },
  blankSpellings: /^(いつでも|常に|always)$/,
  parse: (text) =>
    /^(返金)?(なし|無し?|不可|しない)$|^(never|none|no|×)$/.test(withoutSpaces(text))
      ? 'never'
      : closingMoment.parse(text),
  format: (value) => (value === 'never' ? 'なし' : closingMoment.format(value)),
};

const word = line(100);
const certification: CellType<string> = {
  ...word,
  // 公認 alone means the national federation's.
  parse: (text) =>
    /^(○|〇|あり|有|公認|(日本)?陸連(公認)?|jaaf(公認)?)$/i.test(text) ? 'JAAF' : word.parse(text),
};

export const settingColumns = {
  asksRunnerDetails: column('参加者情報を尋ねる', 'Asks runner details', tick),
  asksAddress: column('住所を尋ねる', 'Asks address', tick),
  givesShirt: column('Tシャツ', 'T-shirt', yesUnlessNo, {
    aliases: ['shirt'],
    hint: {
      ja: '「なし」ならサイズを尋ねません。空欄は「あり」',
      en: 'With no, no size is asked. Blank is yes',
    },
  }),
  allowsSeveralDistances: column('複数種目可', 'Allows several distances', tick, {
    aliases: ['several distances'],
  }),
  daysToPay: column('支払日数', 'Days to pay', orElse(7, daysToPay), {
    hint: { ja: '空欄は7日', en: 'Blank is 7' },
  }),
  paymentInstructions: column('支払方法', 'Payment instructions', paragraphs, {
    aliases: ['振込先', '支払案内'],
    hint: { ja: '空欄ならサイト共通の案内を使います', en: "Left blank, the site's own apply" },
  }),
  refundDeadline: column('返金期限', 'Refund deadline', refundDeadline),
  changeDeadline: column(
    '変更期限',
    'Change deadline',
    { ...closingMoment, blankSpellings: undefined },
    {
      hint: {
        ja: '申込の変更とキャンセル待ちの期限。空欄なら最後の受付の2週間後',
        en: 'For changes and waiting. Left blank, two weeks after the last round',
      },
    },
  ),
  bibPickup: column('ゼッケン受取', 'Bib pickup', bibPickup, { aliases: ['ゼッケン受け取り'] }),
  tags: column('タグ', 'Tags', listOf(word)),
  certifications: column(
    '公認',
    'Certification',
    { ...listOf(certification), blankSpellings: new RegExp(`${NONE.source}|^(×|[非未]公認)$`) },
    {
      aliases: ['公認コース', 'certified'],
    },
  ),
  gifts: column('参加賞', 'Gifts', listOf(word)),
} satisfies Partial<ColumnsOf<Race>>;
