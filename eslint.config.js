import { builtinModules } from 'node:module';
import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.*', '**/*.spec.*', '*/test/**'];
const NODE = ['node:*', ...builtinModules.map((name) => `/${name}`)];
const workspaces = (...names) => names.map((name) => `@greek-radio/${name}/*`);

/** Imports run one way: `files` may not import anything in `group`. */
const forbid = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports run one way; see docs/architecture.md.' }] },
    ],
  },
});

const OUTSIDE_APP = [...NODE, ...workspaces('api', 'standin', 'cli')];
const appLayer = (layer, above) =>
  forbid(
    [`app/src/${layer}/**`],
    [...OUTSIDE_APP, ...above.flatMap((name) => [`@/${name}/*`, `../**/${name}/*`])],
  );
const features = readdirSync(new URL('app/src/features', import.meta.url));

export default defineConfig([
  { ignores: ['**/dist', '**/.cache', '**/.expo', 'app/android', 'app/ios', 'test-results'] },
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      // The type checker resolves imports, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  // Playwright names its fixture callback `use`.
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  forbid(
    ['domain/**'],
    [...NODE, 'react*', 'expo*', '@expo/*', ...workspaces('api', 'app', 'standin', 'cli')],
  ),
  forbid(['api/**'], workspaces('app', 'standin', 'cli')),
  forbid(['standin/**'], workspaces('api', 'app', 'cli')),
  appLayer('shell', ['app']),
  appLayer('views', ['app', 'shell', 'features']),
  ...['core', 'theme', 'locales'].map((layer) =>
    appLayer(layer, ['app', 'shell', 'features', 'views']),
  ),
  ...features.map((feature) =>
    forbid(
      [`app/src/features/${feature}/**`],
      [
        ...OUTSIDE_APP,
        '@/app/*',
        '@/shell/*',
        '@/features/*',
        ...features.filter((other) => other !== feature).map((other) => `../${other}/*`),
      ],
    ),
  ),
]);
