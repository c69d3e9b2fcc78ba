import { expect, onTestFinished, test } from 'vitest';
import { runCli, startServerProcess } from '../../../bench/support/serverProcess';
import { createScratchDatabase } from '../databases';

const PUBLIC_URL = 'http://localhost:8787';

test('an editor works, and a guesser is counted, across two server processes', async () => {
  const database = await createScratchDatabase();
  const env = { DATABASE_URL: database.url, PUBLIC_URL };
  const [first, second] = await Promise.all([startServerProcess(env), startServerProcess(env)]);
  onTestFinished(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await database.drop();
  });

  let cookie = '';
  const send = ({ url }, path: string, body?: URLSearchParams | FormData) =>
    fetch(url + path, {
      method: body ? 'POST' : 'GET',
      body,
      redirect: 'manual',
      headers: { cookie, origin: PUBLIC_URL },
    });

  const { stdout } = await runCli(['editor', 'Editor@Example.com'], env);
  const link = stdout.trim().split(PUBLIC_URL)[1];
  const signedIn = await send(first, link, new URLSearchParams({ password: 'a long password' }));
  cookie = signedIn.headers.getSetCookie()[0].split(';')[0];

  const form = new FormData();
  form.set(
    'file',
    new File(['大会ID,大会名,開催日,都道府県\nminato,みなとマラソン,2099-11-01,東京'], 'races.csv'),
  );
  const upload = (await send(second, '/office/races/sheets', form)).headers.get('location')!;
  expect(await (await send(first, upload)).text()).toContain('みなとマラソン');
  const applied = await Promise.all(
    [first, second].map((server) => send(server, upload, new URLSearchParams())),
  );
  await Promise.all(applied.map((reply) => reply.text()));
  expect(applied.map(({ status }) => status).sort()).toEqual([200, 303]);
  for (const server of [first, second]) {
    await expect
      .poll(async () => (await send(server, '/api/v1/races/minato')).status, { timeout: 10_000 })
      .toBe(200);
  }

  expect((await runCli(['editor', 'editor@example.com', '--remove'], env)).code).toBe(0);
  expect((await send(second, '/office/races')).status).toBe(403);

  const guess = new URLSearchParams({ email: 'editor@example.com', password: 'a wrong guess' });
  for (let round = 0; round < 5; round += 1) {
    for (const server of [first, second])
      expect((await send(server, '/portal/sign-in', guess)).status).toBe(400);
  }
  expect((await send(first, '/portal/sign-in', guess)).status).toBe(429);
}, 180_000);
