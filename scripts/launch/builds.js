import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensureDependencies } from './dependencies.js';
import { exportApp, publicSettingsKey } from './expo.js';
import { APP, ROOT, SERVER_BUNDLE, WEB_BUILD } from './paths.js';
import { LaunchError } from './processes.js';
import { buildIfStale, fingerprint } from './staleness.js';

const COMMON_INPUTS = ['package-lock.json', 'scripts/launch', 'domain/src'];
const NOT_BUNDLED = /^(\..*|node_modules|test|android|ios|dist|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

/** @type {import('esbuild').BuildOptions} */
export const NODE_BUNDLE = {
  bundle: true,
  platform: 'node',
  target: 'node22',
  format: 'esm',
  // Bundled CommonJS packages still call `require` for Node's own modules, and read `__filename`.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  define: { __filename: 'import.meta.filename' },
};

/** Bundles the command line, the backend and the stand-ins into one file with no dependencies. */
export async function ensureServerBundle() {
  const inputs = fingerprint(ROOT, [...COMMON_INPUTS, 'api/src', 'cli/src', 'standin/src']);
  await buildIfStale(SERVER_BUNDLE, inputs, async () => {
    await ensureDependencies();
    const { build } = await import('esbuild');
    await build({
      entryPoints: [join(ROOT, 'cli/src/main.ts')],
      absWorkingDir: ROOT,
      outfile: SERVER_BUNDLE,
      ...NODE_BUNDLE,
    }).catch(() => {
      throw new LaunchError('Building the server failed; see above.');
    });
  });
}

export async function ensureWebBuild() {
  const sources = [
    ...readdirSync(APP).flatMap((name) => (NOT_BUNDLED.test(name) ? [] : `app/${name}`)),
    'data/world-genres.json',
    'data/world-stations.json',
  ];
  const settings = publicSettingsKey(process.env);
  const inputs = fingerprint(ROOT, [...COMMON_INPUTS, ...sources.sort()], settings);
  await buildIfStale(WEB_BUILD, inputs, async () => {
    await ensureDependencies();
    await exportApp('Building the app for the browser', { platforms: ['web'], output: WEB_BUILD });
  });
}
