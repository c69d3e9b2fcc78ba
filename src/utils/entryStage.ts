import { entryStatusAt, isLive } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';

const hasHad = ({ history }: Entry, kind: string) => history.some((step) => step.kind === kind);

export const hasWonDraw = (entry: Entry): boolean => hasHad(entry, 'won');
export const hasLostDraw = (entry: Entry): boolean => hasHad(entry, 'lost');

/** An entry's status as of `now`, told apart wherever the runner needs other words for it. */
export function stageOf(entry: Entry, now: number) {
  const status = entryStatusAt(entry, now);
  const { endReason } = entry;
  if (endReason === 'called_off' || (entry.listing.disruption === 'cancelled' && isLive(status)))
    return 'called_off';
  switch (status) {
    case 'pending_payment':
      return hasWonDraw(entry) ? 'won' : status;
    case 'paid':
      return entry.releasedAt === null ? status : 'released';
    case 'expired':
      return entry.status === 'offered' || endReason === 'offer_lapsed' ? 'offer_lapsed' : status;
    case 'not_selected':
      return endReason === 'waiting_ended' ? endReason : status;
    case 'cancelled':
      return endReason === 'handed_on' ? endReason : status;
    default:
      return status;
  }
}

export type EntryStage = ReturnType<typeof stageOf>;

/** It has no place yet, and may get one without its member doing anything. */
export const isHopeful = ({ status }: Entry): boolean => status === 'applied' || status === 'waitlisted';

/** Applications for each place, to one decimal and rounded up, so that the chance is never overstated. */
export const applicantsPerPlace = (odds: Entry['odds']): string | null =>
  odds?.places ? (Math.ceil((odds.applied * 10) / odds.places) / 10).toFixed(1) : null;
