import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../src/settings';

const read = (env: NodeJS.ProcessEnv) => readSettings(env, { bundledDataDir: 'data' });

test('the defaults listen on loopback only, and a blank variable is unset', () => {
  const { port, host, stationsFile, watchMaxKbps, chart } = read({ PORT: '', HOST: ' ' });
  assert.deepEqual(
    [port, host, stationsFile, watchMaxKbps, chart],
    [8080, '127.0.0.1', resolve('data/greek-stations.json'), 10_000, 'airplay'],
  );
});

test('reads given values, zero included', () => {
  const env = { PORT: '0', HOST: '::', WATCH_MAX_KBPS: '0', CHART: 'Views', DATA_DIR: 'here' };
  const { port, host, watchMaxKbps, chart, dataDir } = read(env);
  assert.deepEqual(
    [port, host, watchMaxKbps, chart, dataDir],
    [0, '::', 0, 'views', resolve('here')],
  );
});

test('a bad value is refused by name', () => {
  const bad = {
    PORT: ['http', '65536', '-1', '80.5'],
    HOST: ['localhost:80', 'http://localhost'],
    WATCH_MAX_KBPS: ['10.000', '10M', '-5'],
    WATCH_CONTACT: ['the office', 'a@radio.example, b@radio.example', 'https://ράδιο.example'],
    CHART: ['sales'],
    VIDEO_LIBRARY: ['clips/videos.json'],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      const message = new RegExp(`^${name} must be .*, not "${value}"`);
      assert.throws(() => read({ [name]: value }), { name: 'OperatorError', message });
    }
  }
});
