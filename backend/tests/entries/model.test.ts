// Random commands and clock moves. On PostgreSQL each goes to one of two server processes; the embedded database has one.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { draws, entries, entryBooks, placeCounts } from '@backend/db/tables/entries';
import { casesOf, postgresUrl } from '../databases';
import { aDistance, aQuestion, aRound } from '../listings';
import { siteUnderTest } from '../testSite';
import { serveOrders } from './model/orders';
import { CAPACITIES, CHANGE_DEADLINE, reference, ROUNDS, START } from './model/reference';
import { companion, HOUR, theMember } from './runners';
import { entering, formFor } from './support';
import { entrantsOf } from './asEditor';

const context = siteUnderTest();
const RUNS = Number(process.env.MODEL_RUNS ?? casesOf(8));
const STOCK = 2;
const SEED = 'c0ffee';
const children = [];
let servers;

async function startProcess() {
  const env = { PATH: process.env.PATH, DATABASE_URL: context.site.settings.databaseUrl, LOG_LEVEL: 'error' };
  const child = fork(new URL('model/serverProcess.ts', import.meta.url), {
    env,
    execArgv: ['--import', 'tsx'],
  });
  children.push(child);
  await once(child, 'message');
  const answers = [];
  child.on('message', ({ id, reply }) => answers[id](reply));
  return (order) =>
    new Promise((answer) => child.send({ ...order, id: answers.push(answer) - 1, now: context.clock.now() }));
}

beforeAll(async () => {
  servers = postgresUrl ? await Promise.all([startProcess(), startProcess()]) : [serveOrders(context)];
});
afterAll(() => children.forEach((child) => child.kill()));

async function send(via: number, order) {
  const reply = await servers[via % servers.length](order);
  expect(reply.fault).toBeUndefined();
  return reply;
}

async function stage() {
  context.clock.freeze(START);
  const distances = CAPACITIES.map((capacity) => aDistance({ capacity }));
  const iso = (instant) => (instant ? new Date(instant).toISOString() : null);
  const rounds = Object.entries(ROUNDS).map(([label, round]) =>
    aRound({
      label,
      method: round.resultAt ? 'lottery' : 'first_come',
      quota: round.quota,
      closesAt: iso(round.closesAt),
      resultAt: iso(round.resultAt),
      distanceIds: round.distances.map((index) => distances[index].id),
    }),
  );
  const questions = [aQuestion({ options: [{ label: '利用する', feeYen: 0, stock: STOCK }] })];
  const race = await entering(context).openRace({
    distances,
    rounds,
    questions,
    raceDate: '2027-11-01',
    changeDeadline: iso(CHANGE_DEADLINE),
  });
  const members = await context.site.portal.accounts.enrol(20);
  const roundId = (name) => rounds.find(({ label }) => label === name).id;
  await context.site.db.insert(draws).values({ roundId: roundId('lottery'), seed: SEED });

  function orderFor({ kind, who, distance, round, waitlist, enterAgain, form }, entry) {
    const { token } = members[entry?.who ?? who];
    const distanceId = distances[distance].id;
    if (kind === 'enter') {
      const body = formFor(race, { distanceId, roundId: roundId(round), waitlist, enterAgain, ...form });
      return { method: 'POST', path: '/entries', token, body };
    }
    if (kind === 'pay') return { payment: { entryId: entry.id, paidAt: iso(START) } };
    if (kind === 'change')
      return { method: 'PATCH', path: `/entries/${entry.id}`, token, body: { distanceId, ...form } };
    const [method, action] = kind === 'takeBack' ? ['DELETE', 'release'] : ['POST', kind];
    return { method, path: `/entries/${entry.id}/${action}`, token };
  }
  return { race, members, roundId, orderFor };
}

const sum = (rows, amountOf) => rows.reduce((total, row) => total + amountOf(row), 0);
const hasPlace = (row) => row.status === 'paid' || Date.parse(row.heldUntil) >= context.clock.now();
const placesHeld = (rows) => sum(rows.filter(hasPlace), (row) => row.places - row.borrowedPlaces);
const placesOf = (rows) => sum(rows, (row) => row.places);

/** What must hold whatever the order of the commands, read from the rows. */
async function expectSoundBook({ race, roundId }) {
  const { db } = context.site;
  const bookId = `race:${race.id}`;
  const rows = await db.select().from(entries).where(eq(entries.bookId, bookId));
  const counts = await db.select().from(placeCounts).where(eq(placeCounts.bookId, bookId));
  const [book] = await db.select().from(entryBooks).where(eq(entryBooks.id, bookId));

  for (const [distance, { id, capacity }] of race.distances.entries()) {
    const inDistance = rows.filter(({ distanceId }) => distanceId === id);
    expect(placesHeld(inDistance)).toBeLessThanOrEqual(capacity);
    expect(placesOf(inDistance.filter(({ status }) => status === 'paid'))).toBeLessThanOrEqual(capacity);
    const unused = (name) =>
      (ROUNDS[name].quota ?? Infinity) -
      placesHeld(inDistance.filter((row) => row.roundId === roundId(name)));
    const reserved = Object.keys(ROUNDS).filter((name) => {
      const { quota, distances, closesAt, resultAt } = ROUNDS[name];
      return quota && distances.includes(distance) && context.clock.now() < (resultAt ?? closesAt + 1);
    });

    for (const name of Object.keys(ROUNDS)) {
      const own = inDistance.filter((row) => row.roundId === roundId(name));
      const waiting = own
        .filter(({ status }) => status === 'waitlisted')
        .sort((a, b) => a.queueNumber - b.queueNumber);
      const released = placesOf(own.filter((row) => row.releasedAt && !row.successorId));
      const counted = counts.find((count) => count.distanceId === id && count.roundId === roundId(name));
      expect(counted ?? { held: 0, waiting: 0, applied: 0, released: 0 }).toMatchObject({
        held: placesHeld(own),
        waiting: placesOf(waiting),
        applied: placesOf(own.filter(({ status }) => status === 'applied')),
        released,
      });
      expect(unused(name)).toBeGreaterThanOrEqual(0);
      const left =
        capacity -
        placesHeld(inDistance) -
        sum(
          reserved.filter((other) => other !== name),
          unused,
        );
      if (waiting[0]) expect(Math.min(left, unused(name)) + released).toBeLessThan(waiting[0].places);
    }
  }

  const people = rows.filter(hasPlace).flatMap(({ participants }) => participants);
  const parked = people.filter(({ answers }) => answers.questions?.parking).length;
  expect([parked <= STOCK, sum(Object.values(book?.stockHeld ?? {}), Number)]).toEqual([true, parked]);
  const bibs = rows.flatMap(({ participants }) => participants.flatMap(({ bibNumber }) => bibNumber ?? []));
  expect(new Set(bibs).size).toBe(bibs.length);
}

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
const COMMAND_WEIGHTS = { enter: 18, pay: 10, accept: 9, release: 5, takeBack: 2, cancel: 1 };
const command = (weights, form) =>
  fc.noBias(
    fc.record({
      kind: weighted(weights),
      via: fc.nat(1),
      who: fc.nat(19),
      which: fc.nat(99),
      distance: fc.constantFrom(0, 0, 1),
      round: weighted({ early: 1, lottery: 2, general: 3 }),
      waitlist: fc.constantFrom(true, true, true, false),
      enterAgain: fc.constantFrom(true, true, false),
      hours: fc.constantFrom(...Array(16).fill(0), 5, 13, 24, 130),
      form,
    }),
  );
const many = (arbitrary, length) => fc.array(arbitrary, { minLength: length, maxLength: length });
const check = (arbitrary, play) =>
  fc.assert(fc.asyncProperty(arbitrary, play), { seed: 2026, numRuns: RUNS, endOnFailure: true });

/** Mostly one that the command can act on. */
function pick(candidates, { kind, which }) {
  const suits = ({ id, status, releasedAt }) =>
    ({
      accept: status === 'offered',
      pay: status === (which % 4 === 1 ? 'expired' : 'pending_payment'),
      release: status === 'paid' && !releasedAt,
      takeBack:
        Boolean(releasedAt) && (which % 4 === 0 || candidates.some(({ lender }) => lender?.id === id)),
    })[kind] ?? !/cancelled|expired/.test(status);
  const from = which % 10 === 0 ? candidates : candidates.filter(suits);
  return from[which % from.length];
}

test('one command after another agrees with the reference, so nobody is passed over', async () => {
  await check(many(command(COMMAND_WEIGHTS, fc.constant({})), 120), async (steps) => {
    const staged = await stage();
    const model = reference();
    for (const [index, step] of steps.entries()) {
      // Time runs faster and faster, so that both the early rounds and the change deadline are reached.
      context.clock.freeze((model.now += step.hours * Math.ceil(index / 40) * HOUR + 1));
      model.settle();
      if (!model.isDrawn && model.now >= ROUNDS.lottery.resultAt) {
        await Promise.all([send(0, { sweep: true }), send(1, { sweep: true })]);
        model.draw(SEED);
      }

      const entry = step.kind === 'enter' ? undefined : pick(model.entries, step);
      const expected = (entry || step.kind === 'enter') && model.commands[step.kind](entry ?? step);
      if (expected) {
        const reply = await send(step.via, staged.orderFor(step, entry));
        expect(reply.code ?? reply.id).toBe(
          typeof expected === 'string' ? expected : (expected.id ??= reply.id),
        );
      }
      model.settle();
      await send(step.via + 1, { sweep: true });

      const items = await entrantsOf(context.site, staged.race.id);
      expect(items.map(({ id, status, waitingPosition }) => [id, status, waitingPosition])).toEqual(
        model.entries.map((each) => [each.id, each.status, model.positionOf(each)]),
      );
      await expectSoundBook(staged);
    }
  });

  const rows = await context.site.db.select({ history: entries.history }).from(entries);
  const reached = rows.flatMap(({ history }) => history.map(({ kind }) => kind));
  const turns =
    'won lost waitlisted offered offer_lapsed offer_withdrawn handed_on expired waiting_ended'.split(' ');
  expect(turns.filter((kind) => !reached.includes(kind))).toEqual([]);
});

const PARKS = { answers: { questions: { parking: '利用する' } } };
const groups = fc.constantFrom(
  [theMember()],
  [theMember(PARKS)],
  [theMember(), companion('見本 次郎', undefined, PARKS)],
);

test('commands that arrive together, with groups, stock and changes, leave the book sound', () =>
  check(
    many(many(command({ ...COMMAND_WEIGHTS, change: 4 }, fc.record({ participants: groups })), 5), 20),
    async (bursts) => {
      const staged = await stage();
      for (const burst of bursts) {
        context.clock.freeze(context.clock.now() + (burst[0].hours + burst[1].hours) * HOUR);
        const items = await entrantsOf(context.site, staged.race.id);
        const known = items.map((item) => ({
          ...item,
          who: staged.members.findIndex(({ id }) => id === item.userId),
        }));
        await Promise.all(
          burst.map((step) => {
            const entry = step.kind === 'enter' ? undefined : pick(known, step);
            return send(
              step.via,
              entry || step.kind === 'enter' ? staged.orderFor(step, entry) : { sweep: true },
            );
          }),
        );
        await send(0, { sweep: true });
        await expectSoundBook(staged);
      }
    },
  ));
