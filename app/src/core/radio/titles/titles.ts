import type { Track } from '@greek-radio/domain/models/now-playing';
import { createStore } from 'zustand';

/** The title of what is being heard. It stays through a pause, and goes at the next start. */
export class Titles {
  readonly store = createStore<{ track: Track | null }>(() => ({ track: null }));

  show(track: Track | null): void {
    if (track?.rawTitle !== this.store.getState().track?.rawTitle) this.store.setState({ track });
  }
}
