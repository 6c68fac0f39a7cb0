import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { audioSystem } from '../support/fake-expo-audio';
import { createMMKV } from '../support/fake-mmkv';
import { launchApp } from '../support/launch-app';
import { chooseFromMenu } from '../support/menu';
import { eventually, sleep } from '../support/phone';
import { press } from '../support/press';
import { button, hears, listenTo, miniPlayer } from './on-screen';
import { installLongBroadcast, installVersion1Recordings } from './version-1';

const SHOW_ID = '0b9f6c1e-6d3a-4c57-9a41-2f8e5d7b1c01';
const filePlayer = () => [...audioSystem.players].find(({ uri }) => uri?.startsWith('file:'));
const storedPlaces = () => JSON.parse(createMMKV({ id: 'settings' }).getString('recordingPlaces'));
const storePlaces = (value) =>
  createMMKV({ id: 'settings' }).set('recordingPlaces', JSON.stringify({ version: 1, value }));

async function play(title, extension) {
  await press('Recordings', 'tab');
  await press(new RegExp(`^Play ${title}`));
  await hears(extension);
  await eventually(() => expect(filePlayer().muted).toBe(false));
}

async function start() {
  audioSystem.fileSeconds = 3725;
  installVersion1Recordings();
  installLongBroadcast();
  return listenTo({ name: 'Ράδιο Β' });
}

async function playTheRadio() {
  await press('Home', 'tab');
  await press('Ράδιο Β');
  await hears('radio');
}

test('the mini player shows and controls a recording, and then the radio again', async () => {
  await start();
  await play('Πρωινή', 'mp3');
  await press('Home', 'tab');
  await eventually(() => miniPlayer().getByText('Πρωινή εκπομπή'));
  expect(miniPlayer().queryByText('Paused')).toBeNull();

  await press('Pause');
  await hears();
  await press('Play');
  await hears('mp3');
  await press('Stop');
  await hears();
  await eventually(() => miniPlayer().getByText('Ράδιο Β'));
  await press('Play');
  await hears('radio');
});

test.each([
  ['Πρωινή', 'mp3'],
  ['Ράδιο Α', 'aac'],
])('"%s" (%s) keeps its place while the radio plays', async (title, extension) => {
  await start();
  await play(title, extension);
  const canSeek = extension === 'mp3' || Platform.OS === 'ios';
  await eventually(() => expect(screen.queryAllByRole('slider')).toHaveLength(canSeek ? 1 : 0));
  filePlayer().currentTime = 750;
  await press('Pause');
  await playTheRadio();
  await eventually(() => miniPlayer().getByText('Ράδιο Β'));

  // A headset's Play can reach a player that is kept for its place.
  filePlayer()?.setIntent(true);
  await hears('radio');

  await play(title, extension);
  expect(filePlayer().currentTime).toBeGreaterThanOrEqual(750);
});

test('a seek is kept through another recording and a restart, and forgotten at the end', async () => {
  const app = await start();
  await play('Πρωινή', 'mp3');
  await press('Pause');
  for (let step = 0; step < 4; step++) {
    const bar = await eventually(() => screen.getByRole('slider'));
    await fireEvent(bar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }
  await eventually(() => expect(filePlayer().currentTime).toBeGreaterThanOrEqual(120));
  await play('Χρόνια', 'm4a');
  await button(/^Play Πρωινή.* 2:\d\d \/ 1:02:05$/);

  await app.unmount();
  await launchApp();
  await play('Πρωινή', 'mp3');
  expect(filePlayer().currentTime).toBeGreaterThanOrEqual(120);
  filePlayer().currentTime = 3724.9;
  await button(/^Play Πρωινή.*, 1:02:05$/);
  expect(storedPlaces().value[SHOW_ID]).toBeUndefined();
});

test('the place is stored as it plays, in case of a kill, and goes with the recording', async () => {
  storePlaces({ [SHOW_ID]: 600 });
  await start();
  await play('Πρωινή', 'mp3');
  expect(filePlayer().currentTime).toBeGreaterThanOrEqual(600);
  filePlayer().currentTime = 900;
  await eventually(() => expect(storedPlaces().value[SHOW_ID]).toBeGreaterThanOrEqual(900));

  await chooseFromMenu('Options for Πρωινή εκπομπή', 'Delete');
  await press('Delete');
  await hears();
  await sleep(100);
  expect([storedPlaces().value, filePlayer()]).toEqual([{}, undefined]);
});

test('a damaged place costs only itself', async () => {
  storePlaces({ [SHOW_ID]: 'far' });
  await start();
  await play('Πρωινή', 'mp3');
  expect(filePlayer().currentTime).toBeLessThan(60);
});
