import type { Bilingual } from '@domain/vocabulary';

/** How one kind of value is typed into a sheet or a form. `parse(format(value))` gives the value back. */
export interface CellType<Value = unknown> {
  control: 'text' | 'textarea' | 'url' | 'date' | 'time' | 'select' | 'checkbox';
  options?: { value: string; label: Bilingual }[];
  hint?: Bilingual;
  /** What an empty or unknown cell stands for. Null unless told. */
  blank?: Value;
  /** Further ways to leave this kind of cell blank, as `withoutSpaces` spells them. */
  blankSpellings?: RegExp;
  /** Takes trimmed text that is not empty, and throws a CellFault. */
  parse(text: string): Value;
  format(value: Value): string;
}

/** Why a cell cannot be read. Whoever catches it adds the row, the column and the cell's text. */
export class CellFault extends Error {
  constructor(
    readonly messages: Bilingual,
    /** The cell only hints at a value. In an optional column that is a warning. */
    readonly isHint = false,
  ) {
    super(messages.en);
  }
}

export function unreadable(ja: string, en: string): never {
  throw new CellFault({ ja, en });
}

/** For reading numbers, dates and choices: half-width, lower case, one kind of dash. Never for text that is stored. */
export const plainSpelling = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replaceAll('〜', '~')
    .replace(/\s+/g, ' ');

export const withoutSpaces = (text: string): string => plainSpelling(text).replaceAll(' ', '');

const UNKNOWN = /^(未定|要確認|不明|調整中|未発表|tb[acd]|n\/a|[-ー])$/;

export const meansUnknown = (text: string): boolean => text.length <= 3 && UNKNOWN.test(plainSpelling(text));

/** How guidelines say that there is no limit, no cap or nothing to list. */
export const NONE =
  /^(特に|制限|上限|下限|定員|制限時間)?(なし|無し?|ありません)$|^(無制限|不問|none|nolimit|unlimited|any)$/;

/** As NONE, for a figure, where a remark after it cannot be the value. */
export const NO_FIGURE = new RegExp(NONE.source.replaceAll('$', '([(※]\\D*)?$$'));

/** What a text is read as, or null if it cannot be. */
export function orNull<Value>(cell: Pick<CellType<Value>, 'parse'>, text: string): Value | null {
  try {
    return cell.parse(text);
  } catch (error) {
    if (error instanceof CellFault) return null;
    throw error;
  }
}

export const orElse = <Value>(blank: NoInfer<Value>, cell: CellType<Value>): CellType<Value> => ({
  ...cell,
  blank,
});
