import type { SearchKind } from '@domain/vocabulary';
import { AREA_FILTER } from './choiceFilters';
import { courseSearchForm } from './forms/courses';
import { eventSearchForm } from './forms/events';
import { raceSearchForm } from './forms/races';
import type { SearchForm } from './forms/searchForm';

export const SEARCH_FORMS: Record<SearchKind, SearchForm> = {
  races: raceSearchForm(),
  events: eventSearchForm(),
  courses: courseSearchForm(),
  teams: { filters: [AREA_FILTER], quick: [AREA_FILTER], sorts: [] },
};
