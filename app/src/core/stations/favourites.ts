import type { Favourite } from '@greek-radio/domain/models/favourite';
import type { Station } from '@greek-radio/domain/models/station';
import { createStore } from 'zustand';
import { logFailure } from '@/core/platform/event-log';
import type { UserDatabase } from '@/core/platform/storage/user-database';
import type { Catalogue } from './catalogue';

/** A favourite keeps its own copy of the station, so that it outlives the catalogue's. */
interface FavouriteStation extends Favourite {
  station: Station;
}

type Row = Favourite & { station: string };

interface FavouritesState {
  status: 'loading' | 'ready' | 'failed';
  entries: readonly FavouriteStation[];
}

function withPlaced(
  entries: readonly FavouriteStation[],
  entry: FavouriteStation,
): FavouriteStation[] {
  const others = entries.filter(({ stationId }) => stationId !== entry.stationId);
  return [...others.slice(0, entry.position), entry, ...others.slice(entry.position)];
}

/** Changes show at once. Each rejects, and is taken back, if it can't be saved. */
export class Favourites {
  readonly store = createStore<FavouritesState>(() => ({ status: 'loading', entries: [] }));
  private readonly loaded: Promise<void>;
  private saving = Promise.resolve();

  constructor(
    private readonly database: UserDatabase,
    private readonly catalogue: Catalogue,
  ) {
    this.loaded = this.load().catch((error: unknown) => {
      logFailure('Reading the favourites', error);
      this.store.setState({ status: 'failed' });
    });
    catalogue.store.subscribe(() => this.show(this.store.getState().entries));
  }

  add(station: Station): Promise<void> {
    const addedAt = new Date().toISOString();
    return this.restore({ stationId: station.id, addedAt, position: Infinity, station });
  }

  /** Puts a removed favourite back in its place. */
  restore(entry: FavouriteStation): Promise<void> {
    return this.change((entries) => withPlaced(entries, entry));
  }

  move(stationId: string, position: number): Promise<void> {
    return this.change((entries) => {
      const moved = entries.find((entry) => entry.stationId === stationId);
      return moved ? withPlaced(entries, { ...moved, position }) : [...entries];
    });
  }

  remove(stationId: string): Promise<void> {
    return this.change((entries) => entries.filter((entry) => entry.stationId !== stationId));
  }

  private async load(): Promise<void> {
    const database = await this.database;
    const rows = await database.getAllAsync<Row>('SELECT * FROM favourites ORDER BY position');
    this.show(rows.map((row) => ({ ...row, station: JSON.parse(row.station) as Station })));
    this.store.setState({ status: 'ready' });
  }

  private async change(
    edit: (entries: readonly FavouriteStation[]) => FavouriteStation[],
  ): Promise<void> {
    await this.loaded;
    const { status, entries: before } = this.store.getState();
    // Saving over favourites that could not be read would lose them.
    if (status === 'failed') throw new Error('The favourites could not be read');
    const after = edit(before).map((entry, position) => ({ ...entry, position }));
    this.show(after);
    try {
      await this.save(before, after);
    } catch (error) {
      logFailure('Saving the favourites', error);
      await this.load().catch((readError: unknown) => {
        logFailure('Reading the favourites again', readError);
        this.show(before);
      });
      throw error;
    }
  }

  // The connection is shared, so no transaction: either statement alone leaves a whole list.
  private async save(
    before: readonly FavouriteStation[],
    after: readonly FavouriteStation[],
  ): Promise<void> {
    const database = await this.database;
    const removed = before.filter((old) => !after.some((kept) => kept.stationId === old.stationId));
    const write = async (): Promise<void> => {
      for (const { stationId } of removed) {
        await database.runAsync('DELETE FROM favourites WHERE stationId = ?', stationId);
      }
      await database.runAsync(
        `REPLACE INTO favourites
           SELECT value ->> 'stationId', value ->> 'addedAt', key, value -> 'station'
           FROM json_each(?)`,
        JSON.stringify(after),
      );
    };
    // An earlier write's failure went to its own caller.
    this.saving = this.saving.then(write, write);
    await this.saving;
  }

  private show(entries: readonly FavouriteStation[]): void {
    const { byId } = this.catalogue.store.getState();
    this.store.setState({
      entries: entries.map((entry) => ({
        ...entry,
        station: byId.get(entry.stationId) ?? entry.station,
      })),
    });
  }
}
