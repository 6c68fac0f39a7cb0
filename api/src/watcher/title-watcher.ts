import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';

export type HeardListener = (station: Station, track: Track, at: number) => void;

export class TitleWatcher {
  private readonly listeners: HeardListener[] = [];

  /** Calls `listener` on every read that confirms a title, changed or not. */
  onHeard(listener: HeardListener): void {
    this.listeners.push(listener);
  }
}
