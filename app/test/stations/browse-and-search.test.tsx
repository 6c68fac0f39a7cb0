import { fireEvent, screen } from '@testing-library/react-native';
import { audioSystem } from '../support/fake-expo-audio';
import { setNetwork } from '../support/fake-netinfo';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { startServers } from '../support/servers';

const STATIONS = {
  a: { title: 'Artist A - Song B', station: { name: 'Alpha', genres: ['news'], city: 'Athens' } },
  b: { title: 'Νίκος Βέρτης - Φύγε', station: { name: 'Beta', genres: ['music'] } },
  c: { station: { name: 'Gamma', genres: ['news'] } },
};

const shown = (role: string, name: string | RegExp) =>
  eventually(() => screen.getByRole(role, { name }));
const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await shown(role, name));
const search = async (text: string) =>
  fireEvent.changeText(await eventually(() => screen.getByLabelText(/^Song, artist/)), text);

test('Browse plays a filtered station, and Next follows the filter', async () => {
  const { standins } = await startServers({ stations: STATIONS });
  await launchApp('/browse');
  await press('button', 'Genre: All genres');
  await press('radio', 'News');
  await eventually(() => expect(screen.queryByText('Beta')).toBeNull());

  await press('button', /^Alpha,/);
  await press('button', 'Next station');
  await eventually(() => expect(audioSystem.sounding).toEqual([standins.c.url]));
});

test('a world genre opens on its first 50 stations', async () => {
  await startServers({ stations: STATIONS });
  await launchApp('/browse');
  await press('tab', 'World');
  await press('button', 'Jazz');
  await eventually(() => screen.getByText('50 of 104 stations'));
});

test('Search finds a song on air in Greeklish, and a town in Greek while offline', async () => {
  await startServers({ stations: STATIONS });
  await launchApp('/search');
  await search('verths fige');
  await shown('tab', 'Playing now, 1');
  await shown('button', 'Beta, Φύγε, Νίκος Βέρτης');

  setNetwork('none');
  await search('Αθήνα');
  await shown('button', /^Alpha,/);
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
