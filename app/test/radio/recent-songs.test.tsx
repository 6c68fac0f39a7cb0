import { parseTrack } from '@greek-radio/domain/stream/track';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createStore } from 'zustand';
import { loggedEvents } from '@/core/platform/event-log';
import { KeyValueStore } from '@/core/platform/storage/key-value';
import { HeardSongs } from '@/core/radio/recent-songs';
import version1 from '../fixtures/heard-songs-v1.json';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

const store = (value) => createMMKV({ id: 'settings' }).set('heardSongs', JSON.stringify(value));

function start() {
  const playback = { store: createStore(() => ({ phase: 'idle' })) };
  const titles = { store: createStore(() => ({ track: null })) };
  const preferences = new KeyValueStore('settings');
  const heardSongs = new HeardSongs({ playback, preferences, titles });
  const send = (title) => titles.store.setState({ track: parseTrack(title) });
  const enter = (phase) => playback.store.setState({ phase });
  return {
    heardSongs,
    preferences,
    send,
    enter,
    tune(id, title, phase = 'playing') {
      send('');
      playback.store.setState({ phase: 'connecting', station: { id, name: id } });
      send(title);
      enter(phase);
    },
    list: () => heardSongs.store.getState().songs.map((song) => `${song.title}@${song.station.id}`),
  };
}

afterEach(() => jest.restoreAllMocks());

test('a song counts once it sounds, and plain text never does', () => {
  const { tune, send, list } = start();
  tune('a', 'X - Skipped', 'retrying');
  tune('b', 'X - One');
  send('Δελτίο ειδήσεων');
  send('X - Two');
  expect(list()).toEqual(['Two@b', 'One@b']);
});

test('one play is one row through a stall, a jingle, another station and a restart', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  const first = start();
  first.tune('a', 'X - One');
  first.enter('stalled');
  first.enter('playing');
  first.send('The best music');
  first.send('X - One');
  first.tune('b', 'X - One');
  first.tune('a', 'X - One');

  now.mockReturnValue(4 * 60_000);
  const { tune, list } = start();
  tune('a', 'X - One');
  expect(list()).toEqual(['One@b', 'One@a']);
  now.mockReturnValue(3 * 3_600_000);
  tune('a', 'X - One');
  expect(list()).toEqual(['One@a', 'One@b', 'One@a']);
});

test('the newest hundred outlive a restart', () => {
  const { tune } = start();
  for (let count = 1; count <= 105; count++) tune('a', `X - Tune ${count}`);
  const kept = start().list();
  expect([kept.length, kept[0], kept.at(-1)]).toEqual([100, 'Tune 105@a', 'Tune 6@a']);
});

test('Clear lasts, also for the song that is still playing', () => {
  const { heardSongs, tune, enter, list } = start();
  tune('a', 'X - One');
  heardSongs.clear();
  enter('stalled');
  enter('playing');
  expect([list(), start().list()]).toEqual([[], []]);
});

test('version 1 of the store opens, and a damaged entry costs only itself', () => {
  store({ ...version1, value: [null, { title: 7 }, ...version1.value] });
  expect(start().heardSongs.store.getState().songs).toEqual(version1.value);
  store({ ...version1, value: 'songs' });
  expect(start().list()).toEqual([]);
});

test('a full disk is logged, and does not reach playback', () => {
  const { preferences, tune, list } = start();
  jest.spyOn(preferences, 'write').mockImplementation(() => {
    throw new Error('No space left');
  });
  tune('a', 'X - One');
  expect(list()).toEqual(['One@a']);
  expect(loggedEvents().at(-1).text).toMatch(/recent songs failed: No space left/);
});

test('Now Playing opens the list, where a song is shared and Clear asks first', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  store(version1);
  await startServers({ stations: { a: { title: 'Now On Air: 03 - Βανδή - Γεια.mp3' } } });
  await launchApp();
  await press('Stand-in a');
  await press('Open Now Playing');
  await press('Recent songs');
  await press('Share Γεια');
  expect(share.mock.calls).toEqual([[{ message: 'Βανδή – Γεια' }]]);
  expect(
    screen.getByRole('button', { name: /^Ρόζα, Μητροπάνος, .*\d\d:\d\d · Παλιός 99.9/ }),
  ).toBeTruthy();

  await press('Clear');
  await press('Cancel');
  expect(screen.getByText('Ρόζα')).toBeTruthy();
  await press('Clear');
  await eventually(() => screen.getByText('Clear recent songs?'));
  await fireEvent.press(screen.getAllByRole('button', { name: 'Clear' }).at(-1));
  await eventually(() => screen.getByText('No songs yet'));
});
