// Keeps this process's copy of the catalogue in step with the database, whichever process changed it.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { gt } from 'drizzle-orm';
import { batched } from '../../core/batching';
import { catalogueRevision } from '../../db/catalogueChanges';
import { inChunks } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { CATALOGUE_KINDS, catalogueChanges, type CatalogueKind } from '../../db/tables/catalogue';
import { loadDictionary } from '../search/keywords/dictionary';
import { readerOf } from './lentConnection';
import { raceWindows } from './plans/raceWindows';
import { readRows, ROWS_AT_A_TIME, type RowOfKind } from './rows';
import { emptyIndexes, type Indexes } from './view';

/** Requests wait while up to this many changed listings are read. Beyond it a new copy is built behind their backs. */
export const MAX_CHANGES_AWAITED = 20_000;

export interface Copy {
  revision: number;
  indexes: Indexes;
}

type IndexOfKind = { [Kind in CatalogueKind]: { put(row: RowOfKind[Kind]): void; remove(id: string): void } };

/** Replaces listings in one go, so that no request finds one missing in between. */
async function putRows<Kind extends CatalogueKind>(
  { clock }: Runtime,
  indexes: IndexOfKind & Pick<Indexes, 'races'>,
  kind: Kind,
  rows: RowOfKind[Kind][],
  replacedIds: string[] = [],
): Promise<void> {
  if (rows.length > 0) await loadDictionary();
  const index = (indexes as IndexOfKind)[kind];
  for (const id of replacedIds) index.remove(id);
  for (const row of rows) index.put(row);
  raceWindows({ races: indexes.races, now: clock.now() });
  await letOthersRun();
}

async function readCopy(runtime: Runtime): Promise<Copy> {
  const { db } = runtime;
  // Read first: whatever is committed while the rows are read has a later revision, and is read again.
  const revision = await catalogueRevision(db);
  const indexes = emptyIndexes();
  for (const kind of CATALOGUE_KINDS) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const rows: RowOfKind[CatalogueKind][] = await readRows(db, kind, { afterId });
      await putRows(runtime, indexes, kind, rows);
      afterId = rows[ROWS_AT_A_TIME - 1]?.id;
    }
    indexes[kind].settle();
  }
  return { revision, indexes };
}

async function applyChanges(
  runtime: Runtime,
  copy: Copy,
  changes: { kind: CatalogueKind; id: string }[],
  revision: number,
) {
  for (const kind of CATALOGUE_KINDS) {
    const changedIds = changes.filter((change) => change.kind === kind).map(({ id }) => id);
    for (const ids of inChunks(changedIds, ROWS_AT_A_TIME)) {
      await putRows(runtime, copy.indexes, kind, await readRows(runtime.db, kind, { ids }), ids);
    }
  }
  copy.revision = revision;
}

const isMostlyEmptySlots = (indexes: Indexes): boolean =>
  CATALOGUE_KINDS.some(
    (kind) =>
      indexes[kind].emptySlotCount > Math.max(MAX_CHANGES_AWAITED, indexes[kind].listedSlots().length),
  );

export function followCatalogue(runtime: Runtime) {
  const { db, log } = runtime;
  let copy: Copy | undefined;
  let nextCopy: Copy | undefined;
  let building: Promise<void> | undefined;
  let isFarBehind = false;
  let refreshes = 0;
  let ownImport: Promise<void> | undefined;

  const warn = (err: unknown) => log.warn({ err }, 'the catalogue could not be read again');

  function buildNextCopy(): void {
    if (building) return;
    building = readCopy(runtime)
      .then((built) => void (nextCopy = built))
      .finally(() => {
        building = undefined;
        isFarBehind = false;
      });
    building.catch(warn);
  }

  async function catchUp(): Promise<Copy> {
    if (ownImport && copy) return copy;
    copy = nextCopy ?? copy ?? (await readCopy(runtime));
    nextCopy = undefined;
    if (isFarBehind) return copy;
    const revision = await catalogueRevision(readerOf(db));
    if (revision === copy.revision) return copy;

    const changes = await db
      .select({ kind: catalogueChanges.kind, id: catalogueChanges.id })
      .from(catalogueChanges)
      .where(gt(catalogueChanges.revision, copy.revision))
      .limit(MAX_CHANGES_AWAITED + 1);
    // A revision that went back means that the database was restored.
    if (revision < copy.revision) copy = await readCopy(runtime);
    else if (changes.length > MAX_CHANGES_AWAITED) isFarBehind = true;
    else {
      const applying = applyChanges(runtime, copy, changes, revision);
      // Nobody has been told yet that this process's own import is done, so requests need not wait for it.
      if (refreshes > 0 && changes.length > ROWS_AT_A_TIME) {
        ownImport = applying.finally(() => (ownImport = undefined));
        ownImport.catch(warn);
        return copy;
      }
      await applying;
    }
    if (isFarBehind || isMostlyEmptySlots(copy.indexes)) buildNextCopy();
    return copy;
  }

  // A request joins only a check that has not begun, so it sees all that was committed before it arrived.
  const check = batched<void, Copy>(async (waiting) => {
    const current = await catchUp();
    return waiting.map(() => current);
  });

  return {
    /** The copy as it stands, which may be out of date. */
    lastCopy: (): Copy | undefined => copy,
    currentCopy: (): Promise<Copy> => check(),

    async refresh(): Promise<void> {
      refreshes += 1;
      try {
        for (await check(); isFarBehind || ownImport; await check()) await (ownImport ?? building);
      } finally {
        refreshes -= 1;
      }
    },
  };
}
