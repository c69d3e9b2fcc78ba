import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { readSettings } from '@backend/core/settings';
import { withSite } from '@backend/cli/withSite';
import { seedDemo } from '@backend/demo/seedDemo';
import { runCli } from '../../../bench/support/serverProcess';
import { scratchEnvironment, scratchFolder, serverForTest } from './scratch';

const rowsIn = (file: string) =>
  gunzipSync(readFileSync(file))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .flatMap(({ table, rows = [] }) => rows.map((row) => `${table} ${row}`))
    .sort();

test('a backup of a running embedded site restores whole into either database, and goes through a pipe', async () => {
  const source = { DATA_DIR: scratchFolder() };
  const [member] = await withSite(
    async (site) => {
      await seedDemo(site);
      return site.portal.accounts.enrol(1);
    },
    { ...readSettings(source), isDemo: true },
  );
  const [first, second] = ['first.gz', 'second.gz'].map((name) => path.join(scratchFolder(), name));

  const running = await serverForTest(source);
  expect(await runCli(['backup', first], source)).toMatchObject({ code: 0, stderr: '' });
  expect(statSync(first).mode & 0o077).toBe(0);
  const before = await (await fetch(`${running.url}/api/v1/courses?featured=true`)).json();
  await running.stop();

  const target = await scratchEnvironment();
  expect(await runCli(['restore', first], target)).toMatchObject({ code: 0, stderr: '' });
  const pipe = `${second}.pipe`;
  execFileSync('mkfifo', [pipe]);
  const [piped] = await Promise.all([readFile(pipe), runCli(['backup', pipe], target)]);
  expect(statSync(pipe).isFIFO()).toBe(true);
  writeFileSync(second, piped);
  expect(rowsIn(first).length).toBeGreaterThan(1000);
  expect(rowsIn(second)).toEqual(rowsIn(first));
  expect((await runCli(['restore', first], target)).stderr).toContain('already holds data');

  const { url } = await serverForTest(target);
  expect((await (await fetch(`${url}/api/v1/courses?featured=true`)).json()).items).toEqual(before.items);
  const me = await fetch(`${url}/api/v1/me`, { headers: { authorization: `Bearer ${member.token}` } });
  expect(await me.json()).toMatchObject({ id: member.id });
});

test.each([
  ['is not a backup', Buffer.from('大会名,開催日'), 'not a whole race-entry backup'],
  ['was cut short', gzipSync('{"raceEntryBackup":1,"migrations":1}\n'), 'not a whole race-entry backup'],
  ['is from a newer release', gzipSync('{"raceEntryBackup":99,"migrations":1}\n'), 'newer release'],
])('restore refuses a file that %s', async (_, bytes, message) => {
  const file = path.join(scratchFolder(), 'backup.gz');
  writeFileSync(file, bytes);
  const { code, stderr } = await runCli(['restore', file], await scratchEnvironment());
  expect(code).toBe(1);
  expect(stderr).toContain(message);
});

test('a mistyped DATA_DIR makes no site and leaves the last backup alone', async () => {
  const [file, DATA_DIR] = ['site.gz', 'mistyped'].map((name) => path.join(scratchFolder(), name));
  writeFileSync(file, 'yesterday');
  const { code, stderr } = await runCli(['backup', file], { DATA_DIR });
  expect([code, stderr]).toEqual([1, expect.stringContaining(`no site with any data in ${DATA_DIR}`)]);
  expect([readFileSync(file, 'utf8'), existsSync(DATA_DIR)]).toEqual(['yesterday', false]);
});
