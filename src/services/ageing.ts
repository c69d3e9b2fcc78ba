// A reply says what was so when it was made. Some of that changes at an instant that the reply itself names: entry
// opens or closes, a lottery is drawn, a deadline passes. Places that were not paid for come free at midnight.
import { endOfTokyoDay, tokyoDate } from '@domain/time';
import { remembered } from '@domain/remembered';
import { serverNow, toServerTime } from './serverClock';

const TURNING_POINT = /(opensAt|closesAt|resultAt|deadline|expiresAt|heldUntil)$/i;
const LEAST_WAIT_MS = 1000;
/** Differs between devices, so that those who watch the same opening do not all ask in the same second. */
const LAG_MS = LEAST_WAIT_MS + Math.random() * 4000;

const known = new WeakMap<object, number[]>();

const isTurningPoint = remembered((name: string) => TURNING_POINT.test(name));

function gatherTurningPoints(value: object, instants: number[]): number[] {
  for (const [name, part] of Object.entries(value)) {
    if (typeof part === 'object' && part !== null) gatherTurningPoints(part, instants);
    else if (typeof part === 'string' && isTurningPoint(name)) instants.push(Date.parse(part));
  }
  return instants;
}

/** A list's pages stay the same objects as more arrive, so each is read only once. */
function turningPointsIn(reply: unknown): number[] {
  if (typeof reply !== 'object' || reply === null) return [];
  const instants =
    known.get(reply) ??
    ('pages' in reply && Array.isArray(reply.pages)
      ? reply.pages.flatMap(turningPointsIn)
      : gatherTurningPoints(reply, []));
  known.set(reply, instants);
  return instants;
}

interface Asked {
  data: unknown;
  dataUpdatedAt: number;
  errorUpdatedAt: number;
}

/** How long until a reply on screen should be fetched again. */
export function timeUntilOutdated({ data, dataUpdatedAt, errorUpdatedAt }: Asked): number | false {
  if (data === undefined) return false;
  const askedAt = toServerTime(Math.max(dataUpdatedAt, errorUpdatedAt));
  const next = turningPointsIn(data).reduce(
    (nearest, instant) => (instant >= askedAt && instant < nearest ? instant : nearest),
    endOfTokyoDay(tokyoDate(askedAt)),
  );
  return Math.max(next + LAG_MS - serverNow(), LEAST_WAIT_MS);
}
