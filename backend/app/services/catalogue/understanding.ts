// Decides what a keyword means: conditions, a listing's name, or a place to search around.
import type { ZodType } from 'zod';
import type { Reading } from '@domain/conditions/readConditions';
import type { Conditions } from '@domain/conditions/rule';
import { remembered } from '@domain/remembered';
import { showPlace } from '../places/gazetteer';
import { namedFor, type Leading } from '../search/matching';
import { countMeeting } from '../search/scanning';
import { isSet, type Found, type SearchPlan, type SearchQuery } from '../search/search';
import { placesIn } from './surroundings';

export interface Understood<Row, Query> {
  /** With the typed conditions as its parameters, and the remaining words as its keyword. */
  query: Query;
  understood: Conditions;
  found: Found<Row>;
}

const compact = remembered((text) => text.normalize('NFKC').toLowerCase().replace(/\s/g, ''));

/** The typed parameters, without those of a filter that is set by hand. */
function typedParams<Query extends SearchQuery>(
  { filterParams }: SearchPlan<unknown, Query>,
  query: Query,
  reading: Reading,
): Conditions {
  const typed: Conditions = { ...reading.conditions, q: reading.keyword };
  if (typed.withinKm) {
    const { typed: name = '', places: [place, other] = [] } = placesIn(reading.keyword) ?? {};
    if (place && !other)
      Object.assign(typed, { near: showPlace(place).near, q: reading.keyword.replace(name, '').trim() });
    else delete typed.withinKm;
  }
  const byHand: string[] = filterParams
    .filter((params) => params.some((param) => isSet(query[param])))
    .flat();
  return Object.fromEntries(
    Object.entries(typed).filter(([param, value]) => value !== '' && !byHand.includes(param)),
  );
}

/** The listings whose names match the whole keyword and hold the words that were read as conditions, as written. */
function namedBy(index: SearchPlan<unknown, never>['index'], keyword: string, taken: string[]) {
  const holds = (slot: number, words: string[]) =>
    index.namesAt(slot).some((name) => words.every((word) => compact(name).includes(compact(word))));
  const named: Leading = new Map([...namedFor(index, keyword)].filter(([slot]) => holds(slot, taken)));
  const slots = Int32Array.from(named.keys());
  return { named, slots, isSpeltOut: slots.some((slot) => holds(slot, [keyword])) };
}

/**
 * A name wins over the conditions in it where the keyword spells it out (札幌ハーフ), where the conditions would hide
 * a listing so named (丸亀ハーフ, whose distances are not out yet), or where only the name finds anything.
 */
export function searchUnderstood<Row, Query extends SearchQuery>(
  plan: SearchPlan<Row, Query>,
  schema: ZodType<Query>,
  { query, reading }: { query: Query; reading: Reading | undefined },
  run: (query: Query, leading?: Leading) => Found<Row>,
): Understood<Row, Query> {
  const asName = () => ({ query, understood: {}, found: run(query) });
  if (!reading || !query.q) return asName();
  const understood = typedParams(plan, query, reading);
  const typed = schema.safeParse(understood);
  if (!typed.success) return asName();
  const read: Query = { ...query, ...typed.data, q: understood.q, limit: query.limit };
  const asConditions = (leading?: Leading) => ({ query: read, understood, found: run(read, leading) });

  // フル alone is nobody's name, however many names hold it.
  const isParticular = reading.keyword !== '' || 'prefecture' in reading.conditions;
  const byName = () => namedBy(plan.index, query.q ?? '', reading.taken);
  const { named, slots = new Int32Array(), isSpeltOut } = isParticular ? byName() : {};
  const countNamed = (filters: Query) => countMeeting(slots, plan.filters(filters));
  const readsAsOneName = reading.keyword !== '' || !/\s/.test(query.q.trim());
  const nameWins = () =>
    isSpeltOut ? countNamed(query) > 0 : reading.mayBeName && countNamed(read) < countNamed(query);
  if (readsAsOneName && slots.length > 0 && nameWins()) return asName();
  if (!reading.mayBeName) return asConditions();

  const first = asConditions(named);
  if (first.found.count > 0 && !first.found.approximate) return first;
  if (reading.keyword === '' && (named ?? byName().named).size === 0) return first;
  const second = asName();
  const isBetter = second.found.count > 0 && (first.found.count === 0 || !second.found.approximate);
  return isBetter ? second : first;
}
