// What a form sends, read from what it shows.
import { chargesAfterChange, totalOf, type ChargeLine } from '@domain/form/charges';
import { checksumOf } from '@domain/form/shown';
import type { Entry, EntryPatch, EntryRequest } from '@domain/schemas/entry';
import { raceOffer, type EntryOffer } from '../entryOffer';
import { personIdOf } from './prefill';
import type { ShownEntry } from './shownForm';

function whoRuns({ filled }: ShownEntry) {
  if (!filled) return undefined;
  return {
    participants: filled.participants.map(({ isMember, runner, answers }) => ({
      isMember,
      runner: runner ?? undefined,
      answers,
    })),
    teamName: filled.teamName ?? undefined,
    address: filled.address ?? undefined,
    guardianConsent: filled.guardianConsent,
  };
}

export const isLottery = ({ round }: ShownEntry): boolean => round?.method === 'lottery';

/** The day and start of a distance, which may have its own, or of an event. */
export const listingOf = ({ listing }: EntryOffer, { distance }: ShownEntry) => ({
  ...listing,
  ...(distance && { date: distance.date ?? listing.date, startTime: distance.startTime }),
});

/** The offer in the entry's own round, and for its distance alone once that is chosen. */
export const offerFor = (offer: EntryOffer, { distance, round }: ShownEntry): EntryOffer =>
  offer.race ? raceOffer(distance ? { ...offer.race, distances: [distance] } : offer.race, round) : offer;

export function requestFor(offer: EntryOffer, entry: ShownEntry): EntryRequest {
  const { distance, round, values, filled, drafted } = entry;
  const { date, startTime, venue } = listingOf(offer, entry);
  return {
    ...offer.target,
    distanceId: distance?.id,
    roundId: round?.id,
    ...whoRuns(entry),
    meetsEligibility: values.meetsEligibility,
    agreedToTerms: values.agreedToTerms,
    waitlist: isLottery(entry) ? drafted.wantsToWait : undefined,
    shownFeeYen: filled?.totalYen ?? offer.feeYen ?? undefined,
    shown: { date, startTime, venue, termsChecksum: checksumOf(offer.terms) },
  };
}

export const chargesOf = ({ filled, distance }: ShownEntry, changed?: Entry): ChargeLine[] =>
  changed
    ? chargesAfterChange(filled?.charges ?? [], changed.charges, distance?.id !== changed.distanceId)
    : (filled?.charges ?? []);

export function patchFor(changed: Entry, entry: ShownEntry): EntryPatch {
  const form = whoRuns(entry);
  // With their id on the entry, a runner whose name is mended keeps their bib.
  const idAt = (position: number) =>
    changed.participants.find((each) => personIdOf(each) === entry.runners[position]?.personId)?.id;
  return {
    ...form,
    distanceId: entry.distance?.id,
    teamName: form?.teamName ?? '',
    participants: form?.participants.map((each, position) => ({ ...each, id: idAt(position) })),
    shownFeeYen: totalOf(chargesOf(entry, changed)),
  };
}
