import { mkdir, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { packageFile } from '@backend/core/packageFiles';

/** Makes main.js and its file worker. Each appears whole, so several processes may bundle into one folder at once. */
export async function bundleBackend(outdir: string): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: packageFile(),
    entryPoints: { main: 'backend/app/cli/main.ts', fileWorker: 'backend/app/imports/worker/fileWorker.ts' },
    outdir,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    write: false,
  });
  await mkdir(outdir, { recursive: true });
  for (const { path, contents } of outputFiles) {
    await writeFile(`${path}.${process.pid}`, contents, { mode: 0o755 });
    await rename(`${path}.${process.pid}`, path);
  }
}
