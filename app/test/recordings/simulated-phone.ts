// The recorder and its list on a simulated clock, disk and station, with real SQLite.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { createStore } from 'zustand';
import { RecordingLibrary } from '@/core/recordings/recording-library';
import { BroadcastRecorder } from '@/core/recordings/broadcast-recorder';
import { openUserDatabase } from '@/core/platform/storage/user-database';
import { closeAfterTest } from '../support/opened';

export const STATION = { id: 'a', name: 'Ράδιο Α', country: 'GR' };
export const BURST_SECONDS = 4;
const never = () => new Promise(() => undefined);
export const settle = () =>
  new Promise((resolve) => globalThis.outside.timers.setImmediate(resolve));

export function tuneFrames(file) {
  return new FrameReader().push(readFileSync(join(__dirname, '../../../data/standin', file)));
}

/** One connection. Like a phone's at worst, it goes on waiting after it is aborted. */
class Connection {
  chunks = [];
  send(chunk) {
    this.chunks.push(chunk);
    this.wake?.();
  }
  async *[Symbol.asyncIterator]() {
    for (;;) {
      while (this.chunks.length === 0) await new Promise((resolve) => (this.wake = resolve));
      const chunk = this.chunks.shift();
      if (chunk === 'end') return;
      if (chunk === 'reset') throw new Error('Connection reset');
      yield chunk;
    }
  }
}

export class SimulatedPhone {
  now = 1_000_000;
  /** Each file's pieces. */
  files = new Map();
  freeBytes = 10_000_000_000;
  failsWrites = false;
  failsRows = false;
  /** The app is killed just before its step with this number. Steps are writes to disk or rows. */
  killAt = Infinity;
  steps = 0;
  endings = [];
  tracks = [];
  receivedBytes = 0;

  constructor({ tune = 'tune-128.mp3', headers = { 'content-type': 'audio/mpeg' } } = {}) {
    Object.assign(this, { tune: tuneFrames(tune), headers, database: openUserDatabase() });
    closeAfterTest(async () => (await this.database).closeAsync());
  }

  get entries() {
    return this.recordings.store.getState().entries;
  }
  get isKilled() {
    return this.steps > this.killAt;
  }
  rows = async () => (await this.database).getAllAsync('SELECT * FROM recordings');
  bytesOf = (name) => Buffer.concat(this.files.get(name) ?? []);

  async launch() {
    const step =
      (work) =>
      async (...args) =>
        this.steps++ >= this.killAt ? never() : work(...args);
    const real = await this.database;
    const database = {
      getAllAsync: (sql) => real.getAllAsync(sql),
      runAsync: step((...args) => {
        if (this.failsRows) throw new Error('database or disk is full');
        return real.runAsync(...args);
      }),
    };
    const append = (name, bytes) => {
      if (this.failsWrites) throw new Error('No space left on device');
      this.files.get(name).push(bytes);
    };
    this.folder = {
      freeBytes: async () => this.freeBytes,
      create: step((name) => {
        this.files.set(name, []);
        return { append: step((bytes) => append(name, bytes)), close() {} };
      }),
      adopt: step((_uri, name) => this.files.set(name, [Buffer.from('a voice')])),
      size: async (name) =>
        (this.files.get(name) ?? []).reduce((sum, { length }) => sum + length, 0),
      read: (name) => this.files.get(name),
      remove: step((name) => this.files.delete(name)),
    };
    this.playback = createStore(() => ({ phase: 'playing', station: STATION, address: {} }));
    this.titles = createStore(() => ({}));
    this.recordings = new RecordingLibrary(Promise.resolve(database), this.folder);
    this.recorder = new BroadcastRecorder({
      recordingLibrary: this.recordings,
      audioFolder: this.folder,
      playback: { store: this.playback },
      titles: {
        store: this.titles,
        feed: () => ({ report: (track) => this.tracks.push(track), close() {} }),
      },
      access: { rawUrl: () => 'http://radio.example/live' },
      transport: async (url, { signal }) => {
        this.signal = signal;
        return { status: 200, url, header: (name) => this.headers[name], body: this.connection };
      },
      now: () => this.now,
      onBytes: (count) => (this.receivedBytes += count),
    });
    this.recorder.ended.subscribe((result) => this.endings.push(result));
    await this.recordings.recovered;
    return this;
  }

  /** Taps Record. The station answers with its burst, from the middle of a frame. */
  async record({ isSilent = false } = {}) {
    Object.assign(this, { connection: new Connection(), sentSeconds: 0, sentFrames: 0 });
    this.startedAt = this.now;
    void this.recorder.start();
    if (!isSilent) {
      this.connection.send(this.tune.at(-1).bytes.subarray(100));
      this.sendUpTo(BURST_SECONDS);
    }
    await settle();
  }

  sendUpTo(seconds) {
    const frames = [];
    while (this.sentSeconds < seconds) {
      const frame = this.tune[this.sentFrames++ % this.tune.length];
      this.sentSeconds += frame.seconds;
      frames.push(frame.bytes);
    }
    this.connection.send(Buffer.concat(frames));
  }

  async pass(seconds, { stride = 1, isSilent = false } = {}) {
    for (let passed = 0; passed < seconds; passed += stride) {
      this.now += stride * 1000;
      if (!isSilent) this.sendUpTo((this.now - this.startedAt) / 1000 + BURST_SECONDS);
      await settle();
      this.recorder.tick();
    }
    await settle();
  }

  async stop() {
    this.recorder.stop();
    await settle();
  }
}
