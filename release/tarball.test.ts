import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../backend/tests/operations/scratch';
import { expectDemoToRun, install } from './installing';
import { CHECKOUT, run } from './shell';

test('the packed tarball installs without the phone toolchain and runs the demo', async () => {
  const folder = scratchFolder();
  await run(CHECKOUT, 'npm', 'pack', '--pack-destination', folder);
  const project = await install(path.join(folder, readdirSync(folder)[0]));

  const toolchain = ['expo', 'react-native', 'metro', 'typescript'];
  expect(toolchain.filter((name) => existsSync(path.join(project, 'node_modules', name)))).toEqual([]);
  await expectDemoToRun(project);
});
