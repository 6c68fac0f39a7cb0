import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { IcyReader } from '@greek-radio/domain/stream/icy-reader';
import { openStream } from '@greek-radio/domain/stream/open-stream';
import type { Transport } from '@greek-radio/domain/stream/transport';
import type { RecordingLibrary, StoredRecording } from './recording-library';
import type { AudioFolder, FileWriter } from './audio-folder';
import { FrameQueue } from './frame-queue';
import { MAX_BROADCAST_SECONDS, MIN_FREE_BYTES, type StopReason } from './limits';

const WRITE_EVERY_SECONDS = 2;
/** Audio further ahead of the clock than this is written anyway, which bounds the memory. */
const MAX_HELD_SECONDS = 60;
const SILENT_CONNECTION_MS = 20_000;
/** With no frame in this many bytes, the stream is neither MP3 nor AAC. */
const BYTES_TO_FIND_FRAME = 64 * 1024;

export interface CapturePorts {
  transport: Transport;
  recordingLibrary: Pick<RecordingLibrary, 'begin' | 'finish'>;
  audioFolder: Pick<AudioFolder, 'create' | 'freeBytes'>;
  now(): number;
  onBytes(count: number): void;
}

export interface CaptureResult {
  reason: StopReason;
  saved?: StoredRecording;
}

/**
 * One broadcast recording, on a connection of its own. That opens with a burst of what the listener
 * is hearing, so it runs ahead of the clock: frames are held back, and written as their time comes.
 */
export class Capture {
  private readonly connection = new AbortController();
  private readonly frames = new FrameReader();
  private readonly queue = new FrameQueue();
  private readonly startedAt: number;
  private heardAt: number;
  private ending?: { reason: StopReason; keptSeconds: number };
  private recording?: StoredRecording;
  private writer?: FileWriter;
  private writing = Promise.resolve();
  private writtenSeconds = 0;
  private hasWriteFailed = false;

  constructor(
    readonly station: Station,
    private readonly ports: CapturePorts,
  ) {
    this.startedAt = this.heardAt = ports.now();
  }

  get elapsedSeconds(): number {
    return Math.max(0, this.ports.now() - this.startedAt) / 1000;
  }

  /** Records until `stop` or a limit, then saves. Never rejects. */
  async run(url: string, onTrack: (track: Track | null) => void): Promise<CaptureResult> {
    // Stopping does not wait for the connection, which may never answer again.
    await new Promise((resolve) => {
      this.connection.signal.addEventListener('abort', resolve);
      this.read(url, onTrack).then(
        (reason) => this.stop(reason),
        () => this.stop('dropped'),
      );
    });
    const { reason, keptSeconds } = this.ending!;
    await this.writeUpTo(keptSeconds);
    const saved = await this.save().catch(() => void (this.hasWriteFailed = true));
    return { reason: this.hasWriteFailed ? 'write-failed' : reason, saved };
  }

  tick(): void {
    if (this.ports.now() - this.heardAt >= SILENT_CONNECTION_MS) this.stop('dropped');
    else if (this.elapsedSeconds >= MAX_BROADCAST_SECONDS) this.stop('time-limit');
  }

  stop(reason: StopReason): void {
    // After a drop, all that arrived is kept: the listener goes on to hear it.
    const keptSeconds = reason === 'dropped' ? Infinity : this.dueSeconds;
    this.ending ??= { reason, keptSeconds };
    this.connection.abort();
  }

  private get dueSeconds(): number {
    return Math.max(this.elapsedSeconds, this.queue.addedSeconds - MAX_HELD_SECONDS);
  }

  private async read(url: string, onTrack: (track: Track | null) => void): Promise<StopReason> {
    const { transport, now, onBytes } = this.ports;
    const { signal } = this.connection;
    if (await this.isStorageLow()) return 'low-storage';
    const stream = await openStream(transport, url, { signal, metadata: true, onBytes });
    if (stream.kind === 'hls' || /ogg|opus/.test(stream.contentType)) return 'unsupported';

    let received = 0;
    const icy = new IcyReader({
      metaInterval: stream.metaInterval,
      station: this.station,
      onAudio: (audio) => this.queue.add(this.frames.push(audio)),
      onMetadata: (track) => track !== undefined && onTrack(track),
    });
    for await (const chunk of stream.body) {
      if (signal.aborted) break;
      const before = this.queue.addedSeconds;
      icy.push(chunk);
      received += chunk.length;
      if (this.queue.addedSeconds > before) this.heardAt = now();
      if (!this.frames.codec && received >= BYTES_TO_FIND_FRAME) return 'unsupported';

      const due = Math.min(this.dueSeconds, this.queue.addedSeconds);
      if (due >= MAX_BROADCAST_SECONDS) return 'time-limit';
      if (due - this.queue.takenSeconds < WRITE_EVERY_SECONDS) continue;
      await this.writeUpTo(due);
      if (await this.isStorageLow()) return 'low-storage';
    }
    return 'dropped';
  }

  private async isStorageLow(): Promise<boolean> {
    return (await this.ports.audioFolder.freeBytes().catch(() => Infinity)) < MIN_FREE_BYTES;
  }

  /** Writes wait for each other, since on a phone they can otherwise change places. */
  private writeUpTo(seconds: number): Promise<void> {
    const bytes = this.queue.takeUpTo(Math.min(seconds, MAX_BROADCAST_SECONDS));
    const { takenSeconds } = this.queue;
    this.writing = this.writing.then(async () => {
      if (bytes.length === 0 || this.hasWriteFailed) return;
      try {
        this.writer ??= await this.createFile();
        await this.writer.append(bytes);
        this.writtenSeconds = takenSeconds;
      } catch {
        this.hasWriteFailed = true;
        this.stop('write-failed');
      }
    });
    return this.writing;
  }

  private async createFile(): Promise<FileWriter> {
    const { station } = this;
    this.recording = await this.ports.recordingLibrary.begin({
      kind: 'broadcast',
      title: station.name,
      extension: this.frames.codec!,
      station,
    });
    return this.ports.audioFolder.create(this.recording.filePath);
  }

  private async save(): Promise<StoredRecording | undefined> {
    this.writer?.close();
    return (
      this.recording && this.ports.recordingLibrary.finish(this.recording, this.writtenSeconds)
    );
  }
}
