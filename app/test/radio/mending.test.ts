import { forcedSilence, makeTraces, TRACE_SECONDS } from '../../../bench/networks/traces';
import { clip, id3Tag, numberedAudio } from './simulator/broadcast';
import { playing, SimulatedRadio, urlOf } from './simulator/radio';

const A = urlOf('a');

function expectSeamless(radio) {
  expect(radio.shown).toEqual(['connecting', 'playing']);
  expect(radio.gapSeconds).toBeCloseTo(0);
  expect(radio.jumps).toEqual([]);
}

test.each([15, 20])(
  'a server that closes every %i s gives no gap, and nothing twice',
  async (closesAfter) => {
    const radio = await playing(undefined, { trace: { closesAfter } });
    await radio.pass(110);
    expectSeamless(radio);
    expect(radio.urls.length).toBe(Math.ceil(120 / (closesAfter + 0.5)));
  },
);

test.each(['mp3', 'aac'])(
  '100 drops of every kind leave %s with no repeat and no hole',
  async (codec) => {
    const radio = await playing(undefined, { usual: { codec, kbps: 32, rhythmSeconds: 0.4 } });
    const drops = [
      () => radio.network.cut('closed'),
      () => radio.network.cut('reset'),
      () => radio.network.tunnel(0.5, { fatal: true }),
    ];
    for (let drop = 0; drop < 100; drop++) {
      drops[drop % 3]();
      await radio.pass(4.1 + (drop % 7) / 10, 0.1);
    }
    expectSeamless(radio);
    expect(radio.urls).toHaveLength(101);
  },
);

test('silence in the broadcast, where frames are all alike, does not fool the splice', async () => {
  const numbered = numberedAudio(A);
  const isPause = (index) => index % 60 < 25;
  const audio = { ...numbered, frame: (index) => numbered.frame(isPause(index) ? 0 : index) };
  const radio = await playing(undefined, { usual: { audio } });
  for (let drop = 0; drop < 40; drop++) {
    radio.network.cut('closed');
    await radio.pass(2.35);
  }
  const words = radio.player.heard
    .map(({ bytes }) => Number(Buffer.from(bytes).toString('latin1', 12, 21)))
    .filter(Boolean);
  expect(words.length).toBeGreaterThan(2000);
  const follows = (index, last) => index === last + (isPause(last + 1) ? 26 : 1);
  expect(words.filter((index, n) => n > 0 && !follows(index, words[n - 1]))).toEqual([]);
});

test('a station that loops its audio is not taken for a repeat after an outage', async () => {
  const numbered = numberedAudio(A);
  const audio = { ...numbered, frame: (index) => numbered.frame(index % 1000) };
  const radio = await playing(undefined, { usual: { audio } });
  await radio.pass(40);
  radio.network.change(A, { fault: 'refuses' });
  await radio.pass(8);
  radio.network.change(A, { fault: undefined });
  expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThan(3.5);
});

test('a server that sends every 5 s is soon left alone', async () => {
  const radio = await playing(undefined, { usual: { rhythmSeconds: 5, burstSeconds: 8 } });
  const early = radio.urls.length;
  await radio.pass(120);
  expectSeamless(radio);
  expect([radio.urls.length, radio.openUrls.length]).toEqual([early, 1]);
});

test.each([true, false])(
  'a change of network moves to a new connection unheard (the old one dies: %s)',
  async (dies) => {
    const radio = await playing();
    if (dies) radio.network.tunnel(0.01, { fatal: true });
    radio.setOnline(true);
    await radio.pass(10);
    expectSeamless(radio);
    expect(radio.network.requests.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  },
);

test('an old connection that wakes deepens the buffer, and hides the next tunnels', async () => {
  const radio = await playing();
  radio.network.tunnel(11);
  await radio.pass(26);
  const afterFirst = radio.gapSeconds;
  for (const seconds of [6, 3, 7]) {
    radio.network.tunnel(seconds);
    await radio.pass(26);
  }
  expect([radio.gapSeconds - afterFirst, radio.jumps]).toEqual([expect.closeTo(0), []]);
  expect(radio.network.requests[0].isOpen).toBe(true);
});

test('the listener is never more than 35 s behind, however large the burst', async () => {
  const radio = await playing(undefined, { usual: { burstSeconds: 64, kbps: 32 } });
  expect(radio.secondsBehind).toBeLessThanOrEqual(35);
});

describe.each([true, false])('a pre-roll (on a phone: %s)', (isPhone) => {
  test.each([
    ['at another sample rate', clip('advert', 6, { sampleRate: 32_000 })],
    ['in another codec', clip('advert', 6, { codec: 'aac' })],
    ['with 140 KB of cover art', Buffer.concat([id3Tag(140_000), clip('advert', 6)])],
  ])('%s leads to the broadcast, and is not heard again after a drop', async (_name, preRoll) => {
    const radio = await playing(undefined, { usual: { preRoll }, isPhone });
    expect(radio.isHearing(A)).toBe(true);
    radio.network.cut('reset');
    await radio.pass(30);
    expect(radio.secondsHeardOf('advert')).toBeCloseTo(6, 0);
    expect([radio.shown, radio.jumps.length, radio.player.isDirect]).toEqual([
      ['connecting', 'playing'],
      1,
      false,
    ]);
    expect(radio.gapSeconds).toBeLessThan(isPhone ? 0.3 : 0.01);
  });
});

test('one connection brings it all, and its bytes are the count', async () => {
  const radio = await playing(undefined, { usual: { titleAt: () => 'Artist A - Song B' } });
  await radio.pass(50);
  expect([radio.title, radio.urls]).toEqual(['Artist A - Song B', [A]]);
  expect(radio.bytes).toEqual({ stream: radio.network.requests[0].receivedBytes, title: 0 });
});

test('hours of listening hold no more than the first minutes', async () => {
  const titleAt = (time) => `Artist - Song ${Math.floor(time / 60)}`;
  const radio = await playing(undefined, { usual: { codec: 'tiny', titleAt, metaInterval: 96 } });
  await radio.pass(3 * 3600, 1);
  const { tape } = radio.playback.listening;
  expect(tape.end - tape.frames[0].at).toBeLessThan(140);
  expect(tape.titleAt(3600)).toBeNull();
  expect(radio.player.mostHeld).toBeLessThan(10);
});

test("the benchmark's traces end in sound, with little silence and good manners", async () => {
  let avoidable = 0;
  for (const trace of makeTraces(7).filter(({ slowdown }) => !slowdown)) {
    const radio = new SimulatedRadio(undefined, { trace, usual: { kbps: 32 } });
    radio.tap('a');
    await radio.pass(TRACE_SECONDS, 0.1);
    avoidable += TRACE_SECONDS - radio.soundSeconds - forcedSilence(trace);
    const times = radio.network.requests.map(({ at }) => at);
    expect(Math.min(...times.slice(1).map((at, n) => at - times[n]))).toBeGreaterThan(0.99);
    expect(radio.network.link.mostOpen).toBeLessThanOrEqual(3);
    expect([trace.id, radio.phase, radio.jumps.filter((jump) => jump < 0)]).toEqual([
      trace.id,
      'playing',
      [],
    ]);
  }
  expect(avoidable).toBeLessThan(100);
});
