import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCli } from '../../../bench/support/serverProcess';
import { createScratchDatabase } from '../databases';
import { sheet } from './support';

test('import and export work from the command line', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'sheets-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const [csv, xlsx] = ['teams.csv', 'teams.xlsx'].map((name) => path.join(folder, name));
  const run = (...args: string[]) => runCli(args, { DATABASE_URL: database.url });
  await writeFile(csv, sheet('チーム名,都道府県', '朝ラン会,東京', '夜ラン会,江戸'));

  expect(await run('import', 'teams', csv)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('row 3, 都道府県: "江戸"'),
    stdout: 'Nothing was imported.\n',
  });
  expect(await run('import', 'teams', csv, '--skip-invalid')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('1 created'),
  });
  await run('export', 'teams', xlsx);
  expect(JSON.parse((await run('import', 'teams', xlsx, '--json')).stdout)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 1,
    errors: [],
  });
});
