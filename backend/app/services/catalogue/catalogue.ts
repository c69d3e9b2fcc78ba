import type { RunEvent } from '@domain/schemas/event';
import type { Race } from '@domain/schemas/race';
import type { Team } from '@domain/schemas/team';
import { tokyoDate } from '@domain/time';
import type { Runtime } from '../../db/runtime';
import { fullPools } from '../entries/places';
import { followCatalogue } from './following';
import { dayNumber } from './kinds/listing';
import { readerOf } from './lentConnection';
import { Presenter, showTeam } from './presenting';
import type { Scene } from './shelves';

/** What is listed, held in this process's memory. Nothing here may be called inside a transaction. */
export interface Catalogue {
  /** Resolves once this process has taken in every change committed so far. */
  refresh(): Promise<void>;
  /** Makes a reply from the catalogue as it is now. Places left are filled in after `compose` returns. */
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

export function createCatalogue(runtime: Runtime): Catalogue {
  const { currentShelves, refresh } = followCatalogue(runtime);

  const read: Catalogue['read'] = async (compose, needs) => {
    const now = runtime.clock.now();
    const [shelves, full] = await Promise.all([
      currentShelves(),
      needs?.fullPools ? fullPools(readerOf(runtime.db), now) : new Set<string>(),
    ]);
    const scene = { ...shelves, now, today: dayNumber(tokyoDate(now)), fullPools: full };
    const show = new Presenter(runtime, scene);
    const reply = compose(scene, show);
    await show.countPlaces();
    return reply;
  };

  return {
    refresh,
    read,
    racesById: (ids) => read(({ races }, show) => itemsById(ids, races, (race) => show.race(race))),
    eventsById: (ids) => read(({ events }, show) => itemsById(ids, events, (event) => show.event(event))),
    teamsById: (ids) => read(({ teams }) => itemsById(ids, teams, showTeam)),
  };
}
