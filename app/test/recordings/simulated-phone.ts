// The recorder and its list on a simulated clock, disk and station, with real SQLite.
import { RecordingLibrary } from '@/core/recordings/recording-library';
import { BroadcastRecorder } from '@/core/recordings/broadcast-recorder';
import { openUserDatabase } from '@/core/platform/storage/user-database';
import { SimulatedRadio, station } from '../radio/simulator/radio';
import { closeAfterTest } from '../support/opened';

export const STATION = station('a', { name: 'Ράδιο Α' });
const never = () => new Promise(() => undefined);
export const settle = () =>
  new Promise((resolve) => globalThis.outside.timers.setImmediate(resolve));

export class SimulatedPhone {
  /** Each file's pieces. */
  files = new Map();
  freeBytes = 10_000_000_000;
  failsWrites = false;
  failsRows = false;
  /** The app is killed just before its step with this number. Steps are writes to disk or rows. */
  killAt = Infinity;
  steps = 0;
  endings = [];
  receivedBytes = 0;

  /** `usual` describes the stations' servers. */
  constructor(usual) {
    Object.assign(this, { usual, database: openUserDatabase() });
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
    this.radio = new SimulatedRadio([STATION, station('b')], { usual: this.usual });
    this.recordings = new RecordingLibrary(Promise.resolve(database), this.folder);
    this.recorder = new BroadcastRecorder({
      recordingLibrary: this.recordings,
      audioFolder: this.folder,
      playback: this.radio.playback,
      ...this.radio.feedPorts,
      onBytes: (count) => (this.receivedBytes += count),
    });
    this.recorder.ended.subscribe((result) => this.endings.push(result));
    this.radio.ticks.subscribe(() => this.recorder.tick());
    await this.recordings.recovered;
    return this;
  }

  /** Taps Record, after starting the station if nothing is chosen. */
  async record() {
    if (this.radio.phase === 'idle') {
      this.radio.tap('a');
      await this.pass(5);
    }
    this.heardBefore = this.radio.player.heard.length;
    void this.recorder.start();
    await settle();
  }

  async pass(seconds, step) {
    await this.radio.pass(seconds, step);
    await settle();
  }

  async stop() {
    this.recorder.stop();
    await settle();
  }
}
