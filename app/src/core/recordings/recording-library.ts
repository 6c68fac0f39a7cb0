import type { Recording } from '@greek-radio/domain/models/recording';
import type { Station } from '@greek-radio/domain/models/station';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { createStore } from 'zustand';
import { logFailure, logged } from '@/core/platform/event-log';
import type { NamedFile } from '@/core/platform/mail/mail-draft';
import { newId } from '@/core/platform/new-id';
import { fileNameFor } from './file-name';
import type { AudioFolder } from './audio-folder';
import type { UserDatabase } from '@/core/platform/storage/user-database';

/** It keeps the station's name, so that it outlives the catalogue's entry. */
export interface StoredRecording extends Recording {
  stationName?: string;
}

interface NewRecording extends Pick<Recording, 'kind' | 'title'> {
  extension: string;
  station?: Station;
  durationSec?: number;
}

/** A recording that a killed app left unfinished. `saved` is absent if it held no sound. */
export interface Recovery {
  title: string;
  saved?: StoredRecording;
}

interface RecordingsState {
  status: 'loading' | 'ready' | 'failed';
  /** The saved ones, newest first. */
  entries: readonly StoredRecording[];
  /** Found at this start, until the listener has seen them. */
  recoveries?: readonly Recovery[];
}

export class MissingFileError extends Error {}

/**
 * The rows and their files. A row is written before its file and removed after it, and its state
 * says what is left to do, so the next start can finish whatever a killed app began.
 */
export class RecordingLibrary {
  readonly store = createStore<RecordingsState>(() => ({ status: 'loading', entries: [] }));
  /** Settles once the list is read and what was unfinished is dealt with. */
  readonly recovered: Promise<void>;
  private readonly loaded: Promise<StoredRecording[]>;

  constructor(
    private readonly database: UserDatabase,
    private readonly folder: AudioFolder,
  ) {
    this.loaded = this.load();
    this.recovered = this.loaded.then(
      (unfinished) => this.recover(unfinished),
      (error: unknown) => {
        logFailure('Reading the recordings', error);
        this.store.setState({ status: 'failed' });
      },
    );
  }

  /** Adds the row. The caller writes `filePath`, then calls `finish`. */
  async begin({ extension, station, ...details }: NewRecording): Promise<StoredRecording> {
    await this.loaded;
    const id = newId();
    const recording: StoredRecording = {
      id,
      stationId: station?.id,
      stationName: station?.name,
      filePath: `${id}.${extension}`,
      durationSec: 0,
      sizeBytes: 0,
      createdAt: new Date().toISOString(),
      state: 'recording',
      ...details,
    };
    const { kind, stationId, stationName, title, filePath, durationSec, createdAt } = recording;
    await this.run(
      "INSERT INTO recordings VALUES (?, ?, ?, ?, ?, ?, ?, 0, ?, 'recording')",
      ...[id, kind, stationId ?? null, stationName ?? null, title],
      ...[filePath, durationSec, createdAt],
    );
    return recording;
  }

  /** Lists the recording, or removes it if it holds no sound. */
  async finish(begun: StoredRecording, seconds: number): Promise<StoredRecording | undefined> {
    const sizeBytes = await this.folder.size(begun.filePath);
    if (sizeBytes === 0 || seconds === 0) return void (await this.erase(begun));

    const durationSec = Math.max(1, Math.round(seconds));
    const saved: StoredRecording = { ...begun, durationSec, sizeBytes, state: 'saved' };
    // On a full disk this fails too. The audio is there, and the next start mends the row.
    await this.run(
      "UPDATE recordings SET durationSec = ?, sizeBytes = ?, state = 'saved' WHERE id = ?",
      ...[durationSec, sizeBytes, saved.id],
    ).catch(logged('Marking a recording as saved'));
    this.show((entries) => [...entries, saved]);
    return saved;
  }

  async rename(id: string, title: string): Promise<void> {
    await this.run('UPDATE recordings SET title = ? WHERE id = ?', title, id);
    this.show((entries) => entries.map((entry) => (entry.id === id ? { ...entry, title } : entry)));
  }

  async remove(recording: StoredRecording): Promise<void> {
    // The mark is only for a kill, and a full disk, which may refuse it, must not block a delete.
    await this.run("UPDATE recordings SET state = 'failed' WHERE id = ?", recording.id).catch(
      logged('Marking a recording as deleted'),
    );
    await this.erase(recording);
    this.show((entries) => entries.filter(({ id }) => id !== recording.id));
  }

  dismissRecoveries(): void {
    this.store.setState({ recoveries: undefined });
  }

  /** Rejects with a MissingFileError if the file is gone, as `fileToSend` does. */
  async playableUri(recording: Recording): Promise<string> {
    return this.folder.uri(await this.existingFile(recording));
  }

  /** The file, named after the recording's title. */
  async fileToSend(recording: Recording): Promise<NamedFile> {
    return this.folder.copyAs(await this.existingFile(recording), fileNameFor(recording));
  }

  private async existingFile({ filePath }: Recording): Promise<string> {
    if ((await this.folder.size(filePath)) > 0) return filePath;
    throw new MissingFileError(`${filePath} is missing`);
  }

  /** Shows the saved rows, and returns the others. */
  private async load(): Promise<StoredRecording[]> {
    const database = await this.database;
    const rows = await database.getAllAsync<StoredRecording>('SELECT * FROM recordings');
    const all = rows.map((row) => ({
      ...row,
      stationId: row.stationId ?? undefined,
      stationName: row.stationName ?? undefined,
    }));
    this.show(() => all.filter(({ state }) => state === 'saved'));
    this.store.setState({ status: 'ready' });
    return all.filter(({ state }) => state !== 'saved');
  }

  private async recover(unfinished: StoredRecording[]): Promise<void> {
    for (const recording of unfinished) {
      try {
        if (recording.state === 'failed') await this.erase(recording);
        else await this.salvage(recording);
      } catch (error) {
        // It is left as it is, for the next start to try again.
        logFailure('Recovering a recording', error);
      }
    }
  }

  private async salvage(recording: StoredRecording): Promise<void> {
    const saved = await this.finish(recording, await this.secondsIn(recording));
    const { recoveries = [] } = this.store.getState();
    this.store.setState({ recoveries: [...recoveries, { title: recording.title, saved }] });
  }

  private async secondsIn({ kind, filePath, durationSec }: Recording): Promise<number> {
    if (kind === 'voice' || (await this.folder.size(filePath)) === 0) return durationSec;
    const frames = new FrameReader();
    for await (const bytes of this.folder.read(filePath)) frames.push(bytes);
    return frames.seconds;
  }

  private async erase({ id, filePath }: Recording): Promise<void> {
    await this.folder.remove(filePath);
    await this.run('DELETE FROM recordings WHERE id = ?', id);
  }

  private async run(sql: string, ...values: (string | number | null)[]): Promise<void> {
    await (await this.database).runAsync(sql, values);
  }

  private show(edit: (entries: readonly StoredRecording[]) => StoredRecording[]): void {
    const entries = edit(this.store.getState().entries);
    this.store.setState({ entries: entries.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)) });
  }
}
