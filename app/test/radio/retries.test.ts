import { simulateRadio, station } from './simulated-radio';

const A = 'http://a.example/live';
const gaps = ({ connections }) =>
  connections.slice(1).map(({ at }, index) => Math.round((at - connections[index].at) / 1000));
const urls = ({ connections }) => connections.map(({ url }) => url);

async function playing(stations = [station('a'), station('b'), station('c')]) {
  const radio = simulateRadio(stations);
  radio.tap('a');
  await radio.pass(1000);
  expect(radio.state.phase).toBe('playing');
  return radio;
}

test('a tap shows the station at once, and plays only when the position advances', async () => {
  const radio = simulateRadio([station('a')]);
  radio.health.set(A, 'hangs');
  radio.tap('a');
  expect(radio.state).toMatchObject({ phase: 'connecting', station: { id: 'a' } });
  radio.stream.position = 30;
  await radio.pass(2000);
  expect(radio.state.phase).toBe('connecting');
  radio.health.clear();
  await radio.pass(300);
  expect(radio.state.phase).toBe('playing');
});

test('a dead station is retried after 2, 4 and 8 s, then is unavailable', async () => {
  const radio = simulateRadio([station('a')]);
  radio.health.set(A, 'refuses');
  const seen = [];
  radio.playback.store.subscribe(({ phase, retry }) => seen.push(`${phase} ${retry}`));
  radio.tap('a');
  await radio.pass(60_000);
  expect(gaps(radio)).toEqual([2, 4, 8]);
  expect(seen).toEqual(['connecting 0', 'retrying 1', 'retrying 2', 'retrying 3', 'unavailable 0']);
  expect(radio.content).toBe('parked');
});

test.each([
  ['an ordinary stream', {}, 12],
  ['a 64 kbps stream', { bitrateKbps: 64 }, 22],
  ['HLS', { streamUrl: 'http://a.example/live.m3u8' }, 22],
])('%s that neither sounds nor fails meets the start deadline', async (_name, extra, gap) => {
  const quiet = station('a', extra);
  const radio = simulateRadio([quiet]);
  radio.health.set(quiet.streamUrl, 'hangs');
  radio.tap('a');
  await radio.pass(23_000);
  expect(gaps(radio)[0]).toBe(gap);
});

test('a stall fails after 6 s, and a shorter one is only buffering', async () => {
  const radio = await playing();
  radio.health.set(A, 'stalls');
  await radio.pass(5000);
  expect(radio.state.phase).toBe('stalled');
  radio.health.clear();
  await radio.pass(500);
  expect([radio.state.phase, radio.connections.length]).toEqual(['playing', 1]);

  radio.health.set(A, 'stalls');
  await radio.pass(6100);
  expect(radio.state).toMatchObject({ phase: 'retrying', retry: 1 });
});

test('the retry count starts afresh only after 20 s of steady sound', async () => {
  const radio = await playing();
  radio.drop();
  await radio.pass(10_000);
  radio.drop();
  await radio.pass(200);
  expect(radio.state.retry).toBe(2);
  await radio.pass(25_000);
  radio.drop();
  await radio.pass(200);
  expect(radio.state.retry).toBe(1);
});

describe('a station with several addresses', () => {
  const [B, C] = ['http://b.example/', 'http://c.example/'];
  const several = station('a', { alternateStreams: [{ url: B }, { url: C }] });

  test('repeats the one that was playing, then takes the next', async () => {
    const radio = await playing([several]);
    radio.health.set(A, 'refuses').set(B, 'refuses');
    radio.drop();
    await radio.pass(16_000);
    expect(urls(radio)).toEqual([A, A, B, C]);
    expect(radio.state.phase).toBe('playing');
  });

  test('starts with the one that last worked', async () => {
    const radio = simulateRadio([several]);
    radio.health.set(A, 'refuses');
    radio.tap('a');
    await radio.pass(3000);
    radio.playback.stop();
    radio.tap('a');
    expect(urls(radio)).toEqual([A, B, B]);
  });

  test('follows a change of quality at once, and only where there is a choice', async () => {
    const light = { url: B, bitrateKbps: 48 };
    const radio = await playing([station('a', { alternateStreams: [light] }), station('z')]);
    radio.quality = 'low';
    radio.playback.noteNewQuality();
    expect(urls(radio)).toEqual([A, B]);
    radio.tap('z');
    radio.quality = 'high';
    radio.playback.noteNewQuality();
    expect(radio.connections).toHaveLength(3);
  });
});

describe('next and previous', () => {
  test('wrap around, and work during a retry', async () => {
    const radio = await playing();
    radio.playback.previous();
    expect(radio.state.station.id).toBe('c');
    radio.drop();
    await radio.pass(500);
    radio.playback.next();
    await radio.pass(20_000);
    expect(urls(radio)).toEqual([A, 'http://c.example/live', A]);
  });

  test('skip a failed station, which a direct tap tries again', async () => {
    const radio = await playing();
    radio.health.set('http://b.example/live', 'refuses');
    radio.tap('b');
    await radio.pass(15_000);
    radio.playback.previous();
    radio.playback.next();
    expect(radio.state.station.id).toBe('c');
    radio.tap('b');
    expect(radio.state).toMatchObject({ phase: 'connecting', station: { id: 'b' } });
  });

  test('say so when the whole list has failed, until the network changes', async () => {
    const radio = simulateRadio([station('a'), station('b')]);
    radio.health.set(A, 'refuses').set('http://b.example/live', 'refuses');
    radio.tap('a');
    for (let turn = 0; turn < 2; turn++) {
      await radio.pass(15_000);
      radio.playback.next();
    }
    expect(radio.state.phase).toBe('listUnavailable');
    radio.handOver();
    radio.playback.next();
    expect(radio.state).toMatchObject({ phase: 'connecting', station: { id: 'a' } });
  });
});

describe('the network', () => {
  test.each(['down', 'tunnel'])('%s for 45 s costs no retry and marks nothing', async (outage) => {
    const radio = await playing();
    radio.setNetwork(outage);
    await radio.pass(45_000);
    expect(radio.state.phase).toBe('offline');
    radio.setNetwork('up');
    await radio.pass(outage === 'down' ? 300 : 6500);
    expect(radio.state).toMatchObject({ phase: 'playing', station: { id: 'a' } });
    radio.drop();
    await radio.pass(200);
    expect(radio.state.retry).toBe(1);
  });

  test('a tunnel during the last retry does not make the station unavailable', async () => {
    const radio = simulateRadio([station('a')]);
    radio.health.set(A, 'refuses');
    radio.tap('a');
    await radio.pass(10_000);
    radio.setNetwork('tunnel');
    await radio.pass(30_000);
    expect(radio.state.phase).toBe('offline');
  });

  test('a handover reconnects the same station as soon as it is silent', async () => {
    const radio = await playing();
    radio.handOver();
    await radio.pass(1100);
    expect(urls(radio)).toEqual([A, A]);
    expect(radio.state.phase).toBe('playing');
  });

  test('a handover that the stream survives interrupts nothing', async () => {
    const radio = await playing();
    radio.playback.noteNewNetwork();
    await radio.pass(5000);
    expect(radio.connections).toHaveLength(1);
  });

  test('an offline flag never blocks a tap', () => {
    const radio = simulateRadio([station('a')]);
    radio.setNetwork('down');
    radio.tap('a');
    expect(urls(radio)).toEqual([A]);
  });

  test('after 5 minutes offline it stays paused', async () => {
    const radio = await playing();
    radio.setNetwork('down');
    await radio.pass(301_000, 500);
    radio.setNetwork('up');
    await radio.pass(5000);
    expect([radio.state.phase, radio.content]).toEqual(['paused', 'parked']);
  });

  test('after the system suspended the app it stays paused', async () => {
    const radio = await playing();
    radio.setNetwork('down');
    await radio.pass(3000);
    radio.now += 90_000;
    radio.setNetwork('up');
    await radio.pass(5000);
    expect([radio.state.phase, radio.content]).toEqual(['paused', 'parked']);
  });
});

describe('pausing', () => {
  test('closes the connection, and Play rejoins live within the same session', async () => {
    const radio = await playing();
    const { startedAt } = radio.state;
    radio.playback.toggle();
    const heard = radio.secondsHeard;
    await radio.pass(600_000, 1000);
    expect([radio.stream, radio.secondsHeard]).toEqual([undefined, heard]);
    radio.playback.toggle();
    expect(urls(radio)).toEqual([A, A]);
    expect(radio.state.startedAt).toBe(startedAt);
  });

  test.each(['pause', 'stop'])('%s cancels a waiting retry', async (command) => {
    const radio = await playing();
    radio.drop();
    await radio.pass(500);
    radio.playback[command]();
    await radio.pass(30_000);
    expect(radio.connections).toHaveLength(1);
  });

  test('a second tap on the playing station does not interrupt it', async () => {
    const radio = await playing();
    radio.tap('a');
    expect([radio.state.phase, radio.connections.length]).toEqual(['playing', 1]);
  });
});

test('a playlist that answers after a change of station is dropped', async () => {
  const radio = simulateRadio([
    station('p', { streamUrl: 'http://p.example/a.pls' }),
    station('a'),
  ]);
  radio.tap('p');
  radio.tap('a');
  await radio.pass(1000);
  expect(urls(radio)).toEqual([A]);
});
