import type { ZodType } from 'zod';
import type { Bilingual } from '@domain/vocabulary';
import type { ParsedRow, RowFault } from '../sheet';

export interface Listing {
  id: string;
}

/** One listing on its way from rows to the database. */
export interface Draft<Row> {
  /** Several only for a race, which has a row a distance. */
  rows: [ParsedRow, ...ParsedRow[]];
  stored: Row | undefined;
  /** The stored listing with the rows laid over it. */
  record: Row;
  faults: RowFault[];
  changedKeys: Set<string>;
}

export function refuse<Row>(draft: Draft<Row>, key: string | null, messages: Bilingual, row?: number): void {
  draft.faults.push({ row: row ?? draft.rows[0].number, key, messages });
}

export const sameAsRow = (row: number): Bilingual => ({
  ja: `${row}行目と重複しています`,
  en: `This repeats row ${row}`,
});

/** Holds a value to the schema that the API holds it to. */
export function checkBySchema<Row>(draft: Draft<Row>, schema: ZodType, value: unknown): void {
  for (const { path, message } of schema.safeParse(value).error?.issues ?? []) {
    refuse(draft, String(path.at(-1)), { ja: '値がないか、範囲外です', en: message });
  }
}
