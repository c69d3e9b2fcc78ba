import { and, eq, isNull } from 'drizzle-orm';
import { isStillToEnter } from '@domain/clipMarks';
import { applicationsCloseAt } from '@domain/entryWindow';
import { groupedBy } from '@domain/lists';
import type { Deadline } from '@domain/reminders';
import { roundNameIn, roundsOf } from '@domain/rounds';
import type { Bilingual } from '@domain/vocabulary';
import { isAmong } from '../../db/database';
import { withRaceParts, type StoredRace } from '../../db/raceParts';
import { races } from '../../db/tables/catalogue';
import { eventClipsOf } from '../eventClips';
import type { Site } from '../site';

export interface MemberDeadline extends Deadline {
  name: Bilingual;
  /** The rounds that open or close, where the race has several. */
  roundNames?: string[];
  raceId: string | null;
  entryId: string | null;
  /** Of a clipped event, whose applications close. */
  eventId?: string;
}

export const bothNames = (name: string, nameEn: string | null): Bilingual => ({
  ja: name,
  en: nameEn ?? name,
});

const ENDS = { clip_entry_open: 'opensAt', clip_entry_close: 'closesAt' } as const;

/** Rounds that open or close together make one reminder. */
function deadlinesAt(race: StoredRace, type: keyof typeof ENDS, hasDraft?: boolean): MemberDeadline[] {
  return [...groupedBy(roundsOf(race), (round) => round[ENDS[type]] ?? '')].flatMap(([at, rounds]) =>
    at === ''
      ? []
      : {
          type,
          at,
          hasDraft,
          subjectId: race.rounds.length > 1 ? `${race.id}:${rounds[0]?.id}` : race.id,
          name: bothNames(race.name, race.nameEn),
          roundNames: rounds.flatMap((round) => roundNameIn(race, round) ?? []),
          raceId: race.id,
          entryId: null,
        },
  );
}

/** The opening and closing of every round of the races that a member has clipped and not entered, here or elsewhere. */
export async function clipDeadlines(
  { db, portal }: Site,
  userId: string,
  enteredRaceIds: ReadonlySet<string | null>,
): Promise<MemberDeadline[]> {
  const plans = (await portal.plans.of(userId)).filter(({ raceId }) => !enteredRaceIds.has(raceId));
  if (plans.length === 0) return [];
  const planOf = new Map(plans.map((plan) => [plan.raceId, plan]));
  const clipped = await db
    .select()
    .from(races)
    .where(and(isAmong(races.id, [...planOf.keys()]), isNull(races.disruption), eq(races.withdrawn, false)));
  return (await withRaceParts(db, clipped))
    .filter((race) => isStillToEnter(planOf.get(race.id)?.mark ?? null, race))
    .flatMap((race) => [
      ...deadlinesAt(race, 'clip_entry_open', planOf.get(race.id)?.hasDraft),
      ...deadlinesAt(race, 'clip_entry_close'),
    ]);
}

/** The close of applications for each event that a member has clipped and not applied for. */
export async function eventClipDeadlines(
  site: Site,
  userId: string,
  appliedEventIds: ReadonlySet<string | null>,
): Promise<MemberDeadline[]> {
  return (await eventClipsOf(site, userId))
    .filter(({ event }) => !event.disruption && !appliedEventIds.has(event.id))
    .map(({ event }) => ({
      type: 'clip_entry_close',
      subjectId: `event:${event.id}`,
      at: applicationsCloseAt(event),
      name: bothNames(event.title, event.titleEn),
      raceId: null,
      entryId: null,
      eventId: event.id,
    }));
}
