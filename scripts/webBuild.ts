import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync, type BuildOptions } from 'esbuild';
import { SERVICE_WORKER_PATH } from '@domain/serverPaths';
import { filesUnder, fingerprintOf } from './files';
import { bundleWebApp } from './webBundle';

function precompress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

/** The worker's text changes with any file of the build, which is how a browser learns of a new build. */
export function addServiceWorker(folder: string): void {
  const hashedFiles = filesUnder(path.join(folder, 'assets')).filter((file) => !/\.(gz|br)$/.test(file));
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

function writePage(folder: string, scripts: string[]): void {
  const tags = scripts.map((script) => `<script src="${script}" defer></script>`);
  const page = readFileSync('public/index.html', 'utf8').replace('</head>', `${tags.join('')}</head>`);
  writeFileSync(path.join(folder, 'index.html'), page);
  copyFileSync('assets/favicon.png', path.join(folder, 'favicon.ico'));
}

export async function buildWeb(folder: string, options?: BuildOptions): Promise<void> {
  writePage(folder, await bundleWebApp(folder, options));
  filesUnder(folder)
    .filter((file) => /\.(js|ttf)$/.test(file))
    .forEach(precompress);
  addServiceWorker(folder);
}
