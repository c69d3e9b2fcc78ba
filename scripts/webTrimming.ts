// Keeps out of the first scripts what Home does not run.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'esbuild';

const UNUSED_IN_BROWSERS = [
  // Only Hermes lacks plural rules.
  /^intl-pluralrules$/,
  // expo-font's, for a server that renders pages.
  /^node:async_hooks$/,
  // It is switched off on the web, but the tabs still ask for it.
  /^react-native-screens$/,
  // `Animated` makes these whether or not they are used.
  /\/Animated(Flat|Section)List$/,
];

const leavingOut: Plugin = {
  name: 'unused in browsers',
  setup({ onResolve, onLoad }) {
    for (const filter of UNUSED_IN_BROWSERS)
      onResolve({ filter }, ({ path }) => ({ path, namespace: 'empty' }));
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {}' }));
  },
};

/** Each of these throws, and is caught, while the scripts start: rules for old Firefox and IE, and UUIDs of version 5. */
const FAILING_PASSAGES: [file: RegExp, passage: RegExp][] = [
  [/react-native-web.dist.exports.StyleSheet.dom.index\.js$/, /'button::-moz-focus-inner[^']+',/],
  [/react-native-web.dist.exports.StyleSheet.compiler.index\.js$/, /selector \+ "::-moz-.+?-ms-.+?_block,/],
  [/expo-modules-core.src.uuid.index\.web\.ts$/, /v5: v35.+/],
];

const cuttingPassages: Plugin = {
  name: 'failing passages',
  setup({ onLoad }) {
    for (const [filter, passage] of FAILING_PASSAGES)
      onLoad({ filter }, (file) => ({
        contents: readFileSync(file.path, 'utf8').replace(passage, ''),
        loader: 'default',
      }));
  },
};

/**
 * A script that imports from an index gets every part of it that any script uses, unless the index is free of side
 * effects and has only `export *` lines. The kit's index is declared so, and react-native-web's is rewritten so.
 */
const splittingIndexes: Plugin = {
  name: 'splitting indexes',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(@\/components|\.\.)\/common$/ }, () => ({
      path: path.resolve('src/components/common/index.ts'),
      sideEffects: false,
    }));

    onLoad({ filter: /react-native-web.dist.index\.js$/ }, (index) => ({
      contents: readFileSync(index.path, 'utf8').replace(
        /^export \{.+/gm,
        (line) => `export * from "${line}";`,
      ),
    }));
    onResolve({ filter: /^export \{/ }, ({ path: line, resolveDir }) => ({
      path: line,
      namespace: 'line',
      sideEffects: false,
      pluginData: resolveDir,
    }));
    onLoad({ filter: /./, namespace: 'line' }, ({ path: line, pluginData }) => ({
      contents: line,
      resolveDir: pluginData,
    }));
  },
};

/** React is CommonJS, so each of some 300 importers would copy its exports at the start, and call a getter at each use. */
const reactAsModule: Plugin = {
  name: 'React as a module',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^react(\/jsx-runtime)?$/ }, ({ path, kind }) =>
      kind === 'import-statement' ? { path, namespace: 'module' } : undefined,
    );
    onLoad({ filter: /./, namespace: 'module' }, ({ path }) => {
      const names = Object.keys(createRequire(import.meta.url)(path));
      const parts = names.map((name) => `export const ${name} = whole.${name};`);
      return {
        contents: `const whole = require('${path}'); export default whole; ${parts.join('')}`,
        resolveDir: '.',
      };
    });
  },
};

export const TRIMMING = [leavingOut, cuttingPassages, splittingIndexes, reactAsModule];
