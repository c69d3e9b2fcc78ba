// A real server, with a database that freezes, is locked, restarts or runs out of disk.
import { once } from 'node:events';
import { utimesSync, writeFileSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withSite } from '@backend/cli/withSite';
import { createLog } from '@backend/core/log';
import { readSettings } from '@backend/core/settings';
import { isDatabaseDown } from '@backend/db/outage';
import { connectPostgres } from '@backend/db/postgres';
import { topicsOf } from '@backend/services/reminders/topics';
import { runCli } from '../../../bench/support/serverProcess';
import { scratchEnvironment, scratchFolder, serverForTest } from './scratch';

/** A line to PostgreSQL that can go silent without closing, or drop each connection at its next word. */
async function faultyLine(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const line = { url: '', fault: undefined as 'silent' | 'dropping' | undefined };
  const pass = (from: Socket, to: Socket) =>
    from
      .on('data', (bytes) => (line.fault === 'dropping' ? from.destroy() : line.fault || to.write(bytes)))
      .on('close', () => to.destroy())
      .on('error', () => undefined);
  const proxy = createServer((client) => {
    const server = connect(target);
    pass(client, server);
    pass(server, client);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  url.port = proxy.address().port;
  return Object.assign(line, { url: url.href });
}

async function memberOf(env) {
  const [{ token, id }] = await withSite((site) => site.portal.accounts.enrol(1), readSettings(env));
  const setTopic = (origin: string, news = false) =>
    fetch(`${origin}/api/v1/me/topics`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ news }),
    });
  return { id, setTopic };
}

const outcome = async (reply: Promise<Response>) => [
  (await reply).status,
  (await reply).headers.get('retry-after'),
];

async function holdLockOn(databaseUrl: string, userId: string) {
  const other = new pg.Client(databaseUrl);
  other.on('error', () => undefined);
  await other.connect();
  await other.query('begin');
  await other.query('select from users where id = $1 for update', [userId]);
  return other;
}

test('a frozen PostgreSQL gives 503s, from /healthz too, and the site recovers', async () => {
  const env = await scratchEnvironment();
  const { setTopic } = await memberOf(env);
  const line = await faultyLine(env.DATABASE_URL);
  const { url } = await serverForTest({ DATABASE_URL: line.url });
  expect((await setTopic(url)).status).toBe(200);

  line.fault = 'silent';
  const asked = [setTopic(url), fetch(`${url}/healthz`), fetch(`${url}/api/v1/races`)];
  expect(await Promise.all(asked.map(outcome))).toEqual(asked.map(() => [503, '2']));
  line.fault = undefined;
  await vi.waitUntil(async () => (await setTopic(url)).ok, 30_000);
});

test("another process's lock gives a 503, and SIGTERM waits only for the request that is under way", async () => {
  const env = await scratchEnvironment();
  const { id, setTopic } = await memberOf(env);
  const server = await serverForTest(env);
  const other = await holdLockOn(env.DATABASE_URL, id);
  expect(await outcome(setTopic(server.url))).toEqual([503, '2']);

  const underWay = setTopic(server.url);
  await vi.waitUntil(
    async () =>
      (await other.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
        .rowCount,
    10_000,
  );
  const stopped = server.stop();
  await vi.waitUntil(() => server.printed.stdout.includes('stopping'), 10_000);
  await other.end();
  expect((await underWay).status).toBe(200);
  expect((await stopped).code).toBe(0);
});

test('transactions whose connection is lost as they begin use none of the pool up', async () => {
  const line = await faultyLine((await scratchEnvironment()).DATABASE_URL);
  const { db, close } = await connectPostgres(line.url, createLog('silent'));
  onTestFinished(close);
  const transact = () => db.transaction((tx) => tx.execute(sql`select`));
  for (let round = 0; round < 12; round++) {
    await transact();
    line.fault = 'dropping';
    expect(isDatabaseDown(await transact().catch((error) => error))).toBe(true);
    line.fault = undefined;
  }
});

test('a paused embedded server keeps its folder', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await serverForTest(env);
  process.kill(server.pid, 'SIGSTOP');
  utimesSync(path.join(env.DATA_DIR, 'database.lock'), 0, 0);
  const { stderr } = await runCli(['editor', 'editor@example.com'], env);
  await server.stop('SIGKILL');
  expect(stderr).toContain('in use by another process');
});

test('on a full disk the embedded server says so and ends, and has lost nothing', async () => {
  const [DATA_DIR, folder] = [scratchFolder(), scratchFolder()];
  const [flag, fullDisk] = ['full', 'fullDisk.mjs'].map((name) => path.join(folder, name));
  writeFileSync(
    fullDisk,
    `import fs from 'node:fs';
    const { writeSync } = fs;
    fs.writeSync = (fd, ...rest) => {
      if (fs.existsSync(${JSON.stringify(flag)}) && fs.fstatSync(fd).isFile())
        throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
      return writeSync(fd, ...rest);
    };`,
  );
  const { id, setTopic } = await memberOf({ DATA_DIR });
  const server = await serverForTest({ DATA_DIR, NODE_OPTIONS: `--import=${pathToFileURL(fullDisk)}` });
  expect((await setTopic(server.url)).status).toBe(200);

  writeFileSync(flag, '');
  await expect(setTopic(server.url, true)).rejects.toThrow();
  expect(await server.stop()).toMatchObject({ code: 1, stderr: expect.stringContaining('is full') });
  const topics = await withSite((site) => topicsOf(site.db, id), readSettings({ DATA_DIR }));
  expect(topics.news).toBe(false);
});
