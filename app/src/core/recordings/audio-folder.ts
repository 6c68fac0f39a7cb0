import type { NamedFile } from '@/core/platform/mail/mail-draft';

export interface FileWriter {
  /** Wait for one before starting the next. What was appended survives a killed app. */
  append(bytes: Uint8Array): Promise<void>;
  close(): void;
}

/** Where the recordings' files are kept, by name. */
export interface AudioFolder {
  freeBytes(): Promise<number>;
  create(name: string): Promise<FileWriter>;
  /** Moves in the file that the microphone wrote. */
  adopt(uri: string, name: string): Promise<void>;
  /** 0 for a file that is missing. */
  size(name: string): Promise<number>;
  /** In small pieces. */
  read(name: string): AsyncIterable<Uint8Array>;
  /** What a player is given. */
  uri(name: string): Promise<string>;
  /** The file under another name, for other apps. */
  copyAs(name: string, shownName: string): Promise<NamedFile>;
  /** Does nothing if the file is missing. */
  remove(name: string): Promise<void>;
}
