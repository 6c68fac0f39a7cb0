import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { createStore } from 'zustand';
import { logFailure } from '@/core/platform/event-log';
import type { KeyValueStore } from '@/core/platform/storage/key-value';

const KEY = 'heardSongs';
const MOST_SONGS = 100;
/** A song that comes back this soon, after a pause, a jingle or another station, is the same play. */
const SAME_PLAY_MS = 15 * 60_000;

export interface HeardSong extends Required<Track> {
  /** Enough to draw the station, also once it has left the catalogue. */
  station: Pick<Station, 'id' | 'name' | 'logoUrl'>;
  heardAt: number;
}

interface Watched<State> {
  store: { getState(): State; subscribe(listener: () => void): unknown };
}

interface Parts {
  preferences: KeyValueStore;
  playback: Watched<{ phase: string; station?: Station }>;
  titles: Watched<{ track: Track | null }>;
}

/** The last songs that the listener heard, newest first. They never leave the phone. */
export class HeardSongs {
  readonly store;
  private lastHeard?: Track;

  constructor(private readonly parts: Parts) {
    const stored = parts.preferences.read(KEY);
    const songs = Array.isArray(stored) ? stored.filter(isHeardSong) : [];
    this.store = createStore<{ songs: HeardSong[] }>(() => ({ songs }));
    parts.playback.store.subscribe(() => this.noteWhatIsHeard());
    parts.titles.store.subscribe(() => this.noteWhatIsHeard());
  }

  clear(): void {
    this.parts.preferences.remove(KEY);
    this.store.setState({ songs: [] });
  }

  private noteWhatIsHeard(): void {
    const { phase, station } = this.parts.playback.store.getState();
    const { track } = this.parts.titles.store.getState();
    if (phase !== 'playing' || !station || !track || track === this.lastHeard) return;
    this.lastHeard = track;
    const { artist, title, rawTitle } = track;
    if (!artist || !title) return;
    const { id, name, logoUrl } = station;
    this.add({ artist, title, rawTitle, station: { id, name, logoUrl }, heardAt: Date.now() });
  }

  private add(song: HeardSong): void {
    const earlier = this.store.getState().songs;
    if (earlier.some((other) => isSamePlay(song, other))) return;
    const songs = [song, ...earlier].slice(0, MOST_SONGS);
    this.store.setState({ songs });
    try {
      this.parts.preferences.write(KEY, songs);
    } catch (error) {
      // This runs inside a change of playback, which a full disk must not break.
      logFailure('Saving the recent songs', error);
    }
  }
}

function isSamePlay(one: HeardSong, other: HeardSong): boolean {
  return (
    one.rawTitle === other.rawTitle &&
    one.station.id === other.station.id &&
    Math.abs(one.heardAt - other.heardAt) < SAME_PLAY_MS
  );
}

function isHeardSong(value: unknown): value is HeardSong {
  const { artist, title, rawTitle, station, heardAt } = (value ?? {}) as Partial<HeardSong>;
  const texts = [artist, title, rawTitle, station?.id, station?.name];
  return Number.isFinite(heardAt) && texts.every((text) => typeof text === 'string');
}
