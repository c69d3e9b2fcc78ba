import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { checksumOf } from '@domain/form/shown';
import { givenRows } from '../../db/jsonRows';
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

/** With `termsValues`, for the statement that stores the entries. */
export const TERMS_INSERTION = sql`${AGREED.insertion} order by id on conflict do nothing`;

export const termsValues = (agreed: readonly Terms[]) => AGREED.values([...new Set(agreed)]);
