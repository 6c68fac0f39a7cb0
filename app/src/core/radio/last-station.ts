import type { Station } from '@greek-radio/domain/models/station';
import type { QueryClient } from '@tanstack/react-query';
import { logged } from '@/core/platform/event-log';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import type { Catalogue } from '@/core/stations/catalogue';
import type { Favourites } from '@/core/stations/favourites';
import { isStoredStation } from '@/core/stations/stored-station';
import { worldStationsQuery } from '@/core/stations/world-stations';
import { favouritesList } from './favourites-list';
import type { Playback } from './playback';

const KEY = 'lastStation';

interface LastStation {
  station: Station;
  listId: string;
  stationIds: string[];
}

interface Parts {
  catalogue: Catalogue;
  favourites: Favourites;
  launchValues: KeyValueStore;
  playback: Playback;
  queries: QueryClient;
}

/** Offers the last run's station, with its list, and keeps this run's for the next. */
export function rememberLastStation(parts: Parts): void {
  const { launchValues, playback } = parts;
  const { station, listId, stationIds } = Object(launchValues.read(KEY)) as Partial<LastStation>;
  if (isStoredStation(station) && Array.isArray(stationIds)) {
    offerAsListsLoad({ station, listId: String(listId), stationIds }, parts);
  }

  playback.store.subscribe(({ station, list, startedAt }, before) => {
    if (!station) return launchValues.remove(KEY);
    const isSaved = before.startedAt && station === before.station && list === before.list;
    if (!startedAt || isSaved) return;
    const stationIds = list.stations.map(({ id }) => id);
    launchValues.write(KEY, { station, listId: list.id, stationIds } satisfies LastStation);
  });
}

function offerAsListsLoad(
  last: LastStation,
  { catalogue, favourites, playback, queries }: Parts,
): void {
  let world: ReadonlyMap<string, Station> | undefined;

  const offer = (): void => {
    const { byId, status } = catalogue.store.getState();
    const stations = last.stationIds.flatMap((id) => byId.get(id) ?? world?.get(id) ?? []);
    const liked = favouritesList(favourites.store.getState().entries);
    const list = liked.id === last.listId ? liked : { id: last.listId, stations };
    playback.offer(byId.get(last.station.id) ?? last.station, list);
    playback.updateList(list);

    // The world list is large, so it is read only when the last list needs it.
    if (
      world ||
      status === 'loading' ||
      list === liked ||
      stations.length === last.stationIds.length
    )
      return;
    world = new Map();
    queries.fetchQuery(worldStationsQuery).then((all) => {
      world = new Map(all.map((station) => [station.id, station]));
      offerAgain();
    }, logged('Restoring the last list'));
  };
  const offerAgain = (): void => {
    const { station, list } = playback.store.getState();
    if (station?.id === last.station.id && list?.id === last.listId) offer();
  };
  offer();
  catalogue.store.subscribe(offerAgain);
}
