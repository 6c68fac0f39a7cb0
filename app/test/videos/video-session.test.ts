import { VideoSession } from '@/core/videos/video-session';

const queue = [...'abcdefgh'].map((videoId) => ({ videoId, title: videoId }));

function open() {
  const ports = { takeSound: jest.fn(), onSkipped: jest.fn() };
  const session = new VideoSession(ports);
  const now = () => session.store.getState();
  const sent = [];
  session.store.subscribe(({ page }, before) => {
    if (page !== before.page) page?.commands.subscribe(({ type }) => sent.push(type));
  });
  function pageSays(state, videoId = now().video?.videoId ?? '') {
    const { key } = now().page;
    const status = { key, videoId, state, embedded: false, position: 0, duration: 9 };
    now().page.receive(JSON.stringify(status));
  }
  return { session, ports, sent, now, pageSays, shown: () => [now().video?.videoId, now().state] };
}

test('videos follow one another on one page, and the last one stays ended', () => {
  const { session, now, pageSays, shown } = open();
  session.warmUp();
  pageSays('idle');
  const { page } = now();
  session.play(queue[6], queue);
  pageSays('ended');
  pageSays('ended', 'g');
  expect(shown()).toEqual(['h', 'loading']);
  pageSays('ended');
  expect(shown()).toEqual(['h', 'ended']);
  expect(now().page).toBe(page);
});

test('a failure waits for the viewer; play all skips five in a row and then stops', () => {
  const { session, ports, pageSays, shown } = open();
  session.play(queue[0], queue);
  pageSays('failed');
  expect(shown()).toEqual(['a', 'failed']);

  session.playAll(queue);
  for (let failure = 0; failure < 6; failure++) pageSays('failed');
  expect(shown()).toEqual(['f', 'failed']);
  expect(ports.onSkipped).toHaveBeenCalledTimes(5);
});

test('a page that starts after a pause, or by a headset, is paused again', () => {
  const { session, ports, sent, pageSays, shown } = open();
  session.play(queue[0], queue);
  session.pause();
  pageSays('loading');
  pageSays('paused');
  pageSays('playing');
  expect(sent).toEqual(['pause', 'pause']);
  expect(shown()).toEqual(['a', 'paused']);
  expect(ports.takeSound).toHaveBeenCalledTimes(1);
});

test('a quick Pause and Play is not undone by the late report of the pause', () => {
  const { session, sent, pageSays, shown } = open();
  session.play(queue[0], queue);
  pageSays('playing');
  session.pause();
  session.resume();
  pageSays('paused');
  pageSays('playing');
  expect(sent).toEqual(['pause', 'play']);
  expect(shown()).toEqual(['a', 'playing']);
});

test('closing takes away a page that could not yet be told to stop', () => {
  const { session, now } = open();
  session.play(queue[0], queue);
  session.close();
  expect(now().page).toBeUndefined();
});
