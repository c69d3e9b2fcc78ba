import { and, eq, isNull } from 'drizzle-orm';
import { toRomaji } from 'wanakana';
import type { CheckInPass } from '@domain/schemas/entry';
import { isoInstant } from '@domain/time';
import { orNotFound } from '../../core/refusal';
import { seal, unseal } from '../../core/seals';
import type { Runtime } from '../../db/runtime';
import { entries } from '../../db/tables/entries';
import { toEntrant, type Entrant } from './entrants';
import { findEntryRow, ownEntry } from './readEntries';
import { noPass } from './refusals';

/** タカサキ ユウ gives T.Y. A word in kanji keeps its first character, as its reading is not known: 山・花. */
function initialsOf(name: string): string {
  const initials = toRomaji(name.normalize('NFKC'))
    .split(/[\s/=]+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 3)
    .map((letter) => letter.toUpperCase());
  const hasKanji = initials.some((letter) => /\p{Script=Han}/u.test(letter));
  return hasKanji ? initials.join('・') : initials.map((letter) => `${letter}.`).join('');
}

export async function memberPass({ db, secret }: Runtime, userId: string, id: string): Promise<CheckInPass> {
  const { stored, listing, memberName } = orNotFound(await findEntryRow(db, ownEntry(userId, id)));
  const { status, bibNumber, confirmedAt, runner } = stored;
  if (status !== 'paid' || bibNumber === null || confirmedAt === null) throw noPass();
  return {
    entryId: id,
    codePayload: seal(secret, 'pass', id),
    issuedAt: confirmedAt,
    bibNumber,
    initials: initialsOf(runner?.nameKana ?? memberName ?? ''),
    listing,
  };
}

export interface PassCheck {
  verdict: 'valid' | 'already_used' | 'cancelled' | 'unknown';
  /** Given unless the code is unknown. */
  entrant?: Entrant;
}

/** A valid pass is marked as used, so of two desks that scan it at once only one is told that it is valid. */
export async function checkPass({ db, clock, secret }: Runtime, code: string): Promise<PassCheck> {
  // A scanner types like a keyboard, so a Japanese input method may have widened the code.
  const id = unseal(secret, 'pass', code.normalize('NFKC').trim());
  if (id === undefined) return { verdict: 'unknown' };

  const marked = await db
    .update(entries)
    .set({ checkedInAt: isoInstant(clock.now()) })
    .where(and(eq(entries.id, id), eq(entries.status, 'paid'), isNull(entries.checkedInAt)))
    .returning({ id: entries.id });
  const row = await findEntryRow(db, eq(entries.id, id));
  if (!row) return { verdict: 'unknown' };

  const entrant = toEntrant(row, clock.now());
  if (entrant.status !== 'paid') return { verdict: 'cancelled', entrant };
  return { verdict: marked.length > 0 ? 'valid' : 'already_used', entrant };
}
