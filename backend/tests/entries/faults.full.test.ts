// Real server processes, sent real requests, and stopped in the worst ways.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createEntryQueue } from '@backend/services/entries/entryQueue';
import { onSite, stageOpening } from '../../../bench/rush/opening';
import { httpClient, runClients } from '../../../bench/support/load';
import { startScratchPostgres } from '../../../bench/support/scratchPostgres';
import { startServerProcess } from '../../../bench/support/serverProcess';
import { createScratchDatabase } from '../databases';
import { tally } from './support';

vi.setConfig({ testTimeout: 600_000 });

/** The rush lasts for up to 40. */
const KILL_ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

async function onPostgres() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return { DATABASE_URL: database.url };
}

async function onEmbedded() {
  const folder = await mkdtemp(path.join(tmpdir(), 'race-entry-faults-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return { DATA_DIR: folder };
}

async function serve(env) {
  const server = await startServerProcess(env);
  const client = httpClient(server.url, 64);
  onTestFinished(async () => void (await Promise.all([client.close(), server.stop('SIGKILL')])));
  const send = (call) =>
    client.send(call).then((reply) => Object.assign(reply, { body: JSON.parse(reply.text) }));
  return { ...server, send };
}

const stage = (env, sizes) => onSite(env, (site) => stageOpening(site, sizes));

/** The entries that hold a place, and what the counter says of them. */
const books = (env) =>
  onSite(env, async ({ db }) => {
    const { rows } = await db.execute(sql`
      select array(select id from entries where status in ('paid', 'pending_payment')) as ids,
        (select sum(held)::int from place_counts) as held`);
    return { ids: rows[0].ids.sort(), held: rows[0].held };
  });

const idsOf = (replies) =>
  [...new Set(replies.filter(({ status }) => status === 201).map(({ body }) => body.id))].sort();

test('1,000 members who send twice each through two processes take exactly 100 places', async () => {
  const env = await onPostgres();
  const { calls } = await stage(env, { members: 1000, places: 100 });
  const servers = await Promise.all([serve(env), serve(env)]);
  const { results } = await runClients(64, calls.length, (index) =>
    Promise.all(servers.map(({ send }) => send(calls[index]))),
  );

  const replies = results.flat();
  expect(tally(replies)).toEqual({ 201: 200, full: 1800 });
  expect(new Set(replies.map(({ body }) => body.message))).toEqual(new Set([undefined, 'Full']));
  expect(await books(env)).toEqual({ ids: idsOf(replies), held: 100 });
});

test('one key sent for two races through two processes gives one entry', async () => {
  const env = await onPostgres();
  const { calls } = await stage(env, { members: 200, places: 200 });
  const [{ json: otherRace }] = (await stage(env, { members: 1, places: 200 })).calls;
  const [first, second] = await Promise.all([serve(env), serve(env)]);
  const { results } = await runClients(16, calls.length, (index) =>
    Promise.all([first.send(calls[index]), second.send({ ...calls[index], json: otherRace })]),
  );
  expect(tally(results.flat())).toEqual({ 201: 200, key_reused: 200 });
});

test.each([
  ['PostgreSQL', onPostgres],
  ['the embedded database', onEmbedded],
])(
  'kill -9 in a rush, again and again on %s, loses no acknowledged entry and oversells none',
  async (_name, open) => {
    const env = await open();
    const places = 1000;
    const { calls } = await stage(env, { members: 2500, places });
    const answered = new Map();
    const unanswered = () => calls.filter((call) => !answered.has(call));

    for (let round = 0; round < KILL_ROUNDS; round++) {
      const server = await serve(env);
      // A different point of the rush each time, with other requests in every stage of their batch.
      const fatalReply = answered.size + 1 + ((round * 17) % 50);
      const queue = unanswered();
      let death;
      await runClients(40, queue.length, async (index) => {
        const reply = !death && (await server.send(queue[index]).catch(() => null));
        if (reply) answered.set(queue[index], reply);
        if (answered.size >= fatalReply) death ??= server.stop('SIGKILL');
      });
      expect(await death).toMatchObject({ code: null });
    }

    // Those whose replies were lost retry with their keys, and learn of entries that were committed.
    const server = await serve(env);
    const queue = unanswered();
    const { results } = await runClients(40, queue.length, (index) => server.send(queue[index]));
    await server.stop();

    const replies = [...answered.values(), ...results];
    expect(tally(replies)).toEqual({ 201: places, full: calls.length - places });
    expect(await books(env)).toEqual({ ids: idsOf(replies), held: places });
  },
);

test.each(['fast', 'immediate'])(
  'PostgreSQL stopped (%s) under load gives 503s, then recovery',
  async (mode) => {
    const postgres = await startScratchPostgres();
    onTestFinished(postgres.remove);
    const env = { DATABASE_URL: postgres.url };
    const { calls } = await stage(env, { members: 4000, places: 3500 });
    const server = await serve(env);

    const outages = [];
    let restart;
    const { results } = await runClients(32, calls.length, (index) => {
      if (index === 200) restart = postgres.stop(mode).then(postgres.start);
      return vi.waitUntil(
        async () => {
          const reply = await server.send(calls[index]);
          if (reply.status < 500) return reply;
          outages.push(`${reply.status} ${reply.body.code}, retry after ${reply.headers['retry-after']}`);
        },
        { timeout: 120_000, interval: 200 },
      );
    });
    await restart;

    expect(new Set(outages)).toEqual(new Set(['503 unavailable, retry after 2']));
    expect(tally(results)).toEqual({ 201: 3500, full: 500 });
    expect(await books(env)).toEqual({ ids: idsOf(results), held: 3500 });
  },
);

test('a second process on the embedded folder is refused, and the first goes on', async () => {
  const env = await onEmbedded();
  const { calls } = await stage(env, { members: 1, places: 1 });
  const first = await serve(env);
  await expect(startServerProcess(env)).rejects.toThrow(/in use/);
  expect((await first.send(calls[0])).status).toBe(201);
});

test('two processes that start at once migrate once, and free each overdue place once', async () => {
  const env = await onPostgres();
  const migrators = await Promise.all([serve(env), serve(env)]);
  await Promise.all(migrators.map(({ stop }) => stop()));

  await onSite(env, async (site) => {
    const { rows: migrations } = await site.db.execute(sql`select hash from drizzle.__drizzle_migrations`);
    expect(new Set(migrations.map(({ hash }) => hash)).size).toBe(migrations.length);

    const twelveDaysAgo = { ...site, clock: { now: () => Date.now() - 12 * 86_400_000 } };
    for (let race = 0; race < 30; race++) {
      const { calls } = await stageOpening(twelveDaysAgo, { members: 5, places: 5 });
      const queue = createEntryQueue(twelveDaysAgo);
      for (const { token, json: request } of calls) {
        await queue.enter({
          userId: await site.portal.accounts.memberOfToken({ token }),
          request,
          language: 'en',
        });
      }
    }
  });
  expect((await books(env)).held).toBe(150);

  const sweepers = await Promise.all([serve(env), serve(env)]);
  await Promise.all(sweepers.map(({ stop }) => stop()));
  expect(await books(env)).toEqual({ ids: [], held: 0 });
});
