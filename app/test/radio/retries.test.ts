import { playing, SimulatedRadio, station, urlOf } from './simulator/radio';

const A = urlOf('a');
const gaps = ({ network: { requests } }) =>
  requests.slice(1).map(({ at }, index) => Math.floor(at - requests[index].at));
const BLAME = /retrying|stillTrying|unavailable/;

function tapped(server, options) {
  const radio = new SimulatedRadio(undefined, options);
  radio.network.change(A, server);
  radio.tap('a');
  return radio;
}

describe('a station that never sounded', () => {
  test.each([
    ['refuses', { fault: 'refuses' }],
    ['answers 404', { status: 404 }],
    ['gives a page', { body: '<html>Gone fishing</html>' }],
  ])('and %s is retried after 2, 4 and 8 s, then is unavailable', async (_name, server) => {
    const radio = tapped(server);
    expect(radio.state).toMatchObject({ phase: 'connecting', station: { id: 'a' } });
    await radio.pass(60);
    expect(gaps(radio)).toEqual([2, 4, 8]);
    expect(radio.shown).toEqual([
      'connecting',
      'retrying 1',
      'retrying 2',
      'retrying 3',
      'unavailable',
    ]);
    expect(radio.player.content).toBe('parked');
  });

  test('and never answers gets 10 s for each try', async () => {
    const radio = tapped({ fault: 'hangs' });
    await radio.pass(60);
    expect([gaps(radio), radio.phase]).toEqual([[12, 14, 18], 'unavailable']);
  });

  test('is not made unavailable by a tunnel during its last retry', async () => {
    const radio = tapped({ fault: 'refuses' });
    await radio.pass(10);
    radio.network.tunnel(40);
    await radio.pass(35);
    expect(radio.phase).toBe('offline');
    radio.network.change(A, { fault: undefined });
    expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThan(9);
  });

  test('gets its three retries once the network is back', async () => {
    const radio = tapped({ fault: 'refuses' }, { trace: { gaps: [{ at: 0, seconds: 20 }] } });
    await radio.pass(60);
    expect(radio.shown.slice(1)).toEqual([
      'offline',
      'connecting',
      'retrying 1',
      'retrying 2',
      'retrying 3',
      'unavailable',
    ]);
  });
});

describe('a station that was sounding', () => {
  test.each([
    ['refuses', 12, { fault: 'refuses' }],
    ['refuses', 25, { fault: 'refuses' }],
    ['hangs', 40, { fault: 'hangs' }],
    ['answers 404', 280, { status: 404 }],
  ])('and %s for %i s is heard within about 3 s of its return', async (_name, seconds, server) => {
    const radio = await playing();
    radio.network.change(A, server);
    await radio.pass(seconds);
    expect(radio.phase).toBe(seconds > 20 ? 'stillTrying' : 'retrying');
    radio.network.change(A, { fault: undefined, status: undefined });
    expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThan(4);
  });

  test('starts its count afresh with each return', async () => {
    const radio = await playing();
    for (let round = 0; round < 4; round++) {
      radio.network.change(A, { status: 404 });
      await radio.timeUntil(() => radio.state.retry === 2);
      radio.network.change(A, { status: undefined });
      await radio.pass(3);
    }
    expect(radio.shown.filter((state) => BLAME.test(state))).toEqual(
      Array(4).fill(['retrying 1', 'retrying 2']).flat(),
    );
  });

  test('is tried once a second, then every 3 s, and after 5 minutes no more', async () => {
    const radio = await playing();
    radio.network.change(A, { fault: 'refuses' });
    await radio.pass(310);
    const [, ...between] = gaps(radio).map((gap, n) => [gap, radio.network.requests[n].at]);
    expect(between.filter(([gap, at]) => gap < (at > 41 ? 2 : 0))).toEqual([]);
    expect(between.length).toBeLessThanOrEqual(30 + 275 / 3);
    expect([radio.phase, radio.player.content]).toEqual(['unavailable', 'parked']);

    radio.network.change(A, { fault: undefined });
    await radio.pass(30);
    expect([radio.phase, radio.urls.length]).toEqual(['unavailable', between.length + 2]);
  });

  test('whose studio has gone silent is not heard twice from its burst', async () => {
    const radio = await playing();
    radio.network.server(A).frozenAt = radio.network.now;
    await radio.pass(60);
    expect([radio.phase, radio.jumps]).toEqual(['stillTrying', []]);
  });
});

describe('the network', () => {
  test.each([false, true])(
    'a 12 s tunnel every 25 s is never blamed on the station (fatal: %s)',
    async (fatal) => {
      const radio = await playing();
      for (let round = 0; round < 8; round++) {
        radio.network.tunnel(12, { fatal });
        await radio.pass(25);
        expect(radio.phase).toBe('playing');
      }
      expect(radio.shown.join()).not.toMatch(BLAME);
    },
  );

  test.each([
    ['a page', { body: '<html>Sign in</html>', headers: { 'content-type': 'text/html' } }],
    ['a 302', { status: 302, headers: { location: 'http://portal.example/sign-in' } }],
  ])(
    'a portal that answers everything with %s is "offline", and then sound',
    async (_name, portal) => {
      const radio = await playing();
      const { servers } = radio.network;
      const before = [...servers];
      radio.network.cut('reset');
      for (const [url] of before) servers.set(url, portal);
      servers.set('http://portal.example/sign-in', { body: '<html>Sign in</html>' });
      await radio.pass(40);
      expect(radio.phase).toBe('offline');
      for (const [url, server] of before) servers.set(url, server);
      expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThan(4);
      expect(radio.shown.join()).not.toMatch(BLAME);
    },
  );

  test('its return is followed at once', async () => {
    const radio = await playing();
    radio.setOnline(false);
    await radio.pass(45);
    expect(radio.phase).toBe('offline');
    radio.setOnline(true);
    expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThanOrEqual(1.1);
  });

  test('an offline flag never blocks a tap', () => {
    const radio = new SimulatedRadio();
    radio.setOnline(false);
    radio.tap('a');
    expect(radio.urls).toEqual([A]);
  });

  test.each([
    ['5 minutes offline', (radio) => radio.pass(305)],
    ['the system suspended the app', (radio) => radio.network.advance(90)],
  ])('after %s it stays paused', async (_name, wait) => {
    const radio = await playing();
    radio.setOnline(false);
    await radio.pass(6);
    await wait(radio);
    radio.setOnline(true);
    await radio.pass(5);
    expect([radio.phase, radio.player.content, radio.openUrls]).toEqual(['paused', 'parked', []]);
  });
});

describe('next and previous', () => {
  async function fail(radio, id) {
    radio.network.change(urlOf(id), { status: 404 });
    radio.tap(id);
    await radio.timeUntil(() => radio.phase === 'unavailable');
  }

  test('wrap around, and work during a retry', async () => {
    const radio = await playing();
    radio.network.change(urlOf('c'), { status: 404 });
    radio.playback.previous();
    await radio.pass(1);
    expect(radio.state).toMatchObject({ phase: 'retrying', station: { id: 'c' } });
    radio.playback.next();
    await radio.pass(20);
    expect(radio.urls).toEqual([A, urlOf('c'), A]);
  });

  test('skip a failed station, until it is tapped or the network changes', async () => {
    const radio = await playing();
    await fail(radio, 'b');
    radio.playback.previous();
    radio.playback.next();
    expect(radio.state.station.id).toBe('c');
    radio.setOnline(true);
    radio.playback.previous();
    expect(radio.state).toMatchObject({ phase: 'connecting', station: { id: 'b' } });
  });

  test('try the others again when each has failed once', async () => {
    const radio = await playing();
    await fail(radio, 'b');
    await fail(radio, 'c');
    radio.tap('a');
    radio.network.change(urlOf('b'), { status: undefined });
    radio.playback.next();
    await radio.pass(2);
    expect(radio.isHearing(urlOf('b'))).toBe(true);
  });

  test('say so when the whole list has failed, and then try it again', async () => {
    const radio = new SimulatedRadio([station('a'), station('b')]);
    await fail(radio, 'a');
    await fail(radio, 'b');
    radio.playback.next();
    expect(radio.phase).toBe('listUnavailable');
    radio.playback.next();
    expect(radio.state).toMatchObject({ phase: 'connecting', station: { id: 'a' } });
  });
});

describe('pausing', () => {
  test('closes the connection, and Play rejoins live within the same session', async () => {
    const radio = await playing();
    radio.network.tunnel(11);
    await radio.pass(20);
    const { startedAt } = radio.state;
    radio.playback.toggle();
    const { stream } = radio.bytes;
    await radio.pass(20);
    expect([radio.openUrls, radio.bytes.stream]).toEqual([[], stream]);
    radio.playback.toggle();
    await radio.pass(2);
    expect(radio.secondsBehind).toBeLessThan(5);
    expect(radio.state.startedAt).toBe(startedAt);
  });

  test.each(['pause', 'stop', 'next'])('%s ends the quiet tries', async (command) => {
    const radio = await playing();
    radio.network.change(A, { status: 404 });
    await radio.timeUntil(() => radio.phase === 'stillTrying');
    radio.playback[command]();
    const tries = radio.urls.filter((url) => url === A);
    await radio.pass(30);
    expect(radio.urls.filter((url) => url === A)).toEqual(tries);
  });

  test('a second tap on the playing station does not interrupt it', async () => {
    const radio = await playing();
    radio.tap('a');
    expect([radio.phase, radio.urls]).toEqual(['playing', [A]]);
  });
});
