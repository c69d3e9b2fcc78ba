import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const CHECKOUT = path.resolve(import.meta.dirname, '..');

/** The environment of a user's shell: without what npm and the test runner add to this process. */
export const shellEnvironment = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_|VITEST|NODE_ENV|MODE$)/.test(name)),
  ),
  PATH: process.env.PATH.split(path.delimiter)
    .filter((folder) => !folder.includes('node_modules/.bin'))
    .join(path.delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export async function run(cwd: string, program: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd,
    env: shellEnvironment,
    maxBuffer: 2 ** 28,
  });
  return stdout;
}
