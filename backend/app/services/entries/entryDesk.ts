import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Entry } from '@domain/schemas/entry';
import { batched } from '../../core/batching';
import { notFound, Refusal } from '../../core/refusal';
import { pipelinedTransaction } from '../../db/pipelined';
import { storingOf } from './admissions';
import { lockDeskState, type Application } from './deskState';
import { judgeBatch } from './judging';
import { entriesById, toEntry, type Desk } from './readEntries';
import { noTarget } from './refusals';

export interface EntryDesk {
  /** Enters a race or applies for an event. It resolves once the entry is committed. */
  enter(application: Application): Promise<Entry>;
}

/** One transaction takes all the requests that are waiting, so a rush pays for one lock and one sync a batch. */
async function enterTogether({ db, clock }: Desk, batch: Application[]): Promise<(Entry | Refusal)[]> {
  const now = clock.now();
  const verdicts = await pipelinedTransaction(db, async (tx) => {
    const result = judgeBatch(batch, await lockDeskState(tx, batch, now), now);
    return { result, lastWrite: storingOf(result.filter((verdict) => 'stored' in verdict)) };
  });

  const replayedIds = verdicts.flatMap((verdict) => ('replays' in verdict ? verdict.replays : []));
  const originals = await entriesById(db, replayedIds, now);
  return verdicts.map((verdict) => {
    if (verdict instanceof Refusal) return verdict;
    return 'replays' in verdict ? (originals.get(verdict.replays) ?? notFound()) : toEntry(verdict, now);
  });
}

export function createEntryDesk(desk: Desk): EntryDesk {
  const enqueue = batched<Application, Entry>((batch) => enterTogether(desk, batch));
  return {
    async enter(application) {
      const { raceId, distanceId, eventId } = application.request;
      if (eventId && (raceId || distanceId)) throw noTarget('eventId');
      if (!eventId && !(raceId && distanceId)) throw noTarget(raceId ? 'distanceId' : 'raceId');
      // Answering a turn later lets the next batch leave first, so the database works while replies are written.
      return enqueue(application).finally(nextTurn);
    },
  };
}
