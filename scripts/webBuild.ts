import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { SERVICE_WORKER_PATH } from '@domain/serverPaths';
import { runExpo } from './expo';
import { filesUnder, fingerprintOf } from './files';

function precompress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

/** The worker's text changes with any file of the export, which is how a browser learns of a new build. */
export function addServiceWorker(folder: string): void {
  const hashedFiles = ['_expo', 'assets']
    .flatMap((name) => filesUnder(path.join(folder, name)))
    .filter((file) => !/\.(gz|br)$/.test(file));
  const build = {
    id: fingerprintOf([path.join(folder, 'index.html'), ...hashedFiles]),
    files: hashedFiles.map((file) => `/${path.relative(folder, file).replaceAll(path.sep, '/')}`),
  };
  buildSync({
    entryPoints: ['src/serviceWorker.ts'],
    outfile: path.join(folder, SERVICE_WORKER_PATH),
    bundle: true,
    minify: true,
    define: { BUILD: JSON.stringify(build) },
  });
}

export function buildWeb(folder: string): void {
  // This build is served by the backend, so it calls its own origin whatever a phone build is set to.
  runExpo(['export', '--platform', 'web', '--output-dir', folder], { EXPO_PUBLIC_API_URL: '' });
  filesUnder(folder)
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .forEach(precompress);
  addServiceWorker(folder);
}
