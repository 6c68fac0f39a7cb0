import { loggedEvents } from '@/core/platform/event-log';
import { shuffled } from '@/core/videos/video-queue';
import { VideoSession } from '@/core/videos/video-session';

const videos = [...'abcdefgh'].map((videoId) => ({ videoId, title: videoId }));
const queue = { list: 'videos', videos };
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

function open() {
  const world = { isConnected: true };
  const ports = {
    withSound: jest.fn((start) => start()),
    onSkipped: jest.fn(),
    checkConnection: () =>
      new Promise((resolve, reject) => setTimeout(world.isConnected ? resolve : reject, 200)),
  };
  const session = new VideoSession(ports);
  const now = () => session.store.getState();
  const sent = [];
  session.store.subscribe(({ page }, before) => {
    if (page !== before.page) page?.commands.subscribe((command) => sent.push(command));
  });
  function pageSays(state, fields) {
    const { page, video } = now();
    // The page knows a video's length only while it has the video open.
    const duration = state === 'failed' || state === 'loading' ? 0 : 240;
    const status = { key: page.key, videoId: video?.videoId ?? '', state, embedded: false };
    page.receive(JSON.stringify({ ...status, position: 0, duration, ...fields }));
  }
  async function fail(times = 1) {
    for (let failure = 0; failure < times; failure++) {
      pageSays('loading');
      pageSays('failed', { cause: 'media error 4' });
      await pass(200);
    }
  }
  session.warmUp();
  pageSays('idle');
  const shown = () => [now().video?.videoId, now().state];
  return { session, world, ports, sent, now, pageSays, fail, shown };
}

/** Play all, with the first video stopped at 2:45 for want of a network. */
async function openAndLoseNetwork() {
  const player = open();
  player.session.playAll(queue);
  player.pageSays('playing', { position: 165 });
  player.world.isConnected = false;
  await player.fail();
  player.sent.length = 0;
  return player;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('videos follow one another on one page, and the last one stays ended', () => {
  const { session, now, pageSays, shown } = open();
  const { page } = now();
  session.play(videos[6], queue);
  pageSays('ended');
  pageSays('ended', { videoId: 'g' });
  expect(shown()).toEqual(['h', 'loading']);
  pageSays('ended');
  expect(shown()).toEqual(['h', 'ended']);
  expect(now().page).toBe(page);
});

test('a broken video that was tapped stays; play all skips five in a row and then stops', async () => {
  const { session, ports, fail, shown } = open();
  session.play(videos[0], queue);
  await fail(2);
  expect(shown()).toEqual(['a', 'failed']);
  expect(loggedEvents().at(-1).text).toBe('The video player failed: media error 4');

  session.playAll(queue);
  await fail(12);
  expect(shown()).toEqual(['f', 'failed']);
  expect(ports.onSkipped).toHaveBeenCalledTimes(5);
});

test('gaps that are over before they are noticed cost no skip, but a flaw in the file does', async () => {
  const { session, sent, pageSays, fail, shown } = open();
  session.playAll(queue);
  for (const position of [30, 60, 90]) {
    pageSays('playing', { position });
    await fail();
    expect(sent.at(-1)).toEqual({ type: 'load', videoId: 'a', from: position });
  }
  pageSays('playing', { position: 90.2 });
  await fail();
  expect(shown()).toEqual(['b', 'loading']);
});

describe('with the network gone at 2:45', () => {
  const GO_ON = [{ type: 'load', videoId: 'a', from: 165 }];

  test('it waits, and goes on from there by itself', async () => {
    const { world, sent, shown } = await openAndLoseNetwork();
    await pass(4 * 60_000);
    expect(shown()).toEqual(['a', 'waiting']);
    world.isConnected = true;
    await pass(2500);
    expect(sent).toEqual(GO_ON);
  });

  test('it goes on at once when the phone says that the network is back', async () => {
    const { session, world, sent } = await openAndLoseNetwork();
    world.isConnected = true;
    session.noteOnline();
    expect(sent).toEqual(GO_ON);
    await pass(10_000);
    expect(sent).toEqual(GO_ON);
  });

  test('after five minutes only Retry starts it, still from there', async () => {
    const { session, world, sent, shown } = await openAndLoseNetwork();
    await pass(5 * 60_000);
    world.isConnected = true;
    await pass(10_000);
    session.noteOnline();
    expect([shown(), sent]).toEqual([['a', 'failed'], []]);
    session.resume();
    expect(sent).toEqual(GO_ON);
  });

  test.each(['pause', 'close'])('%s ends the wait', async (action) => {
    const { session, world, sent } = await openAndLoseNetwork();
    session[action]();
    world.isConnected = true;
    session.noteOnline();
    await pass(10_000);
    expect(sent.filter(({ type }) => type === 'load')).toEqual([]);
  });
});

test('a shuffled queue keeps its order when its list grows', () => {
  const { session, now } = open();
  session.playAll(shuffled({ ...queue, videos: videos.slice(2) }));
  const order = now().queue.videos;
  session.follow(queue);
  expect(now().queue.videos.slice(0, 6)).toEqual(order);
  expect(new Set(now().queue.videos)).toEqual(new Set(videos));
});

test('a page that starts after a pause, or by a headset, is paused again', () => {
  const { session, ports, sent, pageSays, shown } = open();
  session.play(videos[0], queue);
  session.pause();
  pageSays('loading');
  pageSays('paused');
  pageSays('playing');
  expect(sent.map(({ type }) => type)).toEqual(['load', 'pause', 'pause', 'pause']);
  expect(shown()).toEqual(['a', 'paused']);
  expect(ports.withSound).toHaveBeenCalledTimes(1);
});

test('a quick Pause and Play is not undone by the late report of the pause', () => {
  const { session, sent, pageSays, shown } = open();
  session.play(videos[0], queue);
  pageSays('playing');
  session.pause();
  session.resume();
  pageSays('paused');
  pageSays('playing');
  expect(sent.map(({ type }) => type)).toEqual(['load', 'pause', 'play']);
  expect(shown()).toEqual(['a', 'playing']);
});

test('closing takes away a page that could not yet be told to stop', () => {
  const { session, now } = open();
  session.coolDown();
  session.play(videos[0], queue);
  expect(now().page.path).toContain('videoId=a');
  session.close();
  expect(now().page).toBeUndefined();
});
