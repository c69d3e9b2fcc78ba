import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { onSite, stageOpening } from '../../../bench/rush/opening';
import { httpClient } from '../../../bench/support/load';
import { scratchEnvironment, serverForTest } from './scratch';

const everyRow = (env) =>
  onSite(env, async ({ db }) => {
    const { rows } = await db.execute(`
      select tablename, query_to_xml(format('table %I', tablename), false, false, '')::text as held
      from pg_tables where schemaname = 'public' order by 1`);
    return rows;
  });

const stageOneRunner = async (env) =>
  (await onSite(env, (site) => stageOpening(site, { members: 1, places: 1 }))).calls[0];

function send({ url }, call) {
  const client = httpClient(url);
  onTestFinished(client.close);
  return client.send(call);
}

test("a server's rehearsal leaves every table as it was, and the next entry is stored", async () => {
  const env = await scratchEnvironment();
  const call = await stageOneRunner(env);
  const before = await everyRow(env);

  const server = await serverForTest(env);
  expect(server.printed.stdout).not.toMatch(/rehearsal|Mail to/);
  expect(await everyRow(env)).toEqual(before);

  const { id } = JSON.parse((await send(server, call)).text);
  expect(await everyRow(env)).toContainEqual({ tablename: 'entries', held: expect.stringContaining(id) });
});

test('a role that may make no temporary table still serves', async () => {
  const url = new URL((await scratchEnvironment()).DATABASE_URL);
  const role = `role_${randomUUID().slice(0, 8)}`;
  const database = url.pathname.slice(1);
  const administrator = new pg.Client(url.href);
  await administrator.connect();
  await administrator.query(`
    create role ${role} login; revoke temporary on database ${database} from public;
    grant create on database ${database} to ${role}; grant all on schema public to ${role}`);
  await administrator.end();
  url.username = role;
  const env = { DATABASE_URL: url.href };
  const call = await stageOneRunner(env);

  const server = await serverForTest(env);
  expect(server.printed.stdout).toContain('the rehearsal of an opening failed');
  expect((await send(server, call)).status).toBe(201);
});
