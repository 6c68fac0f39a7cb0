import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { clip, id3Tag, originOf } from '../radio/simulator/broadcast';
import { urlOf } from '../radio/simulator/radio';
import { settle, SimulatedPhone, STATION } from './simulated-phone';

const HOURS_3 = 3 * 60 * 60;
const A = urlOf('a');

async function recording(seconds, usual, sinksDo = 'work') {
  const phone = await new SimulatedPhone(usual).launch();
  phone.radio.player.sinksDo = sinksDo;
  await phone.record();
  await phone.pass(seconds);
  return phone;
}

/** The one recording ended for this reason, and holds an unbroken run of whole frames. */
async function expectSaved(phone, reason, durationSec) {
  await settle();
  expect(phone.endings.map((ending) => ending.reason)).toEqual([reason]);
  expect(phone.entries).toMatchObject([{ kind: 'broadcast', title: STATION.name, durationSec }]);
  expect(phone.recorder.store.getState().active).toBeUndefined();

  const file = phone.bytesOf(phone.entries[0].filePath);
  const reader = new FrameReader();
  const frames = reader.push(file);
  const numbers = frames.map((frame) => originOf(frame).liveAt / frame.seconds);
  expect(numbers.filter((number, n) => Math.round(number - numbers[0]) !== n)).toEqual([]);
  expect(Math.round(reader.seconds)).toBe(durationSec);
  expect([phone.entries[0].sizeBytes, frames.length * frames[0].bytes.length]).toEqual([
    file.length,
    file.length,
  ]);
  return frames;
}

test.each(['mp3', 'aac'])(
  '30 s of %s begin with what is heard, and open no connection',
  async (codec) => {
    const phone = await recording(30, {
      codec,
      burstSeconds: 16,
      titleAt: () => 'A - B',
      metaInterval: 333,
    });
    const { stationName, seconds } = phone.recorder.store.getState().active;
    expect([stationName, seconds >= 29]).toEqual(['Ράδιο Α', true]);
    await phone.stop();
    const [first] = await expectSaved(phone, 'stopped', 30);
    expect(originOf(first).liveAt).toBeCloseTo(
      originOf(phone.radio.player.heard[phone.heardBefore]).liveAt,
      1,
    );
    expect(phone.entries[0].filePath).toBe(`${phone.entries[0].id}.${codec}`);
    expect([phone.radio.urls, phone.receivedBytes]).toEqual([[A], 0]);
  },
);

test.each(['mp3', 'aac'])(
  '%s runs on through 100 mended drops, with no repeat and no hole',
  async (codec) => {
    const phone = await recording(0, { codec, kbps: 32 });
    for (let drop = 0; drop < 100; drop++) {
      phone.radio.network.cut(drop % 2 ? 'closed' : 'reset');
      await phone.pass(2.3, 0.1);
    }
    await phone.stop();
    await expectSaved(phone, 'stopped', 230);
    expect(phone.radio.urls).toHaveLength(101);
  },
);

test('a pre-roll with cover art is recorded, and a change of format begins a new file', async () => {
  const preRoll = Buffer.concat([id3Tag(140_000), clip('advert', 6, { sampleRate: 32_000 })]);
  const phone = await recording(10, { preRoll });
  await phone.stop();
  const formats = [...phone.files.keys()].map(
    (name) => new Set(new FrameReader().push(phone.bytesOf(name)).map(({ seconds }) => seconds)),
  );
  expect(formats).toEqual([new Set([0.036]), new Set([0.024])]);
  expect(phone.entries[0].durationSec + phone.entries[1].durationSec).toBe(10);
});

test('in direct play it has a feed of its own, which mends and is counted', async () => {
  const phone = await recording(10, undefined, 'missing');
  phone.radio.network.requests.at(-1).connection.serverEnded('reset', phone.radio.network.now);
  await phone.pass(10.4);
  await phone.stop();
  await expectSaved(phone, 'stopped', 20);
  expect(phone.receivedBytes).toBeGreaterThan(20 * 16_000);
  expect(phone.radio.openUrls).toEqual([A]);
});

test('two recordings in one minute are two files, and only one runs at a time', async () => {
  const phone = await recording(3);
  await phone.recorder.start();
  await phone.stop();
  await phone.record();
  await phone.pass(5);
  await phone.stop();
  expect(phone.entries.map(({ durationSec }) => durationSec).sort()).toEqual([3, 5]);
  expect([...phone.files.keys()].sort()).toEqual(phone.entries.map(({ id }) => `${id}.mp3`).sort());
});

test.each([
  ['next', 'station-changed'],
  ['pause', 'paused'],
  ['stop', 'paused'],
])('%s saves it up to that point, and nothing later', async (command, reason) => {
  const phone = await recording(10);
  phone.radio.playback[command]();
  await phone.pass(5);
  await expectSaved(phone, reason, 10);
});

test('a station that goes away leaves all that was heard of it', async () => {
  const phone = await recording(10);
  phone.radio.network.change(A, { status: 404 });
  await phone.pass(6);
  await expectSaved(phone, 'dropped', 14);
  expect(phone.recorder.store.getState().interrupted.reason).toBe('dropped');
});

test('a tunnel that the connection survives leaves no hole', async () => {
  const phone = await recording(10);
  phone.radio.network.tunnel(7);
  await phone.pass(20);
  await phone.stop();
  await expectSaved(phone, 'stopped', Math.round(30 - phone.radio.gapSeconds));
  expect(phone.radio.gapSeconds).toBeGreaterThan(2);
});

test('it stops at 3 hours, never holding more than seconds of audio', async () => {
  const phone = await recording(0, { codec: 'tiny' });
  await phone.pass(HOURS_3 - 10, 1);
  const written = new FrameReader();
  written.push(phone.bytesOf([...phone.files.keys()][0]));
  expect(written.seconds).toBeGreaterThan(HOURS_3 - 15);
  await phone.pass(20, 1);
  await expectSaved(phone, 'time-limit', HOURS_3);
});

test('it stops below 200 MB free, and will not start again', async () => {
  const phone = await recording(10);
  phone.freeBytes = 200_000_000;
  await phone.pass(10);
  expect(phone.endings).toEqual([]);
  phone.freeBytes -= 1;
  await phone.pass(3);
  await expectSaved(phone, 'low-storage', 22);

  await phone.record();
  expect(phone.endings[1]).toEqual({ reason: 'low-storage', saved: undefined });
  expect(phone.files.size).toBe(1);
});

test('a failed write keeps what was written, even if the row can no longer be saved', async () => {
  const phone = await recording(12);
  Object.assign(phone, { failsWrites: true, failsRows: true });
  await phone.pass(4);
  await expectSaved(phone, 'write-failed', 11);

  phone.failsRows = false;
  await phone.launch();
  expect(await phone.rows()).toMatchObject([{ state: 'saved', durationSec: 11 }]);
});

test.each(['failsWrites', 'failsRows'])(
  '%s from the start leaves nothing behind',
  async (fault) => {
    const phone = await recording(0);
    phone[fault] = true;
    await phone.pass(4);
    expect(phone.endings).toEqual([{ reason: 'write-failed', saved: undefined }]);
    expect([await phone.rows(), phone.files.size]).toEqual([[], 0]);
  },
);

test.each([
  ['HLS', { body: '#EXTM3U\n#EXT-X-VERSION:3\n1.aac' }, 'unsupported'],
  ['Ogg', { body: Buffer.alloc(4096, 'OggS\0') }, 'unsupported'],
  ['a dead station', { status: 404 }, 'not-playing'],
])('%s is refused with its reason', async (_name, server, reason) => {
  const phone = await new SimulatedPhone().launch();
  phone.radio.network.change(A, { ...server, playsAs: urlOf('b') });
  await phone.record();
  await phone.pass(2);
  expect(phone.endings.map((ending) => ending.reason)).toEqual([reason]);
  expect([await phone.rows(), phone.files.size]).toEqual([[], 0]);
});
