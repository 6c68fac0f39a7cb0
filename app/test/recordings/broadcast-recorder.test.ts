import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { BURST_SECONDS, settle, SimulatedPhone, STATION } from './simulated-phone';

const HOURS_3 = 3 * 60 * 60;

async function recording(seconds, options) {
  const phone = await new SimulatedPhone(options).launch();
  await phone.record();
  await phone.pass(seconds);
  return phone;
}

/** The one recording ended for this reason, and holds exactly the station's first frames. */
async function expectSaved(phone, reason, durationSec) {
  await settle();
  expect(phone.endings.map((ending) => ending.reason)).toEqual([reason]);
  expect(phone.entries).toMatchObject([{ kind: 'broadcast', title: STATION.name, durationSec }]);
  expect(phone.signal.aborted).toBe(true);
  expect(phone.recorder.store.getState().active).toBeUndefined();

  const file = phone.bytesOf(phone.entries[0].filePath);
  const reader = new FrameReader();
  const frames = reader.push(file).map((_, index) => phone.tune[index % phone.tune.length].bytes);
  expect(file.equals(Buffer.concat(frames))).toBe(true);
  expect(Math.round(reader.seconds)).toBe(durationSec);
  expect(phone.entries[0].sizeBytes).toBe(file.length);
}

test('30 s of recording keeps the opening burst and is cut to 30 s', async () => {
  const phone = await recording(30);
  expect(phone.recorder.store.getState().active).toEqual({ stationName: 'Ράδιο Α', seconds: 30 });
  await phone.stop();
  await expectSaved(phone, 'stopped', 30);
  expect(phone.entries[0].filePath).toBe(`${phone.entries[0].id}.mp3`);
  expect(phone.receivedBytes).toBeGreaterThan(34 * 16_000);
});

test('an audio/aacp stream is saved as .aac, from a frame', async () => {
  const phone = await recording(5, {
    tune: 'tune-64.aac',
    headers: { 'content-type': 'audio/aacp' },
  });
  await phone.stop();
  await expectSaved(phone, 'stopped', 5);
  expect(phone.entries[0].filePath).toMatch(/\.aac$/);
});

test('metadata every 16 bytes, split across chunks, leaves exactly the audio', async () => {
  const headers = { 'content-type': 'audio/mpeg', 'icy-metaint': '16' };
  const phone = await new SimulatedPhone({ headers }).launch();
  await phone.record({ isSilent: true });
  const audio = Buffer.concat(phone.tune.slice(0, 80).map(({ bytes }) => bytes));
  const title = Buffer.from("\x02StreamTitle='A - B';".padEnd(33, '\0'));
  const parts = [];
  for (let at = 0; at < audio.length; at += 16) {
    parts.push(audio.subarray(at, at + 16));
    if (at + 16 <= audio.length) parts.push(at % 1600 === 0 ? title : Buffer.of(0));
  }
  const stream = Buffer.concat(parts);
  for (let at = 0; at < stream.length; at += 23)
    phone.connection.send(stream.subarray(at, at + 23));
  phone.connection.send('end');
  await settle();

  await expectSaved(phone, 'dropped', 2);
  expect(phone.bytesOf(phone.entries[0].filePath).equals(audio)).toBe(true);
  expect(phone.tracks[0]).toMatchObject({ artist: 'A', title: 'B' });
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
  ['station-changed', { phase: 'connecting', station: { id: 'b' } }, 10],
  ['paused', { phase: 'paused' }, 10],
  ['paused', { phase: 'idle', station: undefined }, 10],
  ['dropped', { phase: 'retrying' }, 10 + BURST_SECONDS],
  ['dropped', { phase: 'offline' }, 10 + BURST_SECONDS],
])('%s (%j) saves it up to that point, and nothing later', async (reason, change, seconds) => {
  const phone = await recording(10);
  phone.playback.setState(change);
  await phone.pass(5);
  await expectSaved(phone, reason, seconds);
});

test.each(['end', 'reset'])('a connection that meets its %s keeps all it brought', async (how) => {
  const phone = await recording(10);
  phone.connection.send(how);
  await expectSaved(phone, 'dropped', 10 + BURST_SECONDS);
  expect(phone.recorder.store.getState().interrupted.reason).toBe('dropped');
});

test('a short stall is outlasted, and a connection that stays silent is given up', async () => {
  const phone = await recording(10);
  phone.playback.setState({ phase: 'stalled' });
  await phone.pass(5, { isSilent: true });
  await phone.pass(5);
  await phone.pass(20, { isSilent: true });
  await expectSaved(phone, 'dropped', 20 + BURST_SECONDS);
});

test('it stops at 3 hours, never holding more than seconds of audio', async () => {
  const phone = await new SimulatedPhone({ tune: 'tune-32.aac' }).launch();
  await phone.record();
  await phone.pass(HOURS_3 - 10, { stride: 10 });
  const [name] = phone.files.keys();
  expect(phone.endings).toEqual([]);
  expect(phone.receivedBytes - (await phone.folder.size(name))).toBeLessThan(10 * 4500);
  await phone.pass(20, { stride: 10 });
  await expectSaved(phone, 'time-limit', HOURS_3);
});

test('a server that sends far ahead of the clock is written out, not held', async () => {
  const phone = await recording(0);
  phone.sendUpTo(300);
  await settle();
  await phone.stop();
  await expectSaved(phone, 'stopped', 240);
});

test('it stops below 200 MB free, and will not start again', async () => {
  const phone = await recording(10);
  phone.freeBytes = 200_000_000;
  await phone.pass(10);
  phone.freeBytes -= 1;
  await phone.pass(2);
  await expectSaved(phone, 'low-storage', 22);

  await phone.record();
  expect(phone.endings[1]).toEqual({ reason: 'low-storage', saved: undefined });
  expect(phone.files.size).toBe(1);
});

test('a failed write keeps what was written, even if the row can no longer be saved', async () => {
  const phone = await recording(10);
  Object.assign(phone, { failsWrites: true, failsRows: true });
  await phone.pass(4);
  await expectSaved(phone, 'write-failed', 10);

  phone.failsRows = false;
  await phone.launch();
  expect(await phone.rows()).toMatchObject([{ state: 'saved', durationSec: 10 }]);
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

test('what cannot be recorded is refused with its reason', async () => {
  const phone = await new SimulatedPhone().launch();
  phone.titles.setState({ stream: { format: 'hls' } });
  await phone.record();
  phone.titles.setState({ stream: undefined });
  for (const [type, body] of [
    ['application/ogg', Buffer.alloc(4096, 'OggS\0')],
    ['audio/flac', Buffer.alloc(70_000, 1)],
  ]) {
    phone.headers = { 'content-type': type };
    await phone.record({ isSilent: true });
    phone.connection.send(body);
    await settle();
  }
  phone.playback.setState({ phase: 'paused' });
  await phone.record();

  const reasons = phone.endings.map(({ reason }) => reason);
  expect(reasons).toEqual(['unsupported', 'unsupported', 'unsupported', 'not-playing']);
  expect([await phone.rows(), phone.files.size]).toEqual([[], 0]);
});

test('a web page is never recorded', async () => {
  const phone = await new SimulatedPhone({ headers: { 'content-type': 'text/html' } }).launch();
  await phone.record({ isSilent: true });
  phone.connection.send(Buffer.from('<!doctype html><html>'.padEnd(4096)));
  await settle();
  expect(phone.endings).toEqual([{ reason: 'dropped', saved: undefined }]);
});
