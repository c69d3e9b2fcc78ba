// Builds the web app into dist/web and the backend into dist/backend, each only if its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { runExpo } from './expo';

const filesUnder = (entry: string): string[] =>
  statSync(entry).isDirectory()
    ? readdirSync(entry).flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

async function buildIfChanged(name: string, sources: string[], make: (folder: string) => unknown) {
  const hash = createHash('sha256');
  for (const file of [...sources, 'domain', 'package-lock.json', 'scripts/build.ts'].flatMap(filesUnder)) {
    if (!/\btests?\b/.test(file)) hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const [folder, stamp] = [`dist/${name}`, `dist/${name}.fingerprint`];
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.error(`Building ${folder}…`);
  for (const stale of [stamp, folder]) rmSync(stale, { recursive: true, force: true });
  await make(folder);
  writeFileSync(stamp, fingerprint);
}

function precompress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

await buildIfChanged('web', ['src', 'assets', 'App.tsx', 'index.ts', 'app.config.ts'], (folder) => {
  // This build is served by the backend, so it calls its own origin whatever a phone build is set to.
  runExpo(['export', '--platform', 'web', '--output-dir', folder], { EXPO_PUBLIC_API_URL: '' });
  filesUnder(folder)
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .forEach(precompress);
});

await buildIfChanged('backend', ['backend/app'], (outdir) =>
  build({
    entryPoints: ['backend/app/cli/main.ts'],
    outdir,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  }),
);
