import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../backend/tests/operations/scratch';
import { CHECKOUT, run, shellEnvironment } from './shell';

async function install(source: string) {
  const project = scratchFolder();
  writeFileSync(path.join(project, 'package.json'), '{}');
  await run(project, 'npm', 'install', '--no-audit', '--no-fund', source);
  return project;
}

async function expectDemoToRun(project: string) {
  const demo = spawn('node_modules/.bin/race-entry', ['demo'], {
    cwd: project,
    env: { ...shellEnvironment, PORT: '0', DATABASE_URL: '' },
  });
  const ended = once(demo, 'close');
  onTestFinished(async () => void (demo.kill(), await ended));
  let printed = '';
  for (const stream of [demo.stdout, demo.stderr]) stream.on('data', (text) => (printed += text));
  await expect.poll(() => printed, { timeout: 120_000 }).toContain('Ctrl+C');
  const [url] = printed.match(/http:\/\/127\.0\.0\.1:\d+/);

  const page = await (await fetch(`${url}/races/any`)).text();
  const script = await fetch(url + page.match(/<script src="([^"]+)"/)[1]);
  expect(script.headers.get('content-type')).toContain('javascript');
  const races = await (await fetch(`${url}/api/v1/races?q=まらそん`)).json();
  expect(races.total).toBeGreaterThan(0);
  expect((await fetch(`${url}/portal/sign-in`)).status).toBe(200);
}

// npm builds a git URL's checkout, packs it as `npm pack` does, and installs that tarball. So this shows both ways.
test('the package installs without the phone toolchain and runs the demo', async () => {
  const project = await install(`git+file://${CHECKOUT}`);

  const toolchain = ['expo', 'react-native', 'metro', 'typescript'];
  expect(toolchain.filter((name) => existsSync(path.join(project, 'node_modules', name)))).toEqual([]);
  await expectDemoToRun(project);
});
