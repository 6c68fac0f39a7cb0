import * as fc from 'fast-check';
import { wantsSound } from '@/core/radio/playback-state';
import { SimulatedRadio, station, urlOf } from './simulator/radio';

const STEP = 0.5;
const HLS = 'http://c.example/live.m3u8';
const STATIONS = [
  station('a'),
  station('b', { alternateStreams: [{ url: 'http://b.example/light', bitrateKbps: 48 }] }),
  station('c', { streamUrl: 'http://c.example/listen.pls', alternateStreams: [{ url: HLS }] }),
];
const SERVERS = {
  'http://c.example/listen.pls': { body: `${urlOf('c')}\nhttp://c.example/spare` },
  [HLS]: { body: '#EXT-X-VERSION:3', playsAs: 'http://c.example/segments' },
};
const URLS = [...['a', 'b', 'c'].map(urlOf), 'http://b.example/light', ...Object.keys(SERVERS)];

const ACTIONS = {
  tap: (radio, id) => radio.tap(id),
  press: (radio, command) => radio.playback[command](),
  fault: (radio, url, fault) => radio.network.change(url, { fault }),
  cut: (radio, how) => radio.network.cut(how),
  tunnel: (radio, seconds, fatal) => radio.network.tunnel(seconds, { fatal }),
  setOnline: (radio, isOnline) => radio.setOnline(isOnline),
  quality(radio, quality) {
    radio.quality = quality;
    radio.playback.noteNewQuality();
  },
  sinks: (radio, sinksDo) => (radio.player.sinksDo = sinksDo),
  systemPause: (radio) => (radio.player.isPausedBySystem = true),
};
const action = (name, ...choices) =>
  fc.tuple(fc.constant(name), ...choices.map((values) => fc.constantFrom(...values)));
const steps = fc.array(
  fc.tuple(
    fc.oneof(
      action('tap', ['a', 'b', 'c']),
      action('press', ['toggle', 'next', 'previous', 'pause', 'stop']),
      action('fault', URLS, ['refuses', 'hangs', undefined]),
      action('cut', ['closed', 'reset']),
      action('tunnel', [1, 6, 20], [false, true]),
      action('setOnline', [true, false]),
      action('quality', ['high', 'low']),
      action('sinks', ['work', 'missing', 'refuse', 'are-never-read']),
      action('systemPause'),
    ),
    fc.constantFrom(0, 0, 0, 0.5, 1, 1, 2, 3, 20),
  ),
  { maxLength: 10, size: 'max' },
);

/** Throws plain errors: `expect` would take most of the run's time. */
function checkInvariants({ state, network, player }) {
  const { phase, station: current, retry } = state;
  const toStations = [...network.open].filter(({ url }) => !url.includes('backend'));
  const isOn = wantsSound(phase);
  const broken = {
    'another station is connected': toStations.some(
      ({ url }) => !url.includes(`//${current?.id}.`),
    ),
    'something outlived the wish for sound': !isOn && network.open.size + player.openSinks.size > 0,
    'connections pile up': toStations.length > 3 || network.open.size > 4,
    'sinks pile up': player.openSinks.size > 1,
    'the player is out of step': isOn !== ['waiting', 'loaded'].includes(player.content),
    'the retry count is wrong':
      phase === 'retrying' ? !(retry >= 1 && retry <= 3) : retry !== undefined,
  };
  const fault = Object.keys(broken).find((name) => broken[name]);
  if (fault) throw new Error(`${fault} (${phase})`);
}

async function runSequence(first, sequence) {
  const radio = new SimulatedRadio(STATIONS, { usual: { codec: 'tiny' } });
  for (const [url, server] of Object.entries(SERVERS)) radio.network.change(url, server);
  radio.tap(first);
  for (const [[name, ...details], seconds] of sequence) {
    ACTIONS[name](radio, ...details);
    checkInvariants(radio);
    if (seconds > 0) await radio.pass(seconds, STEP);
    checkInvariants(radio);
  }

  // Once the faults clear it settles by itself, and from wherever it rests one tap gives sound.
  for (const url of URLS) radio.network.server(url).fault = undefined;
  if (radio.network.isDown) radio.setOnline(true);
  radio.playback.tick();
  const isSettled = () => radio.phase === 'playing' || !wantsSound(radio.phase);
  if ((await radio.timeUntil(isSettled, 60, STEP)) > 60) throw new Error(`stuck in ${radio.phase}`);
  const settled = radio.phase;
  radio.player.isPausedBySystem = false;
  if (settled === 'idle') radio.tap('a');
  else radio.playback.resume();
  await radio.timeUntil(isSettled, 60, STEP);
  if (radio.phase !== 'playing') throw new Error(`no way out of ${settled}`);
  radio.playback.stop();
  checkInvariants(radio);
  return radio.shown;
}

test('10,000 random sequences: one station at most, no leak, and always a way out', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('a', 'b', 'c'), steps, async (first, sequence) => {
      for (const state of await runSequence(first, sequence)) seen.add(state);
    }),
    { seed: 1821, numRuns: 10_000 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'stalled',
      'retrying 3',
      'offline',
      'stillTrying',
      'unavailable',
      'paused',
    ]),
  );
});
