#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureServerBundle, ensureWebBuild } from '../scripts/launch/builds.js';
import { onSupportedNode } from '../scripts/launch/node-version.js';
import {
  BUNDLED_DATA,
  IS_CHECKOUT,
  ROOT,
  SERVER_BUNDLE,
  WEB_BUILD,
} from '../scripts/launch/paths.js';
import { runMain } from '../scripts/launch/processes.js';
import { HELP, readRequest } from '../scripts/launch/usage.js';

await runMain(async () => {
  const args = process.argv.slice(2);
  const request = readRequest(args);
  if (request === 'help') return console.log(HELP);
  if (request === 'version') {
    return console.log(JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')).version);
  }

  return onSupportedNode(async () => {
    if (IS_CHECKOUT) {
      await ensureServerBundle();
      if (request === 'start' || request === 'demo') await ensureWebBuild();
    }
    /** @type {typeof import('../cli/src/main')} */
    const { main } = await import(pathToFileURL(SERVER_BUNDLE).href);
    const demoCommand = IS_CHECKOUT ? 'npm run demo' : 'greek-radio demo';
    return main(args, { dataDir: BUNDLED_DATA, webRoot: WEB_BUILD, demoCommand });
  });
});
