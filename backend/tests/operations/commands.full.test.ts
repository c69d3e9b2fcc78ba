import { cpSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runCli } from '../../../bench/support/serverProcess';
import { scratchEnvironment, scratchFolder, serverForTest } from './scratch';

test.concurrent.each(['demo', 'serve', 'import', 'export', 'editor', 'backup', 'restore'])(
  '%s has --help',
  async (name) => {
    const { code, stdout } = await runCli([name, '--help']);
    expect(code).toBe(0);
    expect(stdout).toContain(`Usage: race-entry ${name}`);
  },
);

test.each([
  [{ HOST: '0.0.0.0' }, /PUBLIC_URL[^]*SMTP_URL/],
  [{ PUBLIC_URL: 'http://races.example', SMTP_URL: 'smtp://127.0.0.1:1' }, /PUBLIC_URL/],
  [{ PUBLIC_URL: 'https://races.example' }, /SMTP_URL/],
  [{ PORT: 'eighty' }, /PORT/],
])('serve refuses %j and names the setting', async (env, named) => {
  const { code, stderr } = await runCli(['serve'], { DATA_DIR: scratchFolder(), ...env });
  expect(code).toBe(1);
  expect(stderr).toMatch(named);
});

test('serve starts empty, with security headers, no controls and nothing personal in its log', async () => {
  const server = await serverForTest({ ...(await scratchEnvironment()), LOG_LEVEL: 'debug' });

  const search = await fetch(`${server.url}/api/v1/races?q=secret-keyword`);
  expect(await search.json()).toMatchObject({ items: [], total: 0 });
  expect(search.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(search.headers.get('x-content-type-options')).toBe('nosniff');
  expect((await fetch(`${server.url}/__control/members`, { method: 'POST' })).status).toBe(404);
  await fetch(`${server.url}/api/v1/me`, { headers: { authorization: 'Bearer secret-token' } });

  const { code, stdout } = await server.stop();
  expect(code).toBe(0);
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', route: '/api/v1/me' }, status: 401 }),
  );
  expect(stdout).not.toContain('secret-');
});

test('the demo and a real site refuse each other’s database', async () => {
  const withPostgres = await runCli(['demo'], { DATABASE_URL: 'postgres://127.0.0.1:1/real' });
  expect(withPostgres.stderr).toContain('Unset DATABASE_URL');

  const DATA_DIR = scratchFolder();
  const demo = await serverForTest({ DATA_DIR }, ['demo']);
  await expect.poll(() => demo.printed.stdout).toMatch(/@.*password/i);
  await demo.stop();
  const served = await runCli(['serve'], { DATA_DIR: path.join(DATA_DIR, 'demo') });
  expect(served.stderr).toContain("the demo's database");

  const [real, misplaced] = [scratchFolder(), scratchFolder()];
  await runCli(['editor', 'editor@example.com'], { DATA_DIR: real });
  cpSync(real, path.join(misplaced, 'demo'), { recursive: true });
  expect((await runCli(['demo', '--fresh'], { DATA_DIR: misplaced })).stderr).toContain('holds a real site');
});
