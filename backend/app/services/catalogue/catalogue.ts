import type { RunEvent } from '@domain/schemas/event';
import type { Race } from '@domain/schemas/race';
import type { Team } from '@domain/schemas/team';
import { tokyoDate } from '@domain/time';
import { Refusal } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { fullPools } from '../entries/places';
import { followCatalogue, type Copy } from './following';
import { dayNumber } from './kinds/listing';
import { readerOf } from './lentConnection';
import { createFactReader } from './liveFacts';
import { Presenter, showTeam } from './presenting';
import type { Scene } from './shelves';

/** What is listed, held in this process's memory. Nothing here may be called inside a transaction. */
export interface Catalogue {
  /** Resolves once this process has taken in every change committed so far. */
  refresh(): Promise<void>;
  /** Makes a reply from the catalogue as it is now. `compose` may run twice; places left are filled in after it. */
  read<Reply>(
    compose: (scene: Scene, show: Presenter) => Reply,
    needs?: { fullPools?: boolean },
  ): Promise<Reply>;
  /** These three find withdrawn listings too, and leave out ids that they do not know. */
  racesById(ids: readonly string[]): Promise<Map<string, Race>>;
  eventsById(ids: readonly string[]): Promise<Map<string, RunEvent>>;
  teamsById(ids: readonly string[]): Promise<Map<string, Team>>;
}

function itemsById<Row, Item>(
  ids: readonly string[],
  shelf: { storedRow(id: string): Row | undefined },
  show: (row: Row) => Item,
): Map<string, Item> {
  const items = new Map<string, Item>();
  for (const id of new Set(ids)) {
    const row = shelf.storedRow(id);
    if (row) items.set(id, show(row));
  }
  return items;
}

function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof Refusal)) throw error;
}

export function createCatalogue(runtime: Runtime): Catalogue {
  const { lastCopy, currentCopy, refresh } = followCatalogue(runtime);
  const readFacts = createFactReader(runtime);

  const read: Catalogue['read'] = async (compose, needs) => {
    const now = runtime.clock.now();
    const full = needs?.fullPools ? await fullPools(readerOf(runtime.db), now) : new Set<string>();

    async function composeFrom({ shelves, revision }: Copy) {
      const scene = { ...shelves, now, today: dayNumber(tokyoDate(now)), fullPools: full };
      const show = new Presenter(runtime.settings.publicUrl, scene);
      const reply = compose(scene, show);
      const facts = await readFacts(show.poolIds);
      show.fillInPlaces(facts.held);
      return { reply, isCurrent: facts.revision === revision };
    }

    // The catalogue has seldom changed, so the reply is composed first and checked in the query for its places.
    // A refusal is not believed either until the copy is known to be current: the listing may be new.
    const copy = lastCopy();
    const hopeful = copy && (await composeFrom(copy).catch(ignoreRefusal));
    return (hopeful?.isCurrent ? hopeful : await composeFrom(await currentCopy())).reply;
  };

  return {
    refresh,
    read,
    racesById: (ids) => read(({ races }, show) => itemsById(ids, races, (race) => show.race(race))),
    eventsById: (ids) => read(({ events }, show) => itemsById(ids, events, (event) => show.event(event))),
    teamsById: (ids) => read(({ teams }) => itemsById(ids, teams, showTeam)),
  };
}
