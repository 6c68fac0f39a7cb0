import assert from 'node:assert/strict';
import { mkdirSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, it } from 'node:test';
import { scratchFolder } from '../../cli/test/support/command';
import { areDependenciesCurrent } from '../launch/dependencies.js';
import { publicSettingsKey } from '../launch/expo.js';
import { isSupportedNode } from '../launch/node-version.js';
import { buildIfStale, fingerprint } from '../launch/staleness.js';

function write(root: string, path: string, content: string): void {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), content);
}

it('takes Node 22.13 and later', () => {
  const versions = ['20.20.2', '22.9.0', '22.12.9', '22.13.0', '22.100.0', '24.0.0'];
  assert.deepEqual(versions.filter(isSupportedNode), ['22.13.0', '22.100.0', '24.0.0']);
});

describe('a build', () => {
  it('depends on names and contents, but not on times', () => {
    const root = scratchFolder();
    write(root, 'src/a.ts', 'one');
    const first = fingerprint(root, ['src', 'absent']);
    utimesSync(join(root, 'src/a.ts'), 1, 1);
    assert.equal(fingerprint(root, ['src']), first);
    write(root, 'src/a.ts', 'two');
    const edited = fingerprint(root, ['src']);
    renameSync(join(root, 'src/a.ts'), join(root, 'src/b.ts'));
    assert.equal(new Set([first, edited, fingerprint(root, ['src'])]).size, 3);
  });

  it("depends on the app's settings, and on no others", () => {
    const key = publicSettingsKey({ EXPO_PUBLIC_TEAM_EMAIL: 'a@radio.example' });
    assert.equal(publicSettingsKey({ PORT: '1', EXPO_PUBLIC_TEAM_EMAIL: 'a@radio.example' }), key);
    assert.notEqual(publicSettingsKey({ EXPO_PUBLIC_TEAM_EMAIL: 'b@radio.example' }), key);
  });

  it('is repeated only after a change, a loss or a failure', async (t) => {
    const output = join(scratchFolder(), 'out');
    const build = t.mock.fn(async () => writeFileSync(output, ''));
    const builds = async (inputs: string): Promise<boolean> => {
      build.mock.resetCalls();
      await buildIfStale(output, inputs, build);
      return build.mock.callCount() === 1;
    };
    assert.deepEqual(
      [await builds('a'), await builds('a'), await builds('b')],
      [true, false, true],
    );
    rmSync(output);
    assert.ok(await builds('b'));
    await assert.rejects(buildIfStale(output, 'c', () => Promise.reject(new Error('broken'))));
    assert.ok(await builds('b'));
  });
});

it('installs again only if a needed package is absent or at another version', () => {
  const root = scratchFolder();
  const lock = (path: string, packages: object): void =>
    write(root, path, JSON.stringify({ packages }));
  lock('package-lock.json', {
    '': { version: '1.0.0' },
    'node_modules/a': { version: '2.0.0' },
    'node_modules/only-for-macs': { version: '1.0.0', optional: true },
    'node_modules/needed-by-nothing': { version: '1.0.0', extraneous: true },
  });
  assert.equal(areDependenciesCurrent(root), false);
  lock('node_modules/.package-lock.json', { 'node_modules/a': { version: '1.0.0' } });
  assert.equal(areDependenciesCurrent(root), false);
  lock('node_modules/.package-lock.json', { 'node_modules/a': { version: '2.0.0' } });
  assert.equal(areDependenciesCurrent(root), true);
});
