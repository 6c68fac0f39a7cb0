import { stationSchema, type Station } from '@greek-radio/domain/models/station';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Backend } from '@/core/platform/network/backend';
import { isFresh, type DeviceCache } from '@/core/platform/storage/device-cache';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import { isStoredStation } from './stored-station';

const CACHE_KEY = 'stations';
const TOP_KEY = 'topStations';
const MAX_AGE_MS = 24 * 60 * 60 * 1000;
/** What Home shows when the catalogue ranks nothing. */
const UNRANKED_TOP_COUNT = 30;

interface CatalogueState {
  /** `failed` only when there is nothing to show. */
  status: 'loading' | 'ready' | 'failed';
  stations: readonly Station[];
  byId: ReadonlyMap<string, Station>;
  /** The ranked stations, in order. */
  top: readonly Station[];
}

interface Sources {
  backend: Backend;
  launchValues: KeyValueStore;
  savedAnswers: DeviceCache;
}

/** The curated Greek and Cypriot stations. */
export class Catalogue {
  readonly store = createStore<CatalogueState>(() => ({
    status: 'loading',
    stations: [],
    byId: new Map(),
    top: [],
  }));
  private savedAt = 0;
  private refreshing?: Promise<boolean>;
  private readonly cacheShown: Promise<void>;

  constructor(private readonly sources: Sources) {
    // A copy of Home's stations is read at once, so that the first frame need not wait for SQLite.
    const top = sources.launchValues.read(TOP_KEY);
    if (areStoredStations(top)) this.store.setState({ top });
    this.cacheShown = sources.savedAnswers.read(CACHE_KEY, storedStations).then((cached) => {
      if (cached) this.show(cached.value, cached.savedAt);
    });
  }

  /** Refreshes a stale list now, on focus and on reconnection. Returns what stops that. */
  keepFresh(): () => void {
    const freshen = (isBack: boolean): void => void (isBack && this.refreshIfStale());
    const stops = [focusManager.subscribe(freshen), onlineManager.subscribe(freshen)];
    freshen(true);
    return () => stops.forEach((stop) => stop());
  }

  async refreshIfStale(): Promise<void> {
    await this.cacheShown;
    if (!isFresh(this.savedAt, MAX_AGE_MS)) await this.refresh();
  }

  /** Resolves with whether the backend gave a usable list. If not, the last one stays. */
  refresh(): Promise<boolean> {
    return (this.refreshing ??= this.download().finally(() => (this.refreshing = undefined)));
  }

  private async download(): Promise<boolean> {
    await this.cacheShown;
    const hasList = this.store.getState().status === 'ready';
    if (!hasList) this.store.setState({ status: 'loading' });
    try {
      const { data } = await this.sources.backend.get('/stations', {
        headers: { 'Cache-Control': 'no-cache' },
      });
      const stations = stationSchema.array().min(1).parse(data);
      this.show(stations, Date.now());
      this.sources.launchValues.write(TOP_KEY, this.store.getState().top);
      await this.sources.savedAnswers.write(CACHE_KEY, stations);
      return true;
    } catch {
      if (!hasList) this.store.setState({ status: 'failed' });
      return false;
    }
  }

  private show(stations: Station[], savedAt: number): void {
    this.savedAt = savedAt;
    const ranked = stations.filter(({ rank }) => rank).sort((a, b) => a.rank! - b.rank!);
    const top = ranked.length > 0 ? ranked : stations.slice(0, UNRANKED_TOP_COUNT);
    const shown = this.store.getState().top;
    this.store.setState({
      status: 'ready',
      stations,
      byId: new Map(stations.map((station) => [station.id, station])),
      // An equal list would redraw every tile, just as the listener taps one.
      top: JSON.stringify(top) === JSON.stringify(shown) ? shown : top,
    });
  }
}

function areStoredStations(value: unknown): value is Station[] {
  return Array.isArray(value) && value.every(isStoredStation);
}

function storedStations(value: unknown): Station[] {
  if (areStoredStations(value)) return value;
  throw new Error('The cached catalogue is damaged');
}
