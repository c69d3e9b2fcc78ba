// The rules of docs/entries.md for single runners, written down again with lists and counting: no counters, no locks.
import { createHash } from 'node:crypto';
import { DAY, HOUR } from '../runners';

const at = (tokyoTime: string) => Date.parse(`2026-${tokyoTime}+09:00`);
export const START = at('05-01T10:00');
export const CAPACITIES = [4, 1];
export const ROUNDS = {
  early: { quota: 2, distances: [0], closesAt: at('05-12T12:00') },
  lottery: { quota: 1, distances: [0], closesAt: at('05-09T12:00'), resultAt: at('05-10T12:00') },
  general: { quota: null, distances: [0, 1], closesAt: at('06-10T12:00') },
};
export const CHANGE_DEADLINE = ROUNDS.general.closesAt + DAY;
const LIVE = ['pending_payment', 'paid', 'applied', 'waitlisted', 'offered'];

export function reference() {
  const entries = [];
  const model = { now: START, isDrawn: false, entries };
  const queue = [];
  let freed = [];

  const hasPlace = (entry) => entry.status === 'paid' || entry.keptUntil !== undefined;
  const holders = (distance, round?) =>
    entries.filter(
      (entry) =>
        hasPlace(entry) && !entry.lender && entry.distance === distance && (!round || entry.round === round),
    );
  const isReserved = (round) =>
    ROUNDS[round].quota && (round === 'lottery' ? !model.isDrawn : model.now <= ROUNDS[round].closesAt);

  function free(distance, round) {
    const unused = (name) => (ROUNDS[name].quota ?? Infinity) - holders(distance, name).length;
    const reserved = Object.keys(ROUNDS).filter(
      (name) => name !== round && isReserved(name) && ROUNDS[name].distances.includes(distance),
    );
    const left = reserved.reduce(
      (rest, name) => rest - unused(name),
      CAPACITIES[distance] - holders(distance).length,
    );
    return Math.min(left, unused(round));
  }

  const successorOf = (entry) => entries.find(({ lender }) => lender === entry);
  const toPay = (entry) => {
    const deadline = model.now - ((model.now + 9 * HOUR) % DAY) + 8 * DAY - 1;
    Object.assign(entry, { status: 'pending_payment', deadline, keptUntil: deadline + 3 * DAY });
  };
  function giveUp(entry, status = entry.status) {
    const successor = successorOf(entry);
    if (hasPlace(entry) && !entry.lender && !successor) freed.push({ ...entry });
    if (successor) successor.lender = undefined;
    Object.assign(entry, { status, keptUntil: undefined, lender: undefined, releasedAt: undefined });
  }
  const wait = (entry) => queue.push(Object.assign(entry, { status: 'waitlisted' }));
  const waiters = () => queue.filter(({ status }) => status === 'waitlisted');
  const sameQueue = (a) => (b) => a.distance === b.distance && a.round === b.round;

  const passesOn = (lender, waiter) =>
    lender.distance === waiter.distance &&
    !isReserved(lender.round) &&
    !ROUNDS[waiter.round].quota &&
    !waiters().some(sameQueue(lender));

  function offer(waiter) {
    const lenders = entries
      .filter((entry) => entry.releasedAt && !successorOf(entry))
      .filter((entry) => sameQueue(waiter)(entry) || passesOn(entry, waiter));
    const lender =
      free(waiter.distance, waiter.round) > 0
        ? undefined
        : lenders.sort((a, b) => a.releasedAt - b.releasedAt)[0];
    if (lender || free(waiter.distance, waiter.round) > 0)
      Object.assign(waiter, {
        status: 'offered',
        lender,
        keptUntil: Math.min(model.now + DAY, CHANGE_DEADLINE),
      });
  }

  function settle() {
    for (const entry of entries) {
      if (entry.status === 'pending_payment' && model.now > entry.deadline)
        Object.assign(entry, { status: 'expired', isUnpaid: true });
      if (model.now > entry.keptUntil) giveUp(entry, 'expired');
    }
    if (model.now > CHANGE_DEADLINE) for (const waiter of waiters()) waiter.status = 'not_selected';
    if (model.now > CHANGE_DEADLINE)
      for (const entry of entries) if (!successorOf(entry)) entry.releasedAt = undefined;
    const firstInLine = waiters().filter(
      (waiter, index, all) =>
        all.slice(0, index).filter(sameQueue(waiter)).length < freed.filter(sameQueue(waiter)).length,
    );
    for (const waiter of firstInLine) offer(waiter);
    for (let left = Infinity; waiters().length < left;) {
      left = waiters().length;
      for (const waiter of waiters()) if (waiters().length === left) offer(waiter);
    }
    freed = [];
  }

  const commands = {
    enter({ who, distance, round, waitlist, enterAgain }) {
      const own = entries.filter((entry) => entry.who === who);
      if (own.some(({ status }) => LIVE.includes(status))) return 'already_entered';
      const expired = own.find(({ status, isUnpaid }) => status === 'expired' && isUnpaid);
      if (expired && !enterAgain) return 'entry_expired';
      if (!ROUNDS[round].distances.includes(distance)) return 'not_found';
      if (model.now > ROUNDS[round].closesAt) return 'not_open';

      const entry = { who, distance, round, waitlist };
      const isKept = expired && hasPlace(expired) && expired.distance === distance;
      // Whether a place that is kept in one round can be taken in another is left to the unit tests.
      if (isKept && expired.round !== round) return undefined;
      const fits = isKept || free(distance, round) > 0;
      if (round !== 'lottery' && !fits && !waitlist) return 'full';
      const lender = isKept ? expired.lender : undefined;
      if (expired) giveUp(expired, 'cancelled');
      if (isKept && !lender) freed.pop();
      if (lender && free(distance, round) <= 0) Object.assign(entry, { lender });
      entries.push(entry);
      if (round === 'lottery')
        Object.assign(entry, {
          status: 'applied',
          number: entries.filter((each) => each.round === round).length,
        });
      else if (fits) toPay(entry);
      else wait(entry);
      return entry;
    },
    cancel(entry) {
      if (entry.status !== 'not_selected') giveUp(entry, 'cancelled');
      return entry;
    },
    pay(entry) {
      if (entry.status === 'paid' || entry.status === 'offered' || !hasPlace(entry)) return undefined;
      if (entry.lender) giveUp(entry.lender, 'cancelled');
      return Object.assign(entry, { status: 'paid', keptUntil: undefined });
    },
    accept(entry) {
      if (entry.status !== 'offered')
        return ['paid', 'pending_payment'].includes(entry.status) ? undefined : 'no_offer';
      toPay(entry);
      return entry;
    },
    release(entry) {
      if (entry.status !== 'paid' || entry.releasedAt) return undefined;
      return model.now > CHANGE_DEADLINE ? 'too_late' : Object.assign(entry, { releasedAt: model.now });
    },
    takeBack(entry) {
      if (!entry.releasedAt) return undefined;
      const successor = successorOf(entry);
      if (successor && free(entry.distance, entry.round) > 0) successor.lender = undefined;
      else if (successor) giveUp(successor, successor.status === 'expired' ? 'expired' : 'waitlisted');
      return Object.assign(entry, { releasedAt: undefined });
    },
  };

  function draw(seed: string) {
    const ticket = ({ number }) => createHash('sha256').update(`${seed}:${number}`).digest('hex');
    for (const entry of entries
      .filter(({ status }) => status === 'applied')
      .sort((a, b) => (ticket(a) < ticket(b) ? -1 : 1))) {
      if (free(entry.distance, entry.round) > 0) toPay(entry);
      else if (entry.waitlist) wait(entry);
      else entry.status = 'not_selected';
    }
    model.isDrawn = true;
    settle();
  }

  const positionOf = (entry) => waiters().filter(sameQueue(entry)).indexOf(entry) + 1 || null;
  return Object.assign(model, { commands, settle, draw, positionOf });
}
