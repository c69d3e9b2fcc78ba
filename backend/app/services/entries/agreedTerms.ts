import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { checksumOf } from '@domain/form/shown';
import { rowInsertion } from '../../db/jsonRows';
import { prepared, type Write } from '../../db/pipelined';
import { agreedTerms } from '../../db/tables/entries';

export interface Terms {
  id: string;
  wording: string;
  checksum: number;
}

export const termsOf = (wording: string): Terms => ({
  id: hash('sha256', wording, 'base64url'),
  wording,
  checksum: checksumOf(wording),
});

const KEEP_TERMS = prepared(
  'keep_terms',
  sql`${rowInsertion(agreedTerms, sql.placeholder('terms'))} order by id on conflict do nothing`,
);

export const termsWrites = (agreed: readonly Terms[]): Write[] =>
  agreed.length > 0 ? [[KEEP_TERMS, { terms: JSON.stringify([...new Set(agreed)]) }]] : [];
