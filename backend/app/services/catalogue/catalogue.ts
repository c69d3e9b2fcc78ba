import { isDeepStrictEqual } from 'node:util';
import type { RunEvent } from '@domain/schemas/event';
import type { Race } from '@domain/schemas/race';
import type { Team } from '@domain/schemas/team';
import { dayNumber, tokyoDate } from '@domain/time';
import { Refusal } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { followCatalogue, type Copy } from './following';
import { createFactReaders, type ShownPool } from './liveFacts';
import { showTeam } from './items';
import { Presenter } from './presenting';
import type { CatalogueView } from './view';

type Compose<Reply> = (view: CatalogueView, show: Presenter) => Reply;
type Needs = { fullPools?: boolean };

/** What is listed, held in this process's memory. Nothing here may be called inside a transaction. */
export interface Catalogue {
  /** Resolves once this process has taken in every change committed so far. */
  refresh(): Promise<void>;
  /** Makes a reply from the catalogue as it is now. `compose` may run twice; places left are filled in after it. */
  read<Reply>(compose: Compose<Reply>, needs?: Needs): Promise<Reply>;
  /** `stillHolds` tells whether the listings, and the places shown or watched, are unchanged. It ignores time. */
  readToKeep<Reply>(
    compose: Compose<Reply>,
    needs?: Needs,
  ): Promise<{ reply: Reply; stillHolds(): Promise<boolean> }>;
  /** These three find withdrawn listings too, and leave out ids that they do not know. */
  racesById(ids: readonly string[]): Promise<Map<string, Race>>;
  eventsById(ids: readonly string[]): Promise<Map<string, RunEvent>>;
  teamsById(ids: readonly string[]): Promise<Map<string, Team>>;
}

function itemsById<Row, Item>(
  ids: readonly string[],
  index: { storedRow(id: string): Row | undefined },
  show: (row: Row) => Item,
): Map<string, Item> {
  const items = new Map<string, Item>();
  for (const id of new Set(ids)) {
    const row = index.storedRow(id);
    if (row) items.set(id, show(row));
  }
  return items;
}

function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof Refusal)) throw error;
}

export function createCatalogue(runtime: Runtime): Catalogue {
  const { lastCopy, currentCopy, refresh } = followCatalogue(runtime);
  const { readFacts, readFullPools } = createFactReaders(runtime);

  const readFull = async (needs?: Needs) => (needs?.fullPools ? readFullPools() : new Set<string>());

  async function composeNow<Reply>(compose: Compose<Reply>, full: ReadonlySet<string>) {
    const now = runtime.clock.now();

    async function composeFrom({ indexes, revision }: Copy) {
      const view = { now, today: dayNumber(tokyoDate(now)), fullPools: full, ...indexes };
      const show = new Presenter(runtime.settings.publicUrl, view);
      const reply = compose(view, show);
      const facts = await readFacts(show.pools);
      show.fillInPlaces(facts);
      return { reply, revision, facts, pools: show.pools };
    }

    // The catalogue has seldom changed, so the reply is composed first and checked while its places are read.
    // A refusal is not believed either until the copy is known to be current: the listing may be new.
    const copy = lastCopy();
    const hopeful = copy && (await composeFrom(copy).catch(ignoreRefusal));
    return hopeful && hopeful.revision === hopeful.facts.revision
      ? hopeful
      : composeFrom(await currentCopy());
  }

  const read: Catalogue['read'] = async (compose, needs) =>
    (await composeNow(compose, await readFull(needs))).reply;

  const readToKeep: Catalogue['readToKeep'] = async (compose, needs) => {
    const full = await readFull(needs);
    const { reply, revision, facts, pools } = await composeNow(compose, full);
    // A pool may have filled or opened between the two reads, which no later count of its places would show.
    const didReadsAgree = isDeepStrictEqual(await readFull(needs), full);

    async function stillHolds(): Promise<boolean> {
      if (!didReadsAgree) return false;
      const later = await readFacts(pools);
      const isAsBefore = ({ id }: ShownPool) =>
        later.held.get(id) === facts.held.get(id) && later.afterQuotas.get(id) === facts.afterQuotas.get(id);
      return later.revision === revision && pools.every(isAsBefore);
    }
    return { reply, stillHolds };
  };

  return {
    refresh,
    read,
    readToKeep,
    racesById: (ids) => read(({ races }, show) => itemsById(ids, races, (race) => show.race(race))),
    eventsById: (ids) => read(({ events }, show) => itemsById(ids, events, (event) => show.event(event))),
    teamsById: (ids) => read(({ teams }) => itemsById(ids, teams, showTeam)),
  };
}
