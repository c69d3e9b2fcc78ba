// Builds the web app into dist/web and the backend into dist/backend, each only if its sources have changed.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { bundleBackend } from './backendBundle';
import { filesUnder, fingerprintOf } from './files';
import { buildWeb } from './webBuild';

async function buildIfChanged(name: string, sources: string[], make: (folder: string) => unknown) {
  const files = [...sources, 'domain', 'package-lock.json', 'scripts'].flatMap(filesUnder);
  const fingerprint = fingerprintOf(files.filter((file) => !/\btests?\b/.test(file)));
  const [folder, stamp] = [`dist/${name}`, `dist/${name}.fingerprint`];
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.error(`Building ${folder}…`);
  for (const stale of [stamp, folder]) rmSync(stale, { recursive: true, force: true });
  await make(folder);
  writeFileSync(stamp, fingerprint);
}

await buildIfChanged('web', ['src', 'assets', 'public', 'App.tsx', 'index.ts'], buildWeb);

await buildIfChanged('backend', ['backend/app'], bundleBackend);
