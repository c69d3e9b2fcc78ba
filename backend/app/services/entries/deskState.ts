// What a batch of requests is judged by, locked and read in one round trip.
import { sql } from 'drizzle-orm';
import type { EntryWindow } from '@domain/entryWindow';
import type { RaceQuestions } from '@domain/entryForm';
import type { EntryListing, EntryRequest } from '@domain/schemas/entry';
import { isoInstant } from '@domain/time';
import type { Bilingual, EntryStatus, Language } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import { prepared, send } from '../../db/pipelined';
import { readOperatorTexts } from '../operatorTexts';
import { EVENT_LISTING, RACE_LISTING } from './entryListings';
import { expireOverdue, rosterLocking, rostersOfListings } from './rosters';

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
  memberIds: string[];
  offers: Offer[];
  earlier: EarlierEntry[];
  operatorTerms: Bilingual;
}

const USER_IDS = sql.placeholder('userIds');
const DISTANCE_IDS = sql.placeholder('distanceIds');
const EVENT_IDS = sql.placeholder('eventIds');

// A member's row keeps one key from being used for two races at once, and the account from going meanwhile.
const LOCK_MEMBERS = prepared(
  'lock_members',
  sql`select id from users where id = any(${USER_IDS}::text[]) order by id for no key update`,
);

const LOCK_ROSTERS = prepared('lock_rosters', rosterLocking(rostersOfListings(DISTANCE_IDS, EVENT_IDS)));

const READ_OFFERS = prepared(
  'read_offers',
  sql`
    select row_to_json(counted) as offer, exists (
      select from (
        select roster_id from entries
        where status = 'pending_payment' and payment_deadline < ${sql.placeholder('now')} offset 0
      ) as overdue where roster_id = "rosterId"
    ) as "hasOverdue"
    from (
      select *,
        coalesce((select held from pools where id = "poolId"), 0) as held,
        (select last_bib from rosters where id = "rosterId") as "lastBib"
      from (
        select 'race:' || races.id as "rosterId", 'distance:' || race_distances.id as "poolId",
          ${RACE_LISTING} as listing, fee_yen as "feeYen", false as "paysAtVenue", capacity, terms, withdrawn,
          entered_elsewhere as "enteredElsewhere",
          entry_opens_at as "entryOpensAt", entry_closes_at as "entryClosesAt",
          json_build_object('timeLimitMin', time_limit_min, 'asksRunnerDetails', asks_runner_details) as asked
        from race_distances join races on races.id = race_id
        where race_distances.id = any(${DISTANCE_IDS}::text[])
        union all
        select 'event:' || id, 'event:' || id,
          ${EVENT_LISTING}, fee_yen, payment is not distinct from 'at_venue', capacity, terms, withdrawn,
          false, null, application_deadline, null
        from events where id = any(${EVENT_IDS}::text[])
      ) as listed
    ) as counted`,
);

const READ_EARLIER = prepared(
  'read_earlier_entries',
  sql`
    select id, user_id as "userId", roster_id as "rosterId", status,
      idempotency_key as "idempotencyKey", request_hash as "requestHash"
    from entries where user_id = any(${USER_IDS}::text[])`,
);

const distinct = (ids: (string | undefined)[]) => [...new Set(ids)].filter((id) => id !== undefined);

export async function lockDeskState(tx: Database, batch: Application[], now: number): Promise<DeskState> {
  const values = {
    userIds: distinct(batch.map(({ userId }) => userId)),
    distanceIds: distinct(batch.map(({ request }) => request.distanceId)),
    eventIds: distinct(batch.map(({ request }) => request.eventId)),
    now: isoInstant(now),
  };
  const [members, , offered, earlier, { terms }] = await Promise.all([
    send<{ id: string }>(tx, LOCK_MEMBERS, values),
    send(tx, LOCK_ROSTERS, values),
    send<{ offer: Offer; hasOverdue: boolean }>(tx, READ_OFFERS, values),
    send<EarlierEntry>(tx, READ_EARLIER, values),
    readOperatorTexts(tx),
  ]);

  if (offered.some(({ hasOverdue }) => hasOverdue)) {
    await expireOverdue(
      tx,
      rostersOfListings(sql.param(values.distanceIds), sql.param(values.eventIds)),
      now,
    );
    return lockDeskState(tx, batch, now);
  }
  return {
    memberIds: members.map(({ id }) => id),
    offers: offered.map(({ offer }) => offer),
    earlier,
    operatorTerms: terms,
  };
}
