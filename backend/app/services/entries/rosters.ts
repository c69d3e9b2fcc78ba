// Every change to entries is made under the lock of their roster: the race, with all its distances, or the event.
import { and, sql, type Param, type Placeholder, type SQL } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import type { Database } from '../../db/database';

export const rosterOf = ({ raceId, eventId }: { raceId?: string | null; eventId?: string | null }): string =>
  eventId ? `event:${eventId}` : `race:${raceId}`;

/**
 * Locks the rosters whose ids a query selects, making those that are new. They are taken in order, so that
 * transactions cannot deadlock, and `where false` takes the lock without writing a new version of the row.
 */
export const rosterLocking = (selectIds: SQL) => sql`
  insert into rosters (id) select distinct id from (${selectIds}) as wanted (id) order by id
  on conflict (id) do update set last_bib = rosters.last_bib where false`;

export const lockRosters = (tx: Database, selectIds: SQL) => tx.execute(rosterLocking(selectIds));

type IdList = Param | Placeholder;

export const rostersOfListings = (distanceIds: IdList, eventIds: IdList) => sql`
  select 'race:' || race_id from race_distances where id = any(${distanceIds}::text[])
  union all select 'event:' || id from events where id = any(${eventIds}::text[])`;

export const rostersOfEntries = (which: SQL | undefined) => sql`select roster_id from entries where ${which}`;

/** Ends entries of locked rosters, and gives the places that they held back to their pools. */
export async function endEntries(tx: Database, status: 'expired' | 'cancelled', which: SQL | undefined) {
  await tx.execute(sql`
    with ended as (
      update entries set status = ${status}
      from (select id, status from entries where ${which}) as former
      where entries.id = former.id
      returning pool_id, former.status in ('paid', 'pending_payment') as held_place
    )
    update pools set held = held - freed.places
    from (select pool_id, count(*) as places from ended where held_place group by pool_id) as freed
    where pools.id = freed.pool_id`);
}

/** The status is spelt out, since a plan that is kept can use the partial index only so. */
export const isOverdue = (now: number | Placeholder) =>
  sql`status = 'pending_payment' and payment_deadline < ${typeof now === 'number' ? isoInstant(now) : now}`;

/** Must come before a place is given away: a clock that is behind would else see its old holder as pending. */
export const expireOverdue = (tx: Database, selectRosterIds: SQL, now: number) =>
  endEntries(tx, 'expired', and(isOverdue(now), sql`roster_id in (${selectRosterIds})`));
