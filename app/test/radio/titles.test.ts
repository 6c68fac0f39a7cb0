import { Titles } from '@/core/radio/titles/titles';
import { station } from './simulated-radio';

const song = (title) => ({ artist: 'X', title, rawTitle: `X - ${title}` });
const flush = async () => {
  for (let turn = 0; turn < 6; turn++) await Promise.resolve();
};

/** `onAir` is what a probe reads, and `backend` what the backend knows. */
function setUp({ source = 'curated', ...start } = {}) {
  const world = { now: 1e6, onAir: song('One'), offersTitles: true, probes: 0, asks: 0, ...start };
  const titles = new Titles({
    now: () => world.now,
    isOnCellular: () => Boolean(world.cellular),
    isScreenOff: () => Boolean(world.screenOff),
    async probe() {
      world.probes++;
      const { onAir: track, offersTitles } = world;
      await world.probeDelay;
      if (world.probeFails) throw new Error('refused');
      return { format: 'mp3', bitrateKbps: 128, offersTitles, track };
    },
    async askBackend() {
      world.asks++;
      if (world.backend instanceof Error) throw world.backend;
      return world.backend;
    },
  });
  return Object.assign(world, {
    titles,
    shown: () => titles.store.getState().track?.title,
    async enter(phase, id = 'a') {
      const address = { url: `http://${id}.example/live`, index: 0 };
      titles.follow({ phase, retry: 0, station: station(id, { source }), address });
      await flush();
    },
    async start(id) {
      await world.enter('connecting', id);
      await world.enter('playing', id);
    },
    async pass(seconds) {
      for (let second = 0; second < seconds; second++) {
        world.now += 1000;
        titles.tick();
        await flush();
      }
    },
  });
}
const known = (title, updatedAt = '2027-01-01T10:00:00Z') => ({ ...song(title), updatedAt });

test('the first title comes from one probe, before any sound', async () => {
  const radio = setUp();
  await radio.enter('connecting');
  expect([radio.shown(), radio.probes, radio.asks]).toEqual(['One', 1, 0]);
});

test.each([
  [false, 12],
  [true, 4],
])(
  'with the backend (screen off: %s) a minute costs %i asks and no probe',
  async (screenOff, asks) => {
    const radio = setUp({ backend: known('One'), screenOff });
    await radio.start();
    radio.backend = known('Two', '2027-01-01T10:03:00Z');
    await radio.pass(60);
    expect([radio.shown(), radio.probes - 1, radio.asks - 1]).toEqual(['Two', 0, asks]);
  },
);

test.each([
  ['a world station on Wi-Fi', { source: 'world' }, 6],
  ['a backend that is down', { backend: new Error('down') }, 6],
  ['mobile data', { cellular: true }, 2],
  ['mobile data with the screen off', { cellular: true, screenOff: true }, 0],
  ['a station with no metadata', { offersTitles: false, onAir: undefined }, 0],
])('two minutes of probing with %s', async (_name, situation, probes) => {
  const radio = setUp(situation);
  await radio.start();
  await radio.pass(120);
  expect(radio.probes - 1).toBe(probes);
});

test('a failed read keeps the title, and a station that reports no song clears it', async () => {
  const radio = setUp();
  await radio.start();
  radio.probeFails = true;
  await radio.pass(25);
  expect(radio.shown()).toBe('One');
  Object.assign(radio, { probeFails: false, onAir: null });
  await radio.pass(20);
  expect(radio.titles.store.getState().track).toBeNull();
});

test('a change of station clears the title, and drops a late one', async () => {
  const radio = setUp();
  await radio.start();
  let answer;
  radio.probeDelay = new Promise((resolve) => (answer = resolve));
  await radio.pass(20);
  Object.assign(radio, { onAir: undefined, probeDelay: undefined });
  await radio.enter('connecting', 'b');
  answer();
  await flush();
  expect(radio.shown()).toBeUndefined();
});

test('an older title never replaces a newer one', async () => {
  let answer;
  const probeDelay = new Promise((resolve) => (answer = resolve));
  const radio = setUp({ probeDelay, backend: known('Two', '2027-01-01T10:03:00Z') });
  await radio.start();
  answer();
  await flush();
  expect(radio.shown()).toBe('Two');
  radio.backend = known('One');
  await radio.pass(10);
  expect(radio.shown()).toBe('Two');
});

test('nothing is fetched while paused, and a long pause forgets the song', async () => {
  const radio = setUp();
  await radio.start();
  await radio.enter('paused');
  const before = [radio.probes, radio.asks];
  await radio.pass(600);
  expect([radio.probes, radio.asks]).toEqual(before);
  radio.probeFails = true;
  await radio.enter('connecting');
  expect(radio.shown()).toBeUndefined();
});

test("a recording's connection replaces every other source", async () => {
  const radio = setUp();
  await radio.start();
  const feed = radio.titles.feed();
  feed.report(song('Two'));
  await radio.pass(60);
  expect([radio.shown(), radio.probes, radio.asks]).toEqual(['Two', 1, 1]);
});
