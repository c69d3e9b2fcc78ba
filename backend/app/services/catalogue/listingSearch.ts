// What a search of races, events or courses does around the search itself: typed conditions and nearness.
import type { ZodType } from 'zod';
import { readConditions } from '@domain/conditions/readConditions';
import { roughKm } from '@domain/nearness';
import type { NearQuery } from '@domain/schemas/search';
import { tokyoDate } from '@domain/time';
import { SEARCH_KINDS } from '@domain/vocabulary';
import { invalidInput } from '../../core/refusal';
import { placeMeant } from '../places/finding';
import { showPlace } from '../places/gazetteer';
import { kmFrom, type Positions } from '../search/nearness';
import { exactMatchCount, search, type SearchPlan, type SearchQuery } from '../search/search';
import type { Site } from '../site';
import { coursePlan } from './plans/courses';
import { eventPlan } from './plans/events';
import { racePlan } from './plans/races';
import { teamPlan } from './plans/teams';
import { keywordAsPlace, placesIn, surroundingsOf } from './surroundings';
import { searchUnderstood } from './understanding';
import type { CatalogueView } from './view';

type PlacedKind = 'races' | 'events' | 'courses';
type PlacedQuery = SearchQuery & NearQuery & { prefecture?: number[]; hasPlaces?: boolean };

const PLANS = { races: racePlan, events: eventPlan, courses: coursePlan, teams: teamPlan };

export function hitsElsewhere(view: CatalogueView, searched: string, keyword: string | undefined) {
  if (!keyword?.trim()) return undefined;
  const counts = SEARCH_KINDS.filter((kind) => kind !== searched).map(
    (kind) => [kind, exactMatchCount(PLANS[kind](view), keyword)] as const,
  );
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

function withPlaceSettled<Query extends PlacedQuery>(query: Query): Query {
  if (query.near) return { ...query, near: showPlace(placeMeant(query.near, query.prefecture)).near };
  if (query.withinKm === undefined && query.sort !== 'near') return query;
  throw invalidInput('near', {
    ja: '市区町村か駅（near）を指定してください',
    en: 'near: withinKm and sort=near need a town or a station',
  });
}

/** Reads the request once. `pageIn` then searches a view of the catalogue, which a reply may need to do twice. */
export function listingSearch<Query extends PlacedQuery>(
  { clock, secret }: Site,
  kind: PlacedKind,
  schema: ZodType<Query>,
  asked: Query,
) {
  const query = withPlaceSettled(asked);
  const reading = query.q ? readConditions(query.q, kind, tokyoDate(clock.now())) : undefined;
  // People travel to races, so for them a place's name is a name like any other.
  const placeTyped = ({ q, near }: Query) =>
    q?.trim() && !near && kind !== 'races' ? keywordAsPlace(q.trim()) : undefined;

  function pageIn<Row extends { id: string }>(view: CatalogueView, plan: SearchPlan<Row, Query>) {
    const index = view[kind];
    const columns: Positions = index.columns;
    const {
      found,
      understood,
      query: read,
    } = searchUnderstood(plan, schema, { query, reading }, (each, leading) => {
      const place = placeTyped(each);
      return search(plan, each, {
        secret,
        typed: query.q,
        leading,
        surroundings: place && surroundingsOf(columns, place),
      });
    });

    const around = placeTyped(read);
    const surroundings = around && surroundingsOf(columns, around);
    const km = read.near ? kmFrom(columns, [placeMeant(read.near)]) : surroundings?.km;
    function kmAway({ id }: { id: string }): number | null | undefined {
      const slot = index.slotOf(id) ?? 0;
      if (!km) return undefined;
      return Number.isNaN(km(slot)) || (surroundings && !surroundings.isNear(slot))
        ? null
        : roughKm(km(slot));
    }

    const { items, sideSlots, count, sideCounts, ...facts } = found;
    const isFirst = !query.cursor;
    const named =
      around ?? (reading?.conditions.withinKm && !query.near ? placesIn(reading.keyword) : undefined);
    return {
      query: read,
      found,
      page: <Item extends { kmAway?: number | null }>(show: (row: Row) => Item) => ({
        items: items.map((row) => Object.assign(show(row), { kmAway: kmAway(row) })),
        ...facts,
        understood: isFirst ? understood : undefined,
        around: isFirst && named ? { typed: named.typed, places: named.places.map(showPlace) } : undefined,
        elsewhere: facts.total === 0 ? hitsElsewhere(view, kind, query.q) : undefined,
      }),
    };
  }

  return { pageIn, needs: { fullPools: query.hasPlaces || !!reading?.conditions.hasPlaces } };
}
