import { fireEvent, screen } from '@testing-library/react-native';
import { audioSystem } from '../support/fake-expo-audio';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { startServers } from '../support/servers';

test('one tap on Home plays, and the mini player names the station and the song', async () => {
  const { standins } = await startServers({ stations: { a: { title: 'Artist A - Song B' } } });
  await launchApp();
  await eventually(() => screen.getByText('Tap ♥ on any station'));

  await fireEvent.press(await eventually(() => screen.getByRole('button', { name: 'Stand-in a' })));
  await eventually(() => screen.getByText('Artist A – Song B'));
  expect(audioSystem.sounding).toEqual([standins.a.url]);

  await fireEvent.press(screen.getByRole('button', { name: 'Open Now Playing' }));
  await eventually(() => expect(screen.getByRole('button', { name: 'Watch video' })).toBeEnabled());
});
