import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { audioSystem } from '../support/fake-expo-audio';
import { microphone } from '../support/fake-recorder';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';
import { installVersion1Unlock } from './version-1';

export const button = (name) => eventually(() => screen.getByRole('button', { name }));
export const sees = (text) => eventually(() => screen.getAllByText(text));
export const miniPlayer = () => within(screen.getByTestId('mini-player'));

/** Waits until just this is heard: 'radio', a file's extension, or nothing. */
export const hears = (...sources) =>
  eventually(() =>
    expect(
      audioSystem.sounding.map((uri) => (uri.startsWith('file:') ? uri.slice(-3) : 'radio')),
    ).toEqual(sources),
  );

export async function listenTo(station = { name: 'Ράδιο Α' }) {
  installVersion1Unlock();
  const stations = { a: { station, title: 'Artist A - Song B' } };
  await startServers({ stations, env: { WATCH_MAX_KBPS: '0' } });
  const app = await launchApp();
  await press(station.name);
  await hears('radio');
  return app;
}

/** With a screen reader, whose taps arrive with no press in or out. */
export async function recordMessage(station) {
  await listenTo(station);
  router.navigate('/voice');
  await press('Hold to record');
  await eventually(() => expect(microphone.isOn).toBe(true));
  microphone.speak(3);
  await press('Stop recording');
  await button('Send to friend');
}
