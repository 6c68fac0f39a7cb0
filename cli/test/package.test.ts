import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { installPackage, runNode, scratchFolder } from './support/command';

const AS_NODE_20 = [
  '--import',
  `data:text/javascript,Object.defineProperty(process.versions, 'node', { value: '20.11.1' })`,
];

/** Settings under which "fetching" a Node links this one, and notes the call in `calls`. */
function withFakeMicromamba(): { env: NodeJS.ProcessEnv; calls: string } {
  const folder = scratchFolder();
  const calls = join(folder, 'calls');
  const script = `#!/bin/sh
    echo "$@" >> '${calls}'
    while [ "$1" != --prefix ]; do shift; done
    mkdir -p "$2/bin" && ln -s '${process.execPath}' "$2/bin/node"`;
  writeFileSync(join(folder, 'micromamba'), script, { mode: 0o755 });
  return { env: { PATH: `${folder}:${process.env.PATH}`, XDG_CACHE_HOME: folder }, calls };
}

describe('the installed package', () => {
  let command = '';
  before(async () => {
    command = await installPackage();
  });

  it('serves with nothing on PATH, so without building', async (t) => {
    const serve = runNode([command, 'serve'], { PATH: '' });
    t.after(() => serve.process.kill());
    const url = await serve.address();
    assert.equal((await fetch(`${url}/stations`)).status, 200);
    assert.equal((await (await fetch(`${url}/videos/top-greece`)).json()).length, 50);
  });

  it('imports a folder with a spreadsheet, and serves what it wrote', async (t) => {
    const [folder, sheet] = [scratchFolder(), join(scratchFolder(), 'names.csv')];
    writeFileSync(join(folder, '01. Vissi - Dodeka (Official Video).mp4'), 'clip');
    writeFileSync(sheet, 'artist;title;channel\r\nVissi;Dodeka;Ποπ\r\n');
    const run = runNode([command, 'import-videos', folder, '--sheet', sheet], { PATH: '' });
    const { code, output } = await run.ended;
    assert.match(output, /^Not checked.*videos\.json: 1 added/s);
    assert.equal(code, 0);

    const serve = runNode([command, 'serve'], { VIDEO_LIBRARY: folder });
    t.after(() => serve.process.kill());
    const [video] = await (await fetch(`${await serve.address()}/videos/search?q=δωδεκα`)).json();
    assert.deepEqual([video.videoId, video.channel], ['vissi-dodeka', 'Ποπ']);
  });

  it('on an old Node with no micromamba, gives help but otherwise stops in one sentence', async () => {
    const env = { PATH: '', XDG_CACHE_HOME: scratchFolder() };
    assert.equal((await runNode([...AS_NODE_20, command, '--help'], env).ended).code, 0);
    const { code, output } = await runNode([...AS_NODE_20, command, 'serve'], env).ended;
    assert.equal(code, 1);
    assert.match(output, /^Greek Radio needs Node 22\.13 or later and this is 20\.11\.1.*\n$/);
  });

  it('on an old Node, fetches a newer one once, and still stops cleanly', async (t) => {
    const { env, calls } = withFakeMicromamba();
    const ctrlC = (pid: number): boolean => process.kill(-pid, 'SIGINT');
    const terminate = (pid: number): boolean => process.kill(pid, 'SIGTERM');
    for (const stop of [ctrlC, terminate]) {
      const serve = runNode([...AS_NODE_20, command, 'serve'], env);
      t.after(() => serve.process.kill());
      const url = await serve.address();
      assert.ok(serve.process.pid);
      stop(serve.process.pid);
      assert.equal((await serve.ended).code, 0);
      await assert.rejects(fetch(url));
    }
    assert.match(readFileSync(calls, 'utf8'), /^create .*--channel conda-forge nodejs\S+\n$/);
  });
});
