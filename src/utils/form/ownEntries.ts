import { entryStatusAt } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import type { EntryTarget } from '../entryTarget';

export const entriesFor = (entries: readonly Entry[], { raceId, eventId }: EntryTarget): Entry[] =>
  entries.filter((entry) => (eventId ? entry.eventId === eventId : entry.raceId === raceId));

/** One that expired unpaid, which "Enter again" starts from and replaces. */
export const lapsedEntry = (own: readonly Entry[], now: number): Entry | undefined =>
  own.find((entry) => entry.paymentDeadline !== null && entryStatusAt(entry, now) === 'expired');
