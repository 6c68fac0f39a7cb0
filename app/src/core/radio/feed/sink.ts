import type { AudioCodec } from '@greek-radio/domain/stream/frame-header';
import type { AudioFrame } from '@greek-radio/domain/stream/frame-reader';

export const CONTENT_TYPES: Record<AudioCodec, string> = { mp3: 'audio/mpeg', aac: 'audio/aac' };

/** Whole frames of one format. */
export type AudioPiece = AudioFrame;

/** Hands the feed's audio to the player, from one start to one stop. */
export interface Sink {
  write(piece: AudioPiece): void;
  /**
   * Lets the player play to the very end. Only a sink whose player can't follow a change of format
   * has it, and each format then gets a sink of its own.
   */
  finish?(): void;
  /** How many seconds of what was written have been played, going by the player's position. */
  secondsPlayed(position: number): number;
  close(): void;
}

export interface SinkEvents {
  /** The address to give the player. */
  onReady(uri: string): void;
  onError(error: unknown): void;
}

export interface Sinks {
  carries(codec: AudioCodec): boolean;
  /** May throw. Neither event comes before it returns, or after `close`. */
  open(events: SinkEvents): Sink;
}
