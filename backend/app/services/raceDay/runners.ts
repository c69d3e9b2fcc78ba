// A race's or an event's participants one by one, as an editor looks for them.
import { and, count, eq, or, sql, type SQL } from 'drizzle-orm';
import { toHiragana, toKatakana } from 'wanakana';
import { readReference } from '@domain/money/references';
import { entryIdOf, type EntryRecord, type Participant } from '@domain/entries/entryRecord';
import { entryAt } from '@domain/entries/expire';
import { bibKey } from '@domain/raceDay/bibNumbers';
import type { EntryStatus } from '@domain/vocabulary';
import { isAmong, type Database } from '../../db/database';
import { users } from '../../db/tables/accounts';
import { entries } from '../../db/tables/entries';
import type { Storage } from '../entries/readEntries';

export interface Runner {
  entry: EntryRecord;
  participant: Participant;
  /** Null once the account is deleted, like the member's own. */
  name: string | null;
  memberName: string | null;
  memberEmail: string | null;
}

export const ARRIVALS = ['checked_in', 'not_checked_in'] as const;

export interface RunnerFilter {
  q?: string;
  /** As `bibKey` spells it. */
  bib?: string;
  distance?: string;
  status?: EntryStatus | (typeof ARRIVALS)[number];
}

const EACH = sql`jsonb_array_elements(entries.participants) with ordinality as each(participant, position)`;
const HAS_COME = sql`participant->>'checkedInAt' is not null`;

const NAMES = sql`replace(lower(normalize(concat_ws('|',
  participant#>>'{runner,name}', participant#>>'{runner,nameKana}', entries.team_name, users.name), NFKC)), ' ', '')`;

/** `bibKey` of the stored bib. */
const BIB = sql`regexp_replace(replace(participant->>'bibNumber', '-', ''), '(?<![0-9])0+(?=[0-9])', '', 'g')`;

const KANA_ONLY = { passRomaji: true, convertLongVowelMark: false };

function matching(q: string): SQL | undefined {
  const typed = q.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const spellings = new Set([typed, toKatakana(typed, KANA_ONLY), toHiragana(typed, KANA_ONLY)]);
  const isNumber = /^\d+$/.test(typed);
  return or(
    sql`${BIB} = ${bibKey(q)}`,
    eq(entries.paymentReference, readReference(q)),
    typed.includes('@') ? sql`strpos(users.email, ${typed}) > 0` : undefined,
    ...(isNumber ? [] : [...spellings].map((spelling) => sql`strpos(${NAMES}, ${spelling}) > 0`)),
  );
}

function having(status: NonNullable<RunnerFilter['status']>): SQL | undefined {
  if (status === 'checked_in') return and(eq(entries.status, 'paid'), HAS_COME);
  return status === 'not_checked_in'
    ? and(eq(entries.status, 'paid'), sql`not ${HAS_COME}`)
    : eq(entries.status, status);
}

/** Participants' ids in the order of entering, with how many there are in all. */
export async function findRunners(
  db: Database,
  bookId: string,
  { q, bib, distance, status }: RunnerFilter,
  page?: { limit: number; offset: number },
) {
  const query = db
    .select({ id: sql<string>`participant->>'id'`, total: sql<number>`count(*) over ()::int` })
    .from(entries)
    .innerJoin(EACH, sql`true`)
    .leftJoin(users, eq(users.id, entries.userId))
    .where(
      and(
        eq(entries.bookId, bookId),
        q?.trim() ? matching(q) : undefined,
        bib ? sql`${BIB} = ${bib}` : undefined,
        distance ? eq(entries.distanceId, distance) : undefined,
        status && having(status),
      ),
    )
    .orderBy(entries.createdAt, entries.id, sql`position`);
  const found = await (page ? query.limit(page.limit).offset(page.offset) : query);
  return { ids: found.map(({ id }) => id), total: found[0]?.total ?? 0 };
}

async function runnersWhere({ db, clock }: Storage, which: SQL | undefined): Promise<Runner[]> {
  const rows = await db
    .select({ stored: entries, memberName: users.name, memberEmail: users.email })
    .from(entries)
    .leftJoin(users, eq(users.id, entries.userId))
    .where(which);
  return rows.flatMap(({ stored, ...member }) => {
    const entry = entryAt(stored, clock.now());
    return entry.participants.map((participant) => ({
      ...member,
      entry,
      participant,
      name: participant.runner?.name ?? (participant.isMember ? member.memberName : null),
    }));
  });
}

export const runnersOfEntry = (storage: Storage, entryId: string) =>
  runnersWhere(storage, eq(entries.id, entryId));

export const paidRunners = (storage: Storage, bookId: string) =>
  runnersWhere(storage, and(eq(entries.bookId, bookId), eq(entries.status, 'paid')));

/** In the order of `ids`. */
export async function readRunners(storage: Storage, ids: string[]): Promise<Runner[]> {
  const runners = await runnersWhere(storage, isAmong(entries.id, ids.map(entryIdOf)));
  const byId = new Map(runners.map((runner) => [runner.participant.id, runner]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** For each distance, its paid runners and how many of them have checked in. */
export const countArrivals = (db: Database, bookId: string) =>
  db
    .select({
      distanceId: entries.distanceId,
      expected: count(),
      come: sql<number>`count(*) filter (where ${HAS_COME})::int`,
    })
    .from(entries)
    .innerJoin(EACH, sql`true`)
    .where(and(eq(entries.bookId, bookId), eq(entries.status, 'paid')))
    .groupBy(entries.distanceId);
