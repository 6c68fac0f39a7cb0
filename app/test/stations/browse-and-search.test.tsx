import { fireEvent, screen } from '@testing-library/react-native';
import { audioSystem } from '../support/fake-expo-audio';
import { setNetwork } from '../support/fake-netinfo';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { startServers } from '../support/servers';

const STATIONS = {
  a: { title: 'Artist A - Song B', station: { name: 'Alpha', genres: ['news'], city: 'Athens' } },
  b: { title: 'Νίκος Βέρτης - Φύγε', station: { name: 'Beta', genres: ['music', 'rock'] } },
  d: { station: { name: 'Delta', genres: ['laika'] } },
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

test('Browse offers the styles that its stations have, and Music holds them all', async () => {
  await startServers({ stations: STATIONS });
  await launchApp('/browse');
  await press('button', 'Genre: All genres');
  await shown('radio', 'Rock');
  expect(screen.queryByRole('radio', { name: 'Rebetiko' })).toBeNull();
  await press('radio', 'Laika');
  await eventually(() => expect(screen.queryByText('Beta')).toBeNull());
  await shown('button', /^Delta,/);

  await press('button', 'Genre: Laika');
  await press('radio', 'Music');
  await shown('button', /^Beta,/);
  await shown('button', /^Delta,/);
});

test("a world row names its station's country", async () => {
  await startServers({ stations: STATIONS });
  await launchApp('/search');
  await search('france info');
  await shown('button', 'France Info, News · France');
});

test('a world genre opens on 50 stations, and keeps its page over a look at Greece', async () => {
  await startServers({ stations: STATIONS });
  await launchApp('/browse');
  await press('tab', 'World');
  await press('button', 'Jazz');
  await eventually(() => screen.getByText('50 of 104 stations'));
  await press('button', 'Show more');
  await eventually(() => screen.getByText('100 of 104 stations'));

  await press('tab', 'Greece');
  await shown('button', /^Alpha,/);
  await press('tab', 'World');
  await eventually(() => screen.getByText('100 of 104 stations'));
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
