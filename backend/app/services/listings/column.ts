import type { Bilingual } from '@domain/vocabulary';
import type { CellType } from './cells/cellType';

/** One field as sheets and forms know it. It answers to `ja`, `en`, its aliases and its key. */
export interface Column<Value = unknown> extends Bilingual {
  key: string;
  cell: CellType<Value>;
  aliases?: string[];
  required?: boolean;
  /** Belongs to a race's distance or division, or to a question's option. */
  isPart?: boolean;
  hint?: Bilingual;
  /**
   * For a cell that also speaks for other columns, as 山形県天童市 does: the text that each should be read from.
   * It may throw a CellFault.
   */
  spread?(text: string, row: Cells): Cells | undefined;
}

/** The text of one row, by column key. A column that is left out is absent, which is not the same as empty. */
export type Cells = Record<string, string>;

export type Values = Record<string, unknown>;

/** A column for every field of `Row`, so that a field cannot be added to a table and forgotten here. */
export type ColumnsOf<Row> = { [Key in keyof Row]: Omit<Column<NonNullable<Row[Key]>>, 'key'> };

export const column = <Value>(
  ja: string,
  en: string,
  cell: CellType<Value>,
  more: Pick<Column, 'aliases' | 'required' | 'hint' | 'spread'> = {},
): Omit<Column<Value>, 'key'> => ({ ja, en, cell, ...more });

export const listColumns = <Row>(columns: ColumnsOf<Row>): Column[] =>
  Object.entries<Omit<Column, 'key'>>(columns).map(([key, described]) => ({ key, ...described }));

export const blankOf = ({ cell }: Column): unknown => cell.blank ?? null;

export function cellsOf(columns: readonly Column[], values: object): Cells {
  const cells: Cells = {};
  for (const { key, cell } of columns) {
    const value = (values as Values)[key] ?? null;
    cells[key] = value === null ? '' : cell.format(value);
  }
  return cells;
}
