// Chromium keeps a classic script's compiled code as the service worker stores it. A module's it writes out at the
// second visit, on the main thread, before Home is drawn. But esbuild can split only into modules, so they are converted.
import path from 'node:path';
import { build, type BuildOptions, type Plugin } from 'esbuild';

const SHARED = 'raceEntryShared';

/** Takes the shared script's exports from its global. The later screens' script stays a download of its own. */
const linking = (shared: string): Plugin => ({
  name: 'linking scripts',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^\/assets\// }, ({ path: address }) =>
      path.basename(address) === path.basename(shared)
        ? { path: SHARED, namespace: 'global' }
        : { external: true },
    );
    onLoad({ filter: /./, namespace: 'global' }, () => ({ contents: `module.exports = ${SHARED}` }));
  },
});

interface SplitScripts {
  shared: string;
  first: string;
  later: string;
}

/** Rewrites the three in place. The last stays a module, for `import()`. */
export async function makeClassic(
  { shared, first, later }: SplitScripts,
  output: BuildOptions,
): Promise<void> {
  const rewrite = (file: string, options: BuildOptions) =>
    build({
      ...output,
      ...options,
      entryPoints: [file],
      outfile: file,
      allowOverwrite: true,
      logOverride: { 'direct-eval': 'silent' },
      bundle: true,
      plugins: [linking(shared)],
    });
  await Promise.all([
    rewrite(shared, { format: 'iife', globalName: SHARED }),
    rewrite(first, { format: 'iife' }),
    rewrite(later, { format: 'esm' }),
  ]);
}
