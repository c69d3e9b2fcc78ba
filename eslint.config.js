import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// Each rung may import only from the rungs below it.
const APP_LADDER = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['utils', 'theme', 'i18n', 'config', 'types'],
];
const BACKEND_LADDER = [
  ['cli'],
  ['server.ts', 'demo'],
  ['api', 'pages'],
  ['http'],
  ['tasks', 'imports'],
  ['services'],
  ['portal'],
  ['db'],
  ['core'],
];

const ladderZones = (root, ladder) =>
  ladder.slice(1).map((rung, index) => ({
    target: rung.map((name) => `${root}/${name}`),
    from: ladder.slice(0, index + 1).flatMap((above) => above.map((name) => `${root}/${name}`)),
    message: 'A layer imports only from the layers below it.',
  }));

const TESTS = ['**/tests/**', '**/*.test.{ts,tsx}', 'e2e/**', 'release/**'];
const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

export default defineConfig(
  globalIgnores(['dist', '.expo', '.data', 'ios', 'android', 'test-results', '**/*.generated.ts']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The type checker covers these, much faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|otf|woff2)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...ladderZones('src', APP_LADDER),
            ...ladderZones('backend/app', BACKEND_LADDER),
            { target: 'domain', from: ['src', 'backend', 'standin'] },
            { target: 'src', from: ['backend', 'standin'] },
            { target: 'backend/app', from: ['src', 'standin', 'bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    rules: restrictImports({
      group: ['zod', '@domain/schemas/*'],
      allowTypeImports: true,
      message: 'The app takes only types from the schemas, which keeps zod out of its bundle.',
    }),
  },
  // React's rules are the slowest, and only the app has components.
  {
    ignores: ['src/**', 'App.tsx'],
    rules: Object.fromEntries(
      expo.flatMap(({ rules = {} }) =>
        Object.keys(rules).flatMap((rule) => (/^react/.test(rule) ? [[rule, 'off']] : [])),
      ),
    ),
  },
  // Only the app's bundler inlines the environment.
  { files: ['backend/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['backend/app/{api,pages}/**'],
    rules: restrictImports({ group: ['drizzle-orm', 'drizzle-orm/*'], message: 'SQL belongs in a service.' }),
  },
  { files: ['domain/**'], rules: restrictImports({ group: ['react', 'react-*', 'drizzle-orm', 'node:*'] }) },
  {
    files: TESTS,
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/no-restricted-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
