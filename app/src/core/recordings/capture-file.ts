import type { Station } from '@greek-radio/domain/models/station';
import type { AudioFrame } from '@greek-radio/domain/stream/frame-reader';
import { joinBytes } from '@greek-radio/domain/stream/join-bytes';
import type { AudioFolder, FileWriter } from './audio-folder';
import type { RecordingLibrary, StoredRecording } from './recording-library';

export interface CapturePorts {
  recordingLibrary: Pick<RecordingLibrary, 'begin' | 'finish'>;
  audioFolder: Pick<AudioFolder, 'create' | 'freeBytes'>;
}

/** A recording's row and its file, which holds frames of one format. */
export class CaptureFile {
  private recording?: StoredRecording;
  private writer?: FileWriter;
  private seconds = 0;

  constructor(
    private readonly station: Station,
    readonly format: Pick<AudioFrame, 'codec' | 'signature'>,
    private readonly ports: CapturePorts,
  ) {}

  async append(frames: readonly AudioFrame[]): Promise<void> {
    const { station, ports } = this;
    this.recording ??= await ports.recordingLibrary.begin({
      kind: 'broadcast',
      title: station.name,
      extension: this.format.codec,
      station,
    });
    this.writer ??= await ports.audioFolder.create(this.recording.filePath);
    await this.writer.append(joinBytes(frames.map(({ bytes }) => bytes)));
    for (const { seconds } of frames) this.seconds += seconds;
  }

  async save(): Promise<StoredRecording | undefined> {
    this.writer?.close();
    return this.recording && this.ports.recordingLibrary.finish(this.recording, this.seconds);
  }
}
