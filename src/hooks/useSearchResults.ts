import type { Course } from '@domain/schemas/course';
import type { EventPage, RunEvent } from '@domain/schemas/event';
import type { Race, RacePage } from '@domain/schemas/race';
import type { SearchPage } from '@domain/schemas/search';
import type { Team } from '@domain/schemas/team';
import { useState } from 'react';
import { apiQueryOf, firstProblem, type Search } from '@/utils/search/search';
import { usePagedQuery } from './useApiQuery';
import { useWording } from './useSearch';

export type Listing = Race | RunEvent | Course | Team;
export type ResultsPage = SearchPage<Listing> & Omit<EventPage & RacePage, 'items'>;

/** The last results stay until the next arrive. `answered` is the search that those on screen belong to. */
export function useSearchResults(search: Search) {
  const wording = useWording();
  const problem = firstProblem(search, wording);
  const results = usePagedQuery(`/${search.kind}`, {
    query: apiQueryOf(search, wording.today),
    holdPrevious: true,
    enabled: !problem,
  });

  const isCatchingUp = results.query.isPlaceholderData;
  const [answered, setAnswered] = useState(search);
  if (!isCatchingUp && answered !== search) setAnswered(search);

  return { ...results, problem, isCatchingUp, answered: isCatchingUp ? answered : search };
}

export type SearchResults = ReturnType<typeof useSearchResults>;
