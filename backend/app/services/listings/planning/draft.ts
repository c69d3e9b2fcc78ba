import type { ZodType } from 'zod';
import type { Bilingual } from '@domain/vocabulary';
import { rowName } from '../rowNumbers';
import type { ChangedValue, ParsedRow, Part, PlannedLoss, RowFault } from '../sheet';

export interface Listing {
  id: string;
}

/** One listing on its way from rows to the database. */
export interface Draft<Row> {
  /** Several for a race, which has a row a distance, and for a question, which has a row an option. */
  rows: [ParsedRow, ...ParsedRow[]];
  stored: Row | undefined;
  /** The stored listing with the rows laid over it. */
  record: Row;
  faults: RowFault[];
  warnings: RowFault[];
  changedValues: ChangedValue[];
  /** What needs an editor's confirmation. What is cleared follows from `changedValues`. */
  losses: (Pick<PlannedLoss, 'kind' | 'messages'> & { part: Part })[];
  /** Of the listing, or of one of its parts. Set by the checks of listings that people enter. */
  entrantsOf?(part: Part | null): number;
}

export function refuse<Row>(draft: Draft<Row>, key: string | null, messages: Bilingual, row?: number): void {
  draft.faults.push({ row: row ?? draft.rows[0].number, key, messages });
}

export function warn<Row>(draft: Draft<Row>, key: string | null, messages: Bilingual, row?: number): void {
  draft.warnings.push({ row: row ?? draft.rows[0].number, key, messages });
}

export const sameAsRow = (row: number): Bilingual => ({
  ja: `${rowName(row).ja}と重複しています`,
  en: `This repeats ${rowName(row).en}`,
});

/** Holds a value to the schema that the API holds it to. */
export function checkBySchema<Row>(draft: Draft<Row>, schema: ZodType, value: unknown): void {
  for (const { path, message } of schema.safeParse(value).error?.issues ?? []) {
    refuse(draft, String(path.at(-1)), { ja: '値がないか、範囲外です', en: message });
  }
}
