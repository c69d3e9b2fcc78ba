import { entryStatusAt, isLive, isUpcomingEntry } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { DAY_MS, epochMs } from '@domain/time';
import { awaitsPayment } from './entryTarget';

/** The most pressing first. */
const REASONS = [
  'offered',
  'expired',
  'pay',
  'payRest',
  'calledOffAccount',
  'account',
  'calledOffOwed',
  'calledOff',
  'moved',
] as const;
export type PinReason = (typeof REASONS)[number];

export interface Pin {
  reason: PinReason;
  entry: Entry;
}

/** How long a change of date stays pinned where the organiser has not marked the race as moved. */
const MOVE_IS_NEWS_MS = 14 * DAY_MS;

const isMoved = (entry: Entry, now: number) =>
  (entry.listing.disruption === 'moved' && isUpcomingEntry(entry, now)) ||
  entry.history.some(({ kind, at }) => kind === 'moved' && now - epochMs(at) < MOVE_IS_NEWS_MS);

function reasonOf(entry: Entry, now: number): PinReason | false {
  const status = entryStatusAt(entry, now);
  const isOwed = entry.refundDueYen > 0;
  if (entry.endReason === 'called_off' || (entry.listing.disruption === 'cancelled' && isLive(status))) {
    if (isOwed) return entry.hasRefundAccount ? 'calledOffOwed' : 'calledOffAccount';
    return isUpcomingEntry(entry, now) && 'calledOff';
  }
  if (status === 'offered') return 'offered';
  if (awaitsPayment(entry, now)) return 'pay';
  if (status === 'expired' && !entry.listing.disruption && now <= epochMs(entry.heldUntil ?? 0))
    return 'expired';
  if (status === 'paid' && entry.dueYen > 0) return 'payRest';
  if (isOwed && !entry.hasRefundAccount) return 'account';
  return isLive(status) && isMoved(entry, now) && 'moved';
}

/** Why an entry is pinned to Home: it needs the member's action, or its race is called off or moved. */
export function pinReason(entry: Entry, now: number, isHero: boolean): PinReason | false {
  const reason = reasonOf(entry, now);
  // The hero card asks for these already.
  return isHero && (reason === 'pay' || reason === 'offered') ? isMoved(entry, now) && 'moved' : reason;
}

export const byUrgency = (entries: readonly Entry[], reasons: readonly (PinReason | false)[]): Pin[] =>
  REASONS.flatMap((reason) =>
    entries.filter((_, at) => reasons[at] === reason).map((entry) => ({ reason, entry })),
  );
