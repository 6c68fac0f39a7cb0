import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stationSchema } from '@greek-radio/domain/models/station';
import { parseEntry } from '../src/list-entry';
import { stationAt } from './support/test-backend';

const url = 'http://radio.example/live';
const STATION = stationAt('a', url);

test('an optional number that is none costs its field, not the entry, and is named', () => {
  for (const bad of ['n/a', '-', '1.234', '0', 0, -3, 1.5, true, {}, 1e300]) {
    const alternateStreams = [{ url, bitrateKbps: bad }];
    const entry = { ...STATION, rank: bad, bitrateKbps: '128', alternateStreams };
    const parsed = parseEntry(stationSchema, entry);
    assert.ok(parsed.ok, JSON.stringify(bad));
    assert.deepEqual(JSON.parse(JSON.stringify(parsed.value)), {
      ...STATION,
      bitrateKbps: 128,
      alternateStreams: [{ url }],
    });
    assert.match(parsed.ignored.join('\n'), /^rank.*\nalternateStreams\.0\.bitrateKbps.*$/);
  }
});

test('any other fault still costs the entry, and only that fault is named', () => {
  assert.deepEqual(parseEntry(stationSchema, { ...STATION, rank: 'n/a', name: '' }), {
    ok: false,
    problem: 'name is missing',
  });
});
