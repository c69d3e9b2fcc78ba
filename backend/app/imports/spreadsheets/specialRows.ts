// Rows that stand among a table's data without being data.
import type { Bilingual } from '@domain/vocabulary';
import { withoutSpaces } from '../../services/listings/cells/cellType';
import type { Cells } from '../../services/listings/column';

const TOTAL =
  /^(総?合計|総計|小計|計|平均|(grand|sub)?totals?|sum|average)(:|\(.*\)|[\d,]+(件|大会|行|人|名))?$/;
const FIGURE = /^[¥\\]?-?[\d,.:]+(円|人|名|件|組|km|m|分|大会|種目)?$|^-$/;
const UNIT =
  /^(単位:?)?(km|キロ|円|yen|jpy|¥|分|min|minutes|人|名|組|件|歳|日|pt|必須|任意|年月日|時刻|時:分(:秒)?|[ymdhs]+([-/:.][ymdhs]+)+|text|date|units?|-)?$/;
/** These would change what the figures beneath them mean. */
const SCALING_UNIT = /^(単位:?)?(千円|万円|千人|時間|秒|h|hours?|s|sec|m|メートル|mi|miles?|マイル|ft)$/;
const NOTE = /^(※|\*|#|注\d?[:)]|\(注|備考:|出典:|出所:|資料:|(notes?|source):|以上$)/;

export interface SpecialRow {
  /** A row that can only be skipped is a warning. */
  isFault: boolean;
  messages: Bilingual;
}

const skipped = (ja: string, en: string): SpecialRow => ({
  isFault: false,
  messages: { ja: `${ja}のため、取り込みません`, en: `This is ${en}, and is skipped` },
});

const bare = (text: string) => withoutSpaces(text.slice(0, 60)).replace(/^[([【](.*)[)\]】]$/, '$1');

/** `texts` are all of a row's cells, and `cells` those that stand under a known column. */
export function specialRow(texts: string[], cells: Cells): SpecialRow | null {
  const filled = texts.filter((text) => text.trim());
  const first = bare(filled[0] ?? '');
  if (filled.length === 0 || ![TOTAL, FIGURE, UNIT, SCALING_UNIT, NOTE].some((start) => start.test(first)))
    return null;

  const words = filled.map(bare).filter((text) => !FIGURE.test(text));
  if (words.length > 0 && words.every((word) => TOTAL.test(word))) return skipped('合計の行', 'a totals row');
  if (filled.length === 1 && NOTE.test(first)) return skipped('注記の行', 'a note');
  if (!filled.map(bare).every((text) => UNIT.test(text) || SCALING_UNIT.test(text))) return null;

  // A key that ends in M is that of a height in metres.
  const [, unit] =
    Object.entries(cells).find(([key, text]) => SCALING_UNIT.test(bare(text)) && !key.endsWith('M')) ?? [];
  if (!unit) return skipped('単位の行', 'a row of units');
  const messages = {
    ja: `単位の行に「${unit}」があります。この行を消し、単位は各セルに書いてください`,
    en: `This is a row of units, and "${unit}" would change the figures beneath it. Remove it, and write the unit in each cell`,
  };
  return { isFault: true, messages };
}
