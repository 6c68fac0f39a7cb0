import { screen } from '@testing-library/react-native';
import { loggedEvents } from '@/core/platform/event-log';
import { setNetwork } from '../support/fake-netinfo';
import { launchApp } from '../support/launch-app';
import { closeAfterTest } from '../support/opened';
import { eventually, lockPhone, sleep, unlockPhone } from '../support/phone';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';
import { watchRequests } from './watch-requests';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const realNow = Date.now;
const moveClock = (ms) => jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
const log = () => loggedEvents().map(({ text }) => text);

function comeBack() {
  lockPhone({ freezeTimers: false });
  unlockPhone();
}

function reconnect() {
  setNetwork('none');
  setNetwork('wifi');
}

afterEach(() => (Date.now = realNow));

describe('the catalogue', () => {
  async function start() {
    await startServers({ stations: { a: {} }, env: { WATCH_MAX_KBPS: '0' } });
    const app = await startServices();
    // As the shell's provider does.
    app.queries.mount();
    closeAfterTest(() => app.queries.unmount());
    return { app, requests: watchRequests() };
  }

  test.each([comeBack, reconnect])('is asked for again on %p, once 24 h old', async (event) => {
    const { requests } = await start();
    moveClock(23 * HOUR);
    event();
    await sleep(300);
    expect(requests.urls).toEqual([]);

    moveClock(25 * HOUR);
    event();
    await eventually(() => expect(requests.urls).toHaveLength(1));
  });

  test('is asked for again when the clock was put back, and a failure is only logged', async () => {
    const { app, requests } = await start();
    requests.areFailing = true;
    moveClock(-HOUR);
    comeBack();
    await eventually(() => expect(log().join()).toMatch(/Loading stations failed: .*503/));
    expect(app.catalogue.store.getState()).toMatchObject({ status: 'ready', top: [{ id: 'a' }] });
  });
});

test('rows keep their songs for 2 minutes, and drop them when asking again fails', async () => {
  const onAir = (title) => ({ title, station: { genres: ['music'] } });
  const { url } = await startServers({
    stations: { a: onAir('Artist A - Song B'), b: onAir('Artist C - Song D') },
  });
  await eventually(async () =>
    expect(await (await fetch(`${url}/stations?ids=a,b`)).text()).toMatch(/Song B.*Song D/),
  );
  const requests = watchRequests();
  const asked = () => requests.urls.flatMap(({ searchParams }) => searchParams.getAll('ids'));
  await launchApp('/browse');
  await eventually(() => screen.getByText('Artist C – Song D'));

  moveClock(MINUTE);
  comeBack();
  await sleep(1500);
  expect(asked()).toEqual(['a,b']);

  requests.areFailing = true;
  moveClock(2.1 * MINUTE);
  comeBack();
  await eventually(() => screen.getByRole('button', { name: 'Stand-in b, Music' }));
  expect(asked()).toEqual(['a,b', 'a,b']);
  expect(log().join()).toMatch(/Loading on-air failed: .*503/);

  requests.areFailing = false;
  reconnect();
  await eventually(() => screen.getByText('Artist C – Song D'));
});
