import { playing, SimulatedRadio, station, urlOf } from './simulator/radio';

const [A, B] = ['a', 'b'].map(urlOf);
const songAt = (time) => `Artist - Song ${Math.floor((time + 600) / 30)}`;
const TITLED = { usual: { titleAt: songAt } };

/** The seconds for which the title was not that of the sound, at each change. */
async function mistimings(radio, seconds) {
  const wrong = [0];
  for (let step = 0; step < seconds * 10; step++) {
    await radio.pass(0.1, 0.1);
    if (radio.title === songAt(radio.network.now - radio.secondsBehind)) wrong.push(0);
    else wrong[wrong.length - 1] += 0.1;
  }
  return wrong;
}

test('the first title comes with the first sound, with our backend down and the screen off', async () => {
  const radio = new SimulatedRadio([station('a', { source: 'world' })], TITLED);
  Object.assign(radio, { isScreenOff: true, isOnCellular: true });
  radio.network.backend.fault = 'refuses';
  radio.tap('a');
  await radio.timeUntil(() => radio.phase === 'playing');
  expect(radio.title).toBe(songAt(-4));
});

test.each([4, 16])(
  'with a %i s burst, a title changes within 1 s of its song',
  async (burstSeconds) => {
    const radio = await playing(undefined, { usual: { titleAt: songAt, burstSeconds } });
    expect(Math.max(...(await mistimings(radio, 120)))).toBeLessThanOrEqual(1);
  },
);

test('mends and a deepened buffer neither shift a title nor bring an old one back', async () => {
  const trace = { closesAfter: 3.3, gaps: [{ at: 12, seconds: 2 }] };
  const radio = await playing(undefined, { ...TITLED, trace });
  const shown = [];
  radio.titles.store.subscribe(({ track }) => shown.push(track?.rawTitle));
  expect(Math.max(...(await mistimings(radio, 300)))).toBeLessThanOrEqual(1.01);
  expect(shown).toEqual(Array.from({ length: 10 }, (_, n) => songAt(30 * (n + 1))));
});

test('a move to an address without titles clears the song, when its sound begins', async () => {
  const radio = await playing([station('a', { alternateStreams: [{ url: B }] })], TITLED);
  radio.network.change(B, { titleAt: undefined });
  radio.network.change(A, { fault: 'refuses' });
  await radio.pass(2.5);
  expect(radio.title).toBe(songAt(5));
  await radio.pass(3);
  expect([radio.isHearing(B), radio.title]).toEqual([true, undefined]);
});

test('a station that reports no song clears the title', async () => {
  const radio = await playing(undefined, {
    usual: { titleAt: (time) => (time < 10 ? 'A - B' : '') },
  });
  expect(radio.title).toBe('A - B');
  await radio.pass(6);
  expect(radio.title).toBeUndefined();
});

test('a title stays through a pause, and goes at once on Play or another station', async () => {
  const radio = await playing(undefined, TITLED);
  radio.playback.pause();
  expect(radio.title).toBe(songAt(5));
  radio.playback.resume();
  expect(radio.title).toBeUndefined();
  await radio.pass(2);
  radio.tap('b');
  expect(radio.title).toBeUndefined();
});
