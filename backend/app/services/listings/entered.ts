// All that editing knows of entries.
import { count, sql } from 'drizzle-orm';
import { bookIdOf, holdsPlace } from '@domain/entries/entryRecord';
import { isLive } from '@domain/entryRules';
import { groupedBy, sumOf } from '@domain/lists';
import { isAmong, type Database } from '../../db/database';
import { entries } from '../../db/tables/entries';
import { lockForEditing } from '../entries/places';

export interface Entered {
  /** Entries of any status, which keep a listing or a distance from being deleted. */
  ever: number;
  /** Those that hold a place or are after one. */
  live: number;
  /** Places, or pieces of an option's stock. */
  held: number;
}

/** Left out, each stands for all. */
export interface EntryFilter {
  distanceId?: string;
  roundId?: string;
  divisionId?: string;
  questionId?: string;
  option?: string;
}

export type EnteredKind = 'races' | 'events';

const bookOf = (kind: EnteredKind, id: string) =>
  bookIdOf(kind === 'races' ? { raceId: id } : { eventId: id });

/** Nobody enters these until the transaction ends. Call it once, before counting what is to be protected. */
export async function lockEntries(
  tx: Database,
  kind: EnteredKind,
  ids: string[],
  now: number,
): Promise<void> {
  if (ids.length > 0)
    await lockForEditing(
      tx,
      ids.map((id) => bookOf(kind, id)),
      now,
    );
}

const ofParticipants = (path: string) =>
  sql<(string | null)[]>`jsonb_path_query_array(participants, ${sql.raw(`'$[*].${path}'`)})`;

/** Entries that agree in all of these are counted together. */
const ALIKE = {
  bookId: entries.bookId,
  distanceId: entries.distanceId,
  roundId: entries.roundId,
  status: entries.status,
  heldUntil: entries.heldUntil,
  options: entries.options,
  divisionIds: ofParticipants('divisionId'),
  questionIds: ofParticipants('answers.questions.keyvalue().key'),
};

export async function countEntries(tx: Database, kind: EnteredKind, ids: string[]) {
  const groups = await tx
    .select({ ...ALIKE, count: count(), places: sql<number>`sum(places - borrowed_places)::int` })
    .from(entries)
    .where(
      isAmong(
        entries.bookId,
        ids.map((id) => bookOf(kind, id)),
      ),
    )
    .groupBy(...Object.values(ALIKE));
  type Group = (typeof groups)[number];
  const byBook = groupedBy(groups, ({ bookId }) => bookId);

  return (id: string, { distanceId, roundId, divisionId, questionId, option }: EntryFilter = {}): Entered => {
    const pieces = ({ options }: Group) =>
      options.find((taken) => taken.questionId === questionId && taken.label === option)?.count ?? 0;
    const found = (byBook.get(bookOf(kind, id)) ?? []).filter(
      (group) =>
        (!distanceId || group.distanceId === distanceId) &&
        (!roundId || group.roundId === roundId) &&
        (!divisionId || group.divisionIds.includes(divisionId)) &&
        (!questionId || group.questionIds.includes(questionId)) &&
        (option === undefined || pieces(group) > 0),
    );
    const total = (some: Group[], amountOf = (group: Group) => group.count) => sumOf(some, amountOf);
    return {
      ever: total(found),
      live: total(found.filter((group) => isLive(group.status) || holdsPlace(group))),
      held: total(found.filter(holdsPlace), (group) =>
        option === undefined ? group.places : group.count * pieces(group),
      ),
    };
  };
}
