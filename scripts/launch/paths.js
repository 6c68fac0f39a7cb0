import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = join(ROOT, 'app');
export const CACHE = join(ROOT, '.cache');
export const BUNDLED_DATA = join(ROOT, 'data');
export const WEB_BUILD = join(ROOT, 'dist', 'web');
export const SERVER_BUNDLE = join(ROOT, 'dist', 'server.js');

/** An installed package holds the builds, but none of their sources. */
export const IS_CHECKOUT = existsSync(join(APP, 'package.json'));
