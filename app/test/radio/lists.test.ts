import { favouritesList } from '@/core/radio/favourites-list';
import { readWorldList } from '@/core/stations/read-world-list';
import { audioSystem } from '../support/fake-expo-audio';
import { eventually } from '../support/phone';
import { startServices } from '../support/start-services';
import { listening, openRequests, phoneWithStations } from './listening';

const state = (app) => app.playback.store.getState();
const idsOf = (stations) => stations.map(({ id }) => id);

/** Where Next leads, this many times running. */
const walk = (app, steps) =>
  Array.from({ length: steps }, () => {
    app.playback.next();
    return state(app).station.id;
  });

async function playFavourites(app, stations) {
  for (const station of stations) await app.favourites.add(station);
  app.playback.play(stations[0], favouritesList(app.favourites.store.getState().entries));
}

async function restartWithList(app, stations) {
  app.quit();
  const restarted = await startServices();
  await eventually(() => expect(idsOf(state(restarted).list.stations)).toEqual(idsOf(stations)));
  return restarted;
}

test('Next follows the favourites as they are now', async () => {
  const { app, a, b, c } = await phoneWithStations();
  await playFavourites(app, [a.station, b.station]);
  await app.favourites.remove('b');
  await app.favourites.add(c.station);
  expect(walk(app, 2)).toEqual(['c', 'a']);

  await app.favourites.add(b.station);
  await app.favourites.move('b', 1);
  expect(walk(app, 3)).toEqual(['b', 'c', 'a']);
});

test('swiping the app away stops the sound, and the next start offers the station', async () => {
  const { app, a, b, c } = await listening();
  const restarted = await restartWithList(app, [a.station, b.station, c.station]);
  await eventually(() => expect(openRequests(a)).toEqual([]));
  expect(state(restarted)).toMatchObject({ phase: 'paused', station: { id: 'a' } });
  expect(audioSystem.isAnythingPlaying).toBe(false);
  expect(walk(restarted, 1)).toEqual(['b']);
});

test('a list of world stations is the same after a restart', async () => {
  const { app } = await phoneWithStations();
  const stations = (await readWorldList()).slice(0, 3);
  app.playback.play(stations[2], { id: 'world', stations });
  expect(walk(await restartWithList(app, stations), 3)).toEqual(idsOf(stations));
});

test.each([1, 3])('%i world favourites are the list after a restart', async (count) => {
  const { app } = await phoneWithStations();
  const stations = (await readWorldList()).slice(0, count);
  await playFavourites(app, stations);
  const restarted = await restartWithList(app, stations);
  expect(walk(restarted, count)).toEqual(idsOf([...stations.slice(1), stations[0]]));
});
