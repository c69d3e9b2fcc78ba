import { nextBib, withUsedBibs, type UsedBibs } from '../raceDay/bibNumbers';
import type { EntryRecord } from './entryRecord';
import type { ListedDistance } from './listed';

/** Gives a bib to each participant of a paid race entry who has none, and notes any that an editor has set. */
export function issueBibs(
  entry: EntryRecord,
  usedBefore: UsedBibs,
  distances: readonly ListedDistance[],
): [EntryRecord, UsedBibs] {
  const bibs = entry.participants.flatMap(({ bibNumber }) => bibNumber ?? []);
  let used = bibs.length > 0 ? withUsedBibs(usedBefore, bibs) : usedBefore;
  if (entry.status !== 'paid' || entry.raceId === null || bibs.length === entry.participants.length)
    return [entry, used];

  const distance = distances.find(({ id }) => id === entry.distanceId);
  const participants = entry.participants.map((participant) => {
    if (participant.bibNumber !== null) return participant;
    const bib = nextBib(used, distance, distances);
    used = withUsedBibs(used, [bib]);
    return { ...participant, bibNumber: String(bib) };
  });
  return [{ ...entry, participants }, used];
}
