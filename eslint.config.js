import { builtinModules } from 'node:module';
import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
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
const foldersIn = (layer) =>
  readdirSync(new URL(`app/src/${layer}`, import.meta.url))
    .filter((name) => !name.startsWith('.'))
    .map((name) => `${layer}/${name.replace(/\.ts$/, '')}`);

/** The app's parts from the bottom up. A part imports only those on the lines above its own. */
const APP_LEVELS = [
  ['locales', 'theme'],
  ['core/platform', 'views/controls'],
  ['core/settings', 'core/stations', 'core/unlock', 'core/videos'],
  ['core/radio'],
  ['core/recordings', 'core/usage'],
  ['core/use-services'],
  ['views/recordings', 'views/stations'],
  ['views/player', 'views/videos'],
  ['views/frame'],
  foldersIn('features'),
  ['shell'],
  ['app'],
];
const unplaced = ['core', 'views'].flatMap(foldersIn).find((p) => !APP_LEVELS.flat().includes(p));
if (unplaced) throw new Error(`Give app/src/${unplaced} its place in APP_LEVELS.`);

const appRules = APP_LEVELS.flatMap((level, height) =>
  level.map((part) => {
    const barred = APP_LEVELS.slice(height)
      .flat()
      .filter((other) => other !== part);
    // A relative path would get round the rule, so it may not name another part.
    const spellings = barred.flatMap((other) => [
      `@/${other}`,
      `../**/${dirname(other) === dirname(part) ? basename(other) : other}`,
    ]);
    return forbid(
      [`app/src/${part}/**`, `app/src/${part}.ts`],
      [...OUTSIDE_APP, ...new Set(spellings)],
    );
  }),
);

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
  {
    files: ['app/**', 'domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it, so phones would throw. Sort a copy.' },
      ],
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
  ...appRules,
]);
