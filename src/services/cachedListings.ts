import type { Race } from '@domain/schemas/race';
import { wholeRace } from '@/utils/wholeRace';
import { queryClient } from './queryCache';

/** A field that only that kind of listing has, since ids of different kinds may be the same. */
const TELLING_FIELDS = {
  races: 'raceDate',
  events: 'startDate',
  courses: 'elevationGainM',
  teams: 'membersCount',
  articles: 'publishedAt',
};

export type ListingKind = keyof typeof TELLING_FIELDS;

function findWithin(value: unknown, isWanted: (item: object) => boolean): object | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if (isWanted(value)) return value;
  for (const part of Object.values(value)) {
    const found = findWithin(part, isWanted);
    if (found) return found;
  }
  return undefined;
}

/** The newest copy of a listing in any reply that the cache holds: a search, the feed, the clips or another detail. */
export function cachedListing(kind: ListingKind, id: string) {
  const isWanted = (item: object) => 'id' in item && item.id === id && TELLING_FIELDS[kind] in item;
  const replies = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  for (const { data, dataUpdatedAt } of replies) {
    const item = findWithin(data, isWanted);
    if (item) return { item: kind === 'races' ? wholeRace(item as Race) : item, dataUpdatedAt };
  }
  return undefined;
}
