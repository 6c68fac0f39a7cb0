import { createStore } from 'zustand';
import { logFailure } from '@/core/platform/event-log';
import type { KeyValueStore } from '@/core/platform/storage/key-value';

const KEY = 'recordingPlaces';

/** How many seconds into each half-heard recording the listener is, by its id. */
export class RecordingPlaces {
  readonly store;

  constructor(private readonly saved: KeyValueStore) {
    const stored = Object.entries<number>(Object(saved.read(KEY)));
    const valid = stored.filter(([, seconds]) => Number.isFinite(seconds) && seconds > 0);
    this.store = createStore<Record<string, number>>(() => Object.fromEntries(valid));
  }

  /** 0 forgets the place. */
  keep(id: string, seconds: number): void {
    const { [id]: before = 0, ...others } = this.store.getState();
    if (seconds === before) return;
    this.store.setState(seconds > 0 ? { ...others, [id]: seconds } : others, true);
    try {
      this.saved.write(KEY, this.store.getState());
    } catch (error) {
      logFailure('Saving the place in a recording', error);
    }
  }
}
