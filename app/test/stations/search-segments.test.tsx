import { MAX_SONG_SEARCH_LENGTH } from '@greek-radio/domain/request-limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/launch-app';
import { eventually, lockPhone, unlockPhone } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';
import { watchRequests } from './watch-requests';

const SONG = 'Artist A - Misirlou';
const OTHER_SONG = 'Artist C - Song D';

async function searchFor(text, title = OTHER_SONG) {
  const { standins } = await startServers({
    stations: { a: { title, station: { genres: ['music'] } } },
    watchTiming: { rankedEveryMs: 300 },
  });
  await launchApp('/search');
  await fireEvent.changeText(await eventually(() => screen.getByLabelText(/^Song, artist/)), text);
  return standins.a;
}

const tab = (name) => eventually(() => screen.getByRole('tab', { name }));

/** Coming back to the app asks again, which spares the wait for the list's own refresh. */
const refreshedTab = (name) =>
  eventually(() => {
    lockPhone({ freezeTimers: false });
    unlockPhone();
    return screen.getByRole('tab', { name });
  });

test('Videos stays open when a station starts the song', async () => {
  const station = await searchFor('misirlou');
  await eventually(async () => expect(await tab('Videos, 1')).toBeSelected());
  station.setTitle(SONG);
  await refreshedTab('Playing now, 1');
  expect(await tab('Videos, 1')).toBeSelected();

  await fireEvent.changeText(screen.getByLabelText(/^Song, artist/), 'stand-in');
  await eventually(async () => expect(await tab(/^Stations/)).toBeSelected());
});

test('"Playing now" stays open when the song ends', async () => {
  const station = await searchFor('misirlou', SONG);
  await eventually(async () => expect(await tab('Playing now, 1')).toBeSelected());
  station.setTitle(OTHER_SONG);
  expect(await refreshedTab('Playing now, 0')).toBeSelected();
});

test('one Retry repeats all that failed', async () => {
  const requests = watchRequests();
  requests.areFailing = true;
  await searchFor('misirlou', SONG);
  for (const name of ['Playing now', 'Stations', 'Videos']) {
    await press(name, 'tab');
    await eventually(() => screen.getByText(/^The search didn't go through/));
  }

  requests.areFailing = false;
  await press('Retry');
  await tab('Videos, 1');
  await tab('Stations, 0');
  await tab('Playing now, 1');
});

test('pasted lyrics are cut to what the backend takes, and not in mid-character', async () => {
  await searchFor(`${'λ'.repeat(MAX_SONG_SEARCH_LENGTH - 1)}🎶 ${'λα '.repeat(500)}`);
  await tab('Playing now, 0');
  await tab('Videos, 0');
});
