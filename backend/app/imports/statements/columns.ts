// Every bank names its columns in its own way, so they are known by the words in them.
import { withoutSpaces } from '../../services/listings/cells/cellType';
import type { PointedColumns } from '../../services/listings/options';
import { HEADER_SEARCH_ROWS } from '../spreadsheets/headers';

/** Positions, from 0. */
export interface StatementColumns {
  /** -1 where the file has no header. */
  headerRow: number;
  /** One column, or the year, the month and the day. */
  date: number[];
  /** Deposits, or one signed amount. */
  amount: number;
  payer: number[];
  /** Says 入金 or 出金 beside an amount that has no sign. */
  direction?: number;
  balance?: number;
}

/** A header plays the first role that fits it. Notes are the account holder's own, and may change between downloads. */
const ROLES = [
  ['note', /メモ|ラベル|コメント|memo|note|label|番号|通番|id$|コード|時刻|time$|件数|小切手|通貨|currency/],
  ['balance', /残高|現在.*高|balance/],
  ['direction', /(入出金?|入払|受払|貸借|取引)(区分|種別)|^(取引名|区分|type|dr\/cr|cr\/dr)$/],
  ['year', /^年$|日\(?年\)?$/],
  ['month', /^月$|日\(?月\)?$/],
  ['day', /^日$|日\(?日\)?$/],
  ['date', /日付|日時|日$|date/],
  [
    'payer',
    /内容|摘要|詳細|名義|依頼人|振込人|送金人|氏名|名前|相手|先$|明細$|参考情報|備考|descri|detail|payer|payee|sender|remitter|name|reference|narrative|particulars/,
  ],
  ['amount', /入出金|出入金|受払/],
  ['withdrawal', /出金|引き?出|支払|払い?出|払い?戻|引き?落|debit|withdraw|paidout|moneyout/],
  ['deposit', /入金|預|受け?入|受け?取|credit|deposit|paidin|moneyin/],
  ['amount', /金額|額(\(円\))?$|amount/],
] as const;
type Role = (typeof ROLES)[number][0];

const MAX_HEADER_LENGTH = 40;

/** A cell that holds a date or a sum is no header. */
function roleOf(header: string): Role | undefined {
  if (header.length > MAX_HEADER_LENGTH || /\d{4}/.test(header)) return undefined;
  const spelling = withoutSpaces(header);
  return ROLES.find(([, words]) => words.test(spelling))?.[0];
}

function columnsIn(header: readonly string[], headerRow: number): StatementColumns | undefined {
  const roles = header.map(roleOf);
  const all = (role: Role) => roles.flatMap((played, position) => (played === role ? position : []));
  // A bank that splits its dates may also split the day of the download, in columns named 年, 月 and 日 alone.
  const datePart = (role: Role) =>
    all(role).find((at) => (header[at]?.trim().length ?? 0) > 1) ?? all(role)[0];
  const dateParts = (['year', 'month', 'day'] as const).flatMap((role) => datePart(role) ?? []);

  const date = dateParts.length === 3 ? dateParts : all('date').slice(0, 1);
  const [deposit] = all('deposit');
  const amount = deposit ?? all('amount')[0];
  const payer = all('payer');
  if (date.length === 0 || amount === undefined || payer.length === 0) return undefined;
  const direction = deposit === undefined ? all('direction')[0] : undefined;
  return { headerRow, date, amount, payer, direction, balance: all('balance')[0] };
}

/** The row that names a date, an amount and a payer. A heading above it may too, but names fewer other things. */
export function findColumns(rows: readonly string[][]): StatementColumns | undefined {
  const namesIn = ({ headerRow }: StatementColumns) => rows[headerRow]?.filter(roleOf).length ?? 0;
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .flatMap((header, index) => columnsIn(header, index) ?? [])
    .sort((a, b) => namesIn(b) - namesIn(a))[0];
}

/** They help to tell which delimiter a text file has. */
export const USUAL_HEADERS = [
  '日付',
  '取引日',
  '年月日',
  '摘要',
  '内容',
  '入金額',
  '金額',
  '残高',
  'date',
  'description',
  'amount',
];

const LOOKS_LIKE_DATE = /\d{1,4}\D{1,2}\d{1,2}\D{1,2}\d{1,2}|^\d{5}$|^\d{8}/;

/** Where the rules fail, an editor names the three columns. The header is then the row above the first deposit or withdrawal. */
export function pointedColumns(
  rows: readonly string[][],
  { date, amount, payer }: PointedColumns,
): StatementColumns | undefined {
  const isLine = (cells: string[]) =>
    cells.length > Math.max(amount, ...payer) && LOOKS_LIKE_DATE.test(withoutSpaces(cells[date] ?? ''));
  const firstLine = rows.findIndex(isLine);
  if (firstLine < 0) return undefined;
  const roles = rows[firstLine - 1]?.map(roleOf) ?? [];
  const playing = (role: Role) => (roles.includes(role) ? roles.indexOf(role) : undefined);
  const direction = roles[amount] === 'deposit' ? undefined : playing('direction');
  return { headerRow: firstLine - 1, date: [date], amount, payer, direction, balance: playing('balance') };
}

const MAX_LETTERS = 2;

/** As a spreadsheet names a column: A is 0, and AA is 26. */
export const columnLetter = (position: number): string =>
  (position >= 26 ? columnLetter(Math.floor(position / 26) - 1) : '') +
  String.fromCharCode(65 + (position % 26));

const positionOf = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;

/** Reads `A,E,B,C`: the date, the amount received, then one or more columns with the payer's text. */
export function readColumnLetters(typed: string): PointedColumns | undefined {
  const letters = withoutSpaces(typed).toUpperCase().split(',').filter(Boolean);
  if (letters.some((name) => name.length > MAX_LETTERS || /[^A-Z]/.test(name))) return undefined;
  const [date, amount, ...payer] = letters.map(positionOf);
  return date === undefined || amount === undefined || payer.length === 0
    ? undefined
    : { date, amount, payer };
}
