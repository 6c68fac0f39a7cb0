import { stationSchema, type Station } from '@greek-radio/domain/models/station';
import {
  QueryObserver,
  replaceEqualDeep,
  type QueryClient,
  type QueryObserverResult,
} from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Backend } from '@/core/platform/network/backend';
import { freshSpan } from '@/core/platform/network/query-client';
import type { DeviceCache } from '@/core/platform/storage/device-cache';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import { isStoredStation } from './stored-station';

/** The query's key, and its name on the device. */
const STATIONS = 'stations';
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
  queries: QueryClient;
  savedAnswers: DeviceCache;
}

/** The curated Greek and Cypriot stations: one query, in a store that services can read too. */
export class Catalogue {
  readonly store = createStore<CatalogueState>(() => ({
    status: 'loading',
    stations: [],
    byId: new Map(),
    top: [],
  }));
  private readonly query: QueryObserver<Station[]>;
  private readonly restored: Promise<void>;

  constructor(private readonly sources: Sources) {
    // A copy of Home's stations is read at once, so that the first frame need not wait for SQLite.
    const top = sources.launchValues.read(TOP_KEY);
    if (areStoredStations(top)) this.store.setState({ top });
    this.query = new QueryObserver<Station[]>(sources.queries, {
      queryKey: [STATIONS],
      queryFn: () => this.download(),
      staleTime: ({ state }) => freshSpan(state.dataUpdatedAt, MAX_AGE_MS),
      gcTime: Infinity,
      enabled: false,
    });
    this.restored = this.restore();
  }

  /** Follows the query. Returns what stops that. */
  keepFresh(): () => void {
    return this.query.subscribe((result) => this.show(result));
  }

  /** Resolves with whether the backend gave a usable list. If not, the last one stays. */
  async refresh(): Promise<boolean> {
    await this.restored;
    return (await this.query.refetch({ cancelRefetch: false })).isSuccess;
  }

  /** The backend is asked only once it is known how old the device's list is. */
  private async restore(): Promise<void> {
    const { queries, savedAnswers } = this.sources;
    const saved = await savedAnswers.read(STATIONS, storedStations);
    if (saved) queries.setQueryData([STATIONS], saved.value, { updatedAt: saved.savedAt });
    this.query.setOptions({ ...this.query.options, enabled: true });
  }

  private async download(): Promise<Station[]> {
    const { backend, launchValues, savedAnswers } = this.sources;
    const { data } = await backend.get('/stations', { headers: { 'Cache-Control': 'no-cache' } });
    const stations = stationSchema.array().min(1).parse(data);
    launchValues.write(TOP_KEY, topOf(stations));
    void savedAnswers.write(STATIONS, stations);
    return stations;
  }

  private show({ data: stations, isError }: QueryObserverResult<Station[]>): void {
    const shown = this.store.getState();
    if (!stations) return this.store.setState({ status: isError ? 'failed' : 'loading' });
    if (stations === shown.stations) return;
    this.store.setState({
      status: 'ready',
      stations,
      byId: new Map(stations.map((station) => [station.id, station])),
      // An equal list would redraw every tile, just as the listener taps one.
      top: replaceEqualDeep(shown.top, topOf(stations)),
    });
  }
}

function topOf(stations: Station[]): Station[] {
  const ranked = stations.filter(({ rank }) => rank).sort((a, b) => a.rank! - b.rank!);
  return ranked.length > 0 ? ranked : stations.slice(0, UNRANKED_TOP_COUNT);
}

function areStoredStations(value: unknown): value is Station[] {
  return Array.isArray(value) && value.every(isStoredStation);
}

function storedStations(value: unknown): Station[] {
  if (areStoredStations(value)) return value;
  throw new Error('The cached catalogue is damaged');
}
