// What a batch of requests is judged by, locked and read in one round trip.
import { sql } from 'drizzle-orm';
import type { EntryWindow } from '@domain/entryWindow';
import type { RaceQuestions } from '@domain/entryForm';
import type { EntryListing, EntryRequest } from '@domain/schemas/entry';
import { isoInstant } from '@domain/time';
import type { Bilingual, EntryStatus, Language } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import { prepared, send, sendForRow } from '../../db/pipelined';
import { INITIAL_TEXTS, OPERATOR_TEXTS_KEY, type OperatorTexts } from '../operatorTexts';
import { EVENT_LISTING, RACE_LISTING } from './entryListings';
import { expireOverdue, isOverdue, rosterLocking, rostersOfListings } from './rosters';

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
  sql`
    select coalesce(json_agg(id), '[]') as "memberIds"
    from (select id from users where id = any(${USER_IDS}::text[]) order by id for no key update) as locked`,
);

const LOCK_ROSTERS = prepared('lock_rosters', rosterLocking(rostersOfListings(DISTANCE_IDS, EVENT_IDS)));

const OFFERS = sql`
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
  ) as listed`;

const EARLIER_ENTRIES = sql`
  select id, user_id as "userId", roster_id as "rosterId", status,
    idempotency_key as "idempotencyKey", request_hash as "requestHash"
  from entries where user_id = any(${USER_IDS}::text[])`;

type StoredState = Pick<DeskState, 'offers' | 'earlier'> & {
  texts: OperatorTexts | null;
  hasOverdue: boolean;
};

// `offset 0` makes it look among the few overdue entries, and not among all those of the rosters.
const READ_STATE = prepared(
  'read_desk_state',
  sql`
    with offers as (${OFFERS})
    select
      (select coalesce(json_agg(offers), '[]') from offers) as offers,
      (select coalesce(json_agg(earlier), '[]') from (${EARLIER_ENTRIES}) as earlier) as earlier,
      (select value from site_values where key = ${OPERATOR_TEXTS_KEY}) as texts,
      exists (
        select from (select roster_id from entries where ${isOverdue(sql.placeholder('now'))} offset 0) as overdue
        where roster_id in (select "rosterId" from offers)
      ) as "hasOverdue"`,
);

const distinct = (ids: (string | undefined)[]) => [...new Set(ids)].filter((id) => id !== undefined);

export async function lockDeskState(tx: Database, batch: Application[], now: number): Promise<DeskState> {
  const values = {
    userIds: distinct(batch.map(({ userId }) => userId)),
    distanceIds: distinct(batch.map(({ request }) => request.distanceId)),
    eventIds: distinct(batch.map(({ request }) => request.eventId)),
    now: isoInstant(now),
  };
  const [{ memberIds }, , { offers, earlier, texts, hasOverdue }] = await Promise.all([
    sendForRow<Pick<DeskState, 'memberIds'>>(tx, LOCK_MEMBERS, values),
    send(tx, LOCK_ROSTERS, values),
    sendForRow<StoredState>(tx, READ_STATE, values),
  ]);

  if (hasOverdue) {
    await expireOverdue(
      tx,
      rostersOfListings(sql.param(values.distanceIds), sql.param(values.eventIds)),
      now,
    );
    return lockDeskState(tx, batch, now);
  }
  return { memberIds, offers, earlier, operatorTerms: (texts ?? INITIAL_TEXTS).terms };
}
