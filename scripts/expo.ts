import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line off the network, with its progress on standard error. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
    stdio: ['ignore', 2, 2],
  });
}
