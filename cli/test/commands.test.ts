import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Station } from '@greek-radio/domain/models/station';
import { startStandins } from '@greek-radio/standin/standin-server';
import manifest from '../../package.json';
import { ROOT } from '../../scripts/launch/paths.js';
import { COMMANDS } from '../../scripts/launch/usage.js';
import { oneStationFile, runNode, scratchFolder, type RunningCommand } from './support/command';

function greekRadio(t: TestContext, args: string[], env?: NodeJS.ProcessEnv): RunningCommand {
  const command = runNode([join(ROOT, 'bin/greek-radio.js'), ...args], env);
  t.after(() => command.process.kill());
  return command;
}

const stationsAt = async (url: string): Promise<Station[]> =>
  (await fetch(`${url}/stations`)).json();

describe('greek-radio', () => {
  it('lists every command in its help, and tells its version', async (t) => {
    const help = await greekRadio(t, ['demo', '--help']).ended;
    assert.equal(help.code, 0);
    for (const name of Object.keys(COMMANDS)) assert.match(help.output, RegExp(`^  ${name} `, 'm'));
    const version = await greekRadio(t, ['--version']).ended;
    assert.deepEqual(version, { code: 0, output: `${manifest.version}\n` });
  });

  for (const [what, args, env, message] of [
    ['an unknown command', ['play'], {}, /"play" is not a command/],
    ['an option in place of a setting', ['serve', '--port=1'], {}, /"--port=1".*PORT=/],
    ['a bad setting', ['serve'], { PORT: 'eighty' }, /PORT must be .* not "eighty"/],
    ['a missing station list', ['serve'], { STATIONS_FILE: 'gone.json' }, /gone\.json: no such/],
    ['a missing video library', ['demo'], { VIDEO_LIBRARY: 'gone' }, /videos\.json: no such/],
  ] as const) {
    it(`refuses ${what} in one line`, async (t) => {
      const { code, output } = await greekRadio(t, [...args], env).ended;
      assert.equal(code, 1);
      assert.match(output, message);
      assert.equal(output.trim().split('\n').length, 1);
    });
  }

  it('tells a check that is handed a file to use the setting', async (t) => {
    const { code, output } = await greekRadio(t, ['check-videos', 'clips']).ended;
    assert.equal(code, 1);
    assert.match(output, /Files and folders are settings/);
  });

  it('says so when the port is taken, and leaves nothing running', async (t) => {
    const { port } = new URL(await greekRadio(t, ['serve']).address());
    for (const name of ['serve', 'demo']) {
      const { code, output } = await greekRadio(t, [name], { PORT: port }).ended;
      assert.equal(code, 1);
      assert.match(output, RegExp(`^Port ${port} is already in use.*\n$`));
    }
  });
});

describe('greek-radio serve', () => {
  it('serves the catalogue, but not the app', async (t) => {
    const url = await greekRadio(t, ['serve']).address();
    assert.ok((await stationsAt(url)).length > 500);
    assert.equal((await fetch(url)).status, 404);
  });
});

describe('greek-radio start', () => {
  it('is the default, and points to the demo when no station answers', async (t) => {
    const standins = await startStandins();
    t.after(() => standins.close());
    const STATIONS_FILE = oneStationFile(standins.add('one', { fault: 'refused' }).url);
    const start = greekRadio(t, [], { STATIONS_FILE, WATCH_MAX_KBPS: '1000' });
    assert.match(await (await fetch(await start.address())).text(), /<div id="root">/);
    await start.prints(/No station can be reached.*npm run demo/);
  });
});

describe('greek-radio demo', () => {
  it('lists only stand-ins, and keeps its plays apart from the real ones', async (t) => {
    const DATA_DIR = scratchFolder();
    const demo = greekRadio(t, ['demo'], { DATA_DIR, WATCH_MAX_KBPS: '10000' });
    const url = await demo.address();
    const hosts = (await stationsAt(url)).map(({ streamUrl }) => new URL(streamUrl).hostname);
    assert.deepEqual([...new Set(hosts)], ['127.0.0.1']);

    const played = async (): Promise<boolean> => {
      const chart: { plays: number }[] = await (await fetch(`${url}/videos/top-greece`)).json();
      return chart.some(({ plays }) => plays > 0);
    };
    while (!(await played())) await sleep(200, null, { signal: t.signal });
    demo.process.kill();
    await demo.ended;
    assert.deepEqual(readdirSync(DATA_DIR), ['demo']);
  });

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    it(`stops cleanly on ${signal}, with a listener connected`, async (t) => {
      const demo = greekRadio(t, ['demo']);
      const url = await demo.address();
      const [first] = await stationsAt(url);
      const audio = await fetch(`${url}/bridge/${first?.id}/0/audio`, {
        headers: { referer: `${url}/` },
      });
      assert.equal(audio.status, 200);
      demo.process.kill(signal);
      const { code, output } = await demo.ended;
      assert.equal(code, 0);
      assert.match(output, /Press Ctrl-C to stop\.\n$/);
    });
  }
});
