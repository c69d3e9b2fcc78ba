import { hasPlaceBy } from '@domain/clipMarks';
import { isUpcomingEntry, lastDayOf } from '@domain/entryRules';
import { eventStart } from '@domain/entryWindow';
import type { Entry, EntryListing } from '@domain/schemas/entry';
import type { Race } from '@domain/schemas/race';
import type { Round } from '@domain/schemas/round';
import { endOfTokyoDay, epochMs, type Instant } from '@domain/time';
import { stageOf } from './entryStage';
import { hasLiveEntryIn } from './entryTarget';
import { awaitedResultOf, isEnteredByMark, markedDay, markedDistance, type MarkedClip } from './markedClips';
import { nextEndOf, type RoundEnd } from './raceRounds';

export interface WatchedRace {
  race: Race;
  hasDraft: boolean;
}

export type EntryDeadline = {
  kind: 'payment' | 'offer' | 'result' | 'waiting' | 'start';
  at: number;
  entry: Entry;
};
export type WindowDeadline = { kind: RoundEnd; at: number; round: Round } & WatchedRace;
/** Of an entry that was made somewhere else. */
export type MarkDeadline = { kind: 'result' | 'start'; at: number; clip: MarkedClip };
export type MemberDeadline = EntryDeadline | WindowDeadline | MarkDeadline;

/** Once it has started it stays for the day, behind anything else that is due that day. */
function startOf(listing: Pick<EntryListing, 'date' | 'endDate' | 'startTime'>, now: number): number {
  const start = eventStart({ startDate: listing.date, startTime: listing.startTime });
  return now <= start ? start : endOfTokyoDay(lastDayOf(listing));
}

function markDeadline(clip: MarkedClip, now: number): MarkDeadline | [] {
  if (!isEnteredByMark(clip)) return [];
  const start = startOf(
    { date: markedDay(clip), endDate: null, startTime: markedDistance(clip)?.startTime ?? null },
    now,
  );
  if (hasPlaceBy(clip.mark)) return start >= now ? { kind: 'start', at: start, clip } : [];
  const at = awaitedResultOf(clip, now);
  return at === undefined ? [] : { kind: 'result', at, clip };
}

function entryDeadline(entry: Entry, now: number): EntryDeadline | [] {
  const { listing } = entry;
  if (!isUpcomingEntry(entry, now)) return [];
  const due = (kind: EntryDeadline['kind'], at?: Instant | null) => ({
    kind,
    at: epochMs(at ?? Infinity),
    entry,
  });
  switch (stageOf(entry, now)) {
    case 'pending_payment':
    case 'won':
      return due('payment', entry.paymentDeadline);
    case 'offered':
      return due('offer', entry.offerExpiresAt);
    case 'applied':
      return due('result', entry.round?.resultAt);
    case 'waitlisted':
      return due('waiting', entry.changeDeadline);
    case 'paid':
    case 'released':
      return due('start', startOf(listing, now));
    default:
      return [];
  }
}

function windowDeadlines(watched: WatchedRace, now: number): WindowDeadline[] {
  const { race } = watched;
  if (race.disruption || race.isFull) return [];
  return race.rounds.flatMap((round) => {
    const next = nextEndOf(round, now);
    return next ? { kind: next.end, at: next.at, round, ...watched } : [];
  });
}

/**
 * The nearest of each entry's next date, here or elsewhere, and the opening or closing of a clipped or drafted race not
 * yet entered. An offer, which is soon gone, comes first.
 */
export function nextDeadline(
  entries: readonly Entry[],
  watched: readonly WatchedRace[],
  clips: readonly MarkedClip[],
  now: number,
): MemberDeadline | undefined {
  return [
    ...entries.flatMap((entry) => entryDeadline(entry, now)),
    ...clips.flatMap((clip) => (hasLiveEntryIn(entries, clip.race.id, now) ? [] : markDeadline(clip, now))),
    ...watched.flatMap((each) =>
      hasLiveEntryIn(entries, each.race.id, now) ? [] : windowDeadlines(each, now),
    ),
  ].sort((a, b) => Number(b.kind === 'offer') - Number(a.kind === 'offer') || a.at - b.at)[0];
}
