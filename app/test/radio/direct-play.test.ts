import { loggedEvents } from '@/core/platform/event-log';
import { playing, SimulatedRadio, station, urlOf } from './simulator/radio';

const [A, B] = ['a', 'b'].map(urlOf);
const HLS_URL = 'http://cdn.example/live.m3u8';
const HLS = { body: '#EXTM3U\n#EXT-X-VERSION:3\n1.aac', playsAs: urlOf('segments') };
const playerUrls = ({ network }) =>
  network.requests.filter(({ byPlayer }) => byPlayer).map(({ url }) => url);

async function playingDirectly(stations, sinksDo = 'missing') {
  const radio = new SimulatedRadio(stations, { usual: { titleAt: () => 'Artist A - Song B' } });
  radio.player.sinksDo = sinksDo;
  radio.tap('a');
  radio.secondsToSound = await radio.timeUntil(() => radio.phase === 'playing');
  await radio.pass(2);
  return radio;
}

test.each([
  ['missing', 'No such module', 2],
  ['refuse', 'Permission denied', 2],
  ['are-never-read', 'makes no sound', 7],
])(
  'when sinks are "%s", the same tap goes on directly, as does the run',
  async (sinksDo, cause, seconds) => {
    const radio = await playingDirectly(undefined, sinksDo);
    expect(radio.secondsToSound).toBeLessThan(seconds);
    expect([radio.shown, radio.title, radio.openUrls]).toEqual([
      ['connecting', 'playing'],
      'Artist A - Song B',
      [A],
    ]);
    expect(loggedEvents().findLast(({ text }) => text.includes('sink failed')).text).toContain(
      cause,
    );

    radio.tap('b');
    expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThan(2);
    expect([playerUrls(radio), radio.player.openSinks.size]).toEqual([[A, B], 0]);
  },
);

test('one station that a working sink cannot play leaves the others on the feed', async () => {
  const radio = await playing();
  radio.player.sinksDo = 'are-never-read';
  radio.tap('b');
  await radio.pass(10);
  radio.player.sinksDo = 'work';
  radio.tap('a');
  await radio.pass(2);
  expect([radio.isHearing(A), playerUrls(radio)]).toEqual([true, [B]]);
});

test('a frame that the decoder refuses is skipped, on the same connection', async () => {
  const radio = await playing();
  radio.player.source.error = 'Decoder error';
  await radio.pass(5);
  expect([radio.phase, radio.urls, radio.jumps]).toEqual(['playing', [A], [expect.closeTo(1, 0)]]);
});

test.each([
  ['HLS', { [A]: HLS }, A],
  [
    'a redirect to HLS',
    { [A]: { status: 302, headers: { location: HLS_URL } }, [HLS_URL]: HLS },
    HLS_URL,
  ],
  ['Ogg', { [A]: { body: Buffer.alloc(4096, 'OggS\0'), playsAs: B } }, A],
])('%s goes to the player', async (_name, servers, playerUrl) => {
  const radio = new SimulatedRadio();
  for (const [url, server] of Object.entries(servers)) radio.network.change(url, server);
  radio.tap('a');
  await radio.pass(120);
  expect([radio.shown, radio.player.givenUrl]).toEqual([['connecting', 'playing'], playerUrl]);
  expect(radio.urls.length).toBeLessThanOrEqual(3);
});

test('an answer that fetch rejects is offered to a player that reads more', async () => {
  const radio = new SimulatedRadio();
  radio.playerReadsMore = true;
  radio.network.change(A, { fault: 'refuses', playsAs: B });
  radio.tap('a');
  await radio.pass(5);
  radio.network.cut('reset');
  await radio.pass(5);
  expect(radio.shown).toEqual(['connecting', 'playing', 'stalled', 'playing']);
});

test('HLS is the last resort of a station that the feed was carrying, and not for a tunnel', async () => {
  const radio = await playing([
    station('a', { streamUrl: HLS_URL, alternateStreams: [{ url: A }] }),
  ]);
  radio.network.change(HLS_URL, HLS);
  for (const seconds of [11, 12, 13, 14, 21, 23]) {
    radio.network.tunnel(seconds, { fatal: true });
    await radio.pass(35);
  }
  expect(playerUrls(radio)).toEqual([]);
  radio.network.change(A, { status: 404 });
  await radio.pass(10);
  expect([radio.phase, radio.player.isDirect]).toEqual(['playing', true]);
});

test('a stream that the player cannot play is one failure in the try', async () => {
  const radio = new SimulatedRadio([station('a', { alternateStreams: [{ url: B }] })]);
  radio.network.change(A, { ...HLS, playsAs: urlOf('gone') });
  radio.network.change(urlOf('gone'), { status: 404 });
  radio.tap('a');
  await radio.pass(3);
  expect([radio.isHearing(B), radio.player.isDirect, radio.shown]).toEqual([
    true,
    false,
    ['connecting', 'playing'],
  ]);
});

test('sound returns after a long outage here too', async () => {
  const radio = await playingDirectly();
  radio.network.change(A, { status: 404 });
  await radio.pass(60);
  expect(radio.phase).toBe('stillTrying');
  radio.network.change(A, { status: undefined });
  expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThan(5);
});

test('bytes are reckoned from the measured bitrate', async () => {
  const radio = await playingDirectly([station('a', { bitrateKbps: 320 })]);
  const before = radio.bytes.stream;
  await radio.pass(60);
  expect((radio.bytes.stream - before) / 960_000).toBeCloseTo(1, 1);
});

describe('titles', () => {
  test.each([
    ['Wi-Fi', false, 6],
    ['mobile data', true, 2],
  ])('are probed sparingly on %s', async (_name, isOnCellular, probes) => {
    const radio = await playingDirectly();
    radio.isOnCellular = isOnCellular;
    const before = radio.urls.length;
    await radio.pass(120);
    expect([radio.urls.length - before, radio.title]).toEqual([probes, 'Artist A - Song B']);
  });

  test('are cleared when nothing has confirmed them for 3 minutes', async () => {
    const radio = await playingDirectly();
    Object.assign(radio, { isOnCellular: true, isScreenOff: true });
    expect(await radio.timeUntil(() => !radio.title, 300, 0.25)).toBeCloseTo(178, -1);
    radio.isScreenOff = false;
    expect(await radio.timeUntil(() => radio.title)).toBeLessThan(2);
  });

  test('do not outlast a move to an address that has none', async () => {
    const radio = await playingDirectly([station('a', { alternateStreams: [{ url: B }] })]);
    radio.network.change(B, { titleAt: undefined });
    radio.network.change(A, { fault: 'refuses' });
    await radio.pass(5);
    expect([radio.isHearing(B), radio.title]).toEqual([true, undefined]);
  });
});
