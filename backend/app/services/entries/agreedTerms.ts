import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { checksumOf } from '@domain/form/shown';
import { givenRows } from '../../db/jsonRows';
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

const AGREED = givenRows(agreedTerms, 'terms');
const KEEP_TERMS = prepared('keep_terms', sql`${AGREED.insertion} order by id on conflict do nothing`);

export const termsWrites = (agreed: readonly Terms[]): Write[] =>
  agreed.length > 0 ? [[KEEP_TERMS, AGREED.values([...new Set(agreed)])]] : [];
