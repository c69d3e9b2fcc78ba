// What a batch of requests is judged by, locked and read in as few round trips as it takes.
import { sql } from 'drizzle-orm';
import type { EntryWindow } from '@domain/entryWindow';
import type { RaceQuestions } from '@domain/entryForm';
import type { EntryListing, EntryRequest } from '@domain/schemas/entry';
import type { EntryStatus, Language } from '@domain/vocabulary';
import type { Clock } from '../../core/clock';
import type { Database } from '../../db/database';
import { EVENT_LISTING, RACE_LISTING } from './entryListings';
import { expireOverdue, isOverdue, lockRosters } from './rosters';

export interface Application {
  userId: string;
  request: EntryRequest;
  /** The language in which the operator's terms were shown. */
  language: Language;
  idempotencyKey?: string;
}

/** A race distance or an event, as something to enter. */
export interface Offer extends EntryWindow {
  rosterId: string;
  poolId: string;
  listing: EntryListing;
  feeYen: number | null;
  paysAtVenue: boolean;
  capacity: number | null;
  held: number;
  lastBib: number;
  terms: string | null;
  withdrawn: boolean;
  enteredElsewhere: boolean;
  /** Null for an event. */
  asked: RaceQuestions | null;
}

/** An entry that a member of the batch has already. */
export interface EarlierEntry {
  id: string;
  userId: string;
  rosterId: string;
  status: EntryStatus;
  idempotencyKey: string | null;
  requestHash: string | null;
}

export interface DeskState {
  /** Those whose accounts still exist. */
  memberIds: Set<string>;
  offers: Offer[];
  earlier: EarlierEntry[];
  /** Read once the locks are held, so that waiting for them cannot let a request in after closing. */
  now: number;
}

const textArray = (values: (string | undefined)[]) =>
  sql`${sql.param([...new Set(values)].filter((value) => value !== undefined))}::text[]`;

export async function lockDeskState(tx: Database, batch: Application[], clock: Clock): Promise<DeskState> {
  const userIds = textArray(batch.map(({ userId }) => userId));
  const distanceIds = textArray(batch.map(({ request }) => request.distanceId));
  const eventIds = textArray(batch.map(({ request }) => request.eventId));
  const rosterIds = sql`
    select 'race:' || race_id from race_distances where id = any(${distanceIds})
    union all select 'event:' || id from events where id = any(${eventIds})`;

  // A member's row keeps one key from being used for two races at once, and the account from going meanwhile.
  const members = await tx.execute<{ id: string }>(
    sql`select id from users where id = any(${userIds}) order by id for no key update`,
  );
  await lockRosters(tx, rosterIds);
  const now = clock.now();

  const read = async () => {
    const { rows } = await tx.execute<{ offers: Offer[]; earlier: EarlierEntry[]; hasOverdue: boolean }>(sql`
      with offer as (
        select 'race:' || races.id as "rosterId", 'distance:' || race_distances.id as "poolId",
          ${RACE_LISTING} as listing, fee_yen as "feeYen", false as "paysAtVenue", capacity, terms, withdrawn,
          entered_elsewhere as "enteredElsewhere", entry_opens_at as "entryOpensAt", entry_closes_at as "entryClosesAt",
          json_build_object('timeLimitMin', time_limit_min, 'asksRunnerDetails', asks_runner_details) as asked
        from race_distances join races on races.id = race_id where race_distances.id = any(${distanceIds})
        union all
        select 'event:' || id, 'event:' || id,
          ${EVENT_LISTING}, fee_yen, payment is not distinct from 'at_venue', capacity, terms, withdrawn,
          false, null, application_deadline, null
        from events where id = any(${eventIds})
      )
      select
        (select coalesce(json_agg(counted), '[]') from (
          select offer.*, coalesce((select held from pools where id = "poolId"), 0) as held, last_bib as "lastBib"
          from offer join rosters on id = "rosterId"
        ) as counted) as offers,
        (select coalesce(json_agg(own), '[]') from unnest(${userIds}) as member, lateral (
          select id, user_id as "userId", roster_id as "rosterId", status,
            idempotency_key as "idempotencyKey", request_hash as "requestHash"
          from entries where user_id = member offset 0
        ) as own) as earlier,
        exists (
          select from (select roster_id from entries where ${isOverdue(now)} offset 0) as overdue
          where roster_id in (select "rosterId" from offer)
        ) as "hasOverdue"`);
    return rows[0] as (typeof rows)[number];
  };

  let state = await read();
  if (state.hasOverdue) {
    await expireOverdue(tx, rosterIds, now);
    state = await read();
  }
  return {
    memberIds: new Set(members.rows.map(({ id }) => id)),
    offers: state.offers,
    earlier: state.earlier,
    now,
  };
}
