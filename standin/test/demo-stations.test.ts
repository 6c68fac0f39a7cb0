import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stationSchema } from '@greek-radio/domain/models/station';
import realStations from '../../data/greek-stations.json';
import { demoRotation } from '../src/demo-rotation';
import { startDemoStations } from '../src/demo-stations';
import { Listener, until } from './listener';

const songs = Array.from({ length: 60 }, (_, n) => ({
  artist: 'Παραδοσιακό',
  title: `Σκοπός ${n}`,
}));
const { stations, close } = await startDemoStations({ songs });
after(close);

test('the demo is a valid catalogue with a full grid, in real places', () => {
  assert.ok(stations.filter(({ rank }) => rank).length >= 24);
  for (const station of stations) {
    assert.deepEqual(stationSchema.parse(station), station);
    assert.match(station.name, / Demo$/);
    const { city, region } = station;
    assert.ok(
      realStations.some((real) => real.city === city && real.region === region),
      city,
    );
  }
});

test('every station sounds but one, which is ranked', async () => {
  const listeners = stations.map(({ streamUrl }) => new Listener(streamUrl));
  await until(() => listeners.every(({ received }) => received.length > 0));
  const dead = stations.filter((_, at) => listeners[at]?.received.indexOf('HTTP/1.1 404') === 0);
  assert.deepEqual(
    dead.map(({ rank }) => rank),
    [14],
  );
});

test('early songs are played more, and titles last 20 to 40 s', () => {
  const rotations = stations.map((_, place) => demoRotation(songs, place));
  const titles = rotations.flatMap((rotation) => rotation.titles);
  const plays = (n: number) => titles.filter((title) => title.endsWith(` ${n}`)).length;
  assert.ok(plays(0) > 3 * plays(59) && plays(59) > 0);
  assert.ok(
    rotations.every(({ secondsPerTitle }) => secondsPerTitle >= 20 && secondsPerTitle <= 40),
  );
});

test('a missing audio folder is named', async () => {
  await assert.rejects(startDemoStations({ songs, audioDir: 'no-such-folder' }), /no-such-folder/);
});
