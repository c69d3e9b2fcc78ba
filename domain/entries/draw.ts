// A lottery. The order of its applications comes from the seed; these rules say what each of them gets.
import { changesEndAt } from '../entryRules';
import { totalOf } from '../form/charges';
import { roundStatus } from '../rounds';
import type { Round } from '../schemas/round';
import { epochMs } from '../time';
import type { EntryBook } from './book';
import { couldEverFit, freePlaces } from './capacity';
import type { EntryRecord } from './entryRecord';
import { fillForm } from './filling';
import { findRound, poolOf, type Guidelines } from './guidelines';
import { rejected, type Rejection } from './rejection';
import { end, takePlace } from './steps';
import { withoutSoldOut } from './stock';

const isResultTime = ({ resultAt }: Round, now: number) => now >= epochMs(resultAt ?? Infinity);

export function whyNotDraw(guidelines: Guidelines, round: Round, now: number): Rejection | null {
  if (round.method !== 'lottery') return rejected('not_found');
  if (guidelines.drawnAt[round.id]) return rejected('already_drawn');
  const hasBegun = guidelines.pools.every(({ listing }) => now > changesEndAt(listing));
  if (guidelines.disruption === 'cancelled' || hasBegun) return rejected('cannot_draw');
  const takesMore = ['open', 'opening_soon'].includes(roundStatus(round, now));
  // So that a mistyped result time cannot end a round. One that has no closing of its own ends with its draw.
  return takesMore && !(round.closesWhenFull && isResultTime(round, now)) ? rejected('still_open') : null;
}

/** The lottery to draw now by the clock. One whose time has also come, and that passes its losers to it, goes first. */
export function nextToDraw(guidelines: Guidelines, now: number): Round | undefined {
  const due = guidelines.rounds
    .filter((round) => isResultTime(round, now) && !whyNotDraw(guidelines, round, now))
    .sort((a, b) => epochMs(a.resultAt ?? 0) - epochMs(b.resultAt ?? 0));
  return due.find(({ id }) => !due.some(({ losersRoundId }) => losersRoundId === id)) ?? due[0];
}

/** A group wins whole or not at all. One that is too large for what is left loses, and the draw goes on. */
export const fitsInDraw = (book: EntryBook, entry: EntryRecord): boolean =>
  entry.places <= freePlaces(book, poolOf(book.guidelines, entry), entry.roundId);

export function win(book: EntryBook, applied: EntryRecord): EntryRecord {
  const [entry, soldOut] = withoutSoldOut(book, applied);
  return takePlace(book, entry, { kind: 'won', soldOut });
}

function nextLottery({ guidelines }: EntryBook, entry: EntryRecord): Round | undefined {
  const pool = poolOf(guidelines, entry);
  const next = findRound(pool, findRound(pool, entry.roundId)?.losersRoundId ?? '');
  const takesMore = next?.method === 'lottery' && next.id !== entry.roundId && !guidelines.drawnAt[next.id];
  return takesMore ? next : undefined;
}

/** The application as one of another round, at that round's fee. Its options keep their prices. */
function passedTo(book: EntryBook, entry: EntryRecord, round: Round): EntryRecord {
  const pool = poolOf(book.guidelines, entry);
  const moved = { ...entry, roundId: round.id };
  if (round.feeYen === findRound(pool, entry.roundId)?.feeYen) return moved;
  const charges = [
    ...fillForm(book, pool, round, entry).charges.filter(({ kind }) => kind === 'fee'),
    ...entry.charges.filter(({ kind }) => kind === 'option'),
  ];
  return { ...moved, charges, feeYen: totalOf(charges) };
}

/** `queueNumber` follows the drawn order. */
export function lose(book: EntryBook, entry: EntryRecord, queueNumber: number): EntryRecord {
  const next = nextLottery(book, entry);
  if (next) return book.record(passedTo(book, entry, next), { kind: 'lost', next: 'next_round' });
  if (entry.wantsToWait && couldEverFit(book.guidelines, entry))
    return book.record({ ...entry, status: 'waitlisted', queueNumber }, { kind: 'lost', next: 'waiting' });
  return end(book, entry, { status: 'not_selected', reason: 'not_drawn' }, { kind: 'lost', next: 'none' });
}
