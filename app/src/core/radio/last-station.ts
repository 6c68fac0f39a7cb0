import type { Station } from '@greek-radio/domain/models/station';
import type { Catalogue } from '@/core/stations/catalogue';
import { isStoredStation } from '@/core/stations/stored-station';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import type { Playback } from './playback';

const KEY = 'lastStation';

interface LastStation {
  station: Station;
  listId: string;
  stationIds: string[];
}

/** Offers the last run's station, with its list, and keeps this run's for the next. */
export function rememberLastStation(
  playback: Playback,
  catalogue: Catalogue,
  memory: KeyValueStore,
): void {
  const offer = (): void => {
    const last = memory.read(KEY) as Partial<LastStation> | undefined;
    if (!isStoredStation(last?.station) || !Array.isArray(last.stationIds)) return;
    const { byId, top } = catalogue.store.getState();
    const known = last.stationIds.flatMap((id) => byId.get(id) ?? []);
    playback.offer(byId.get(last.station.id) ?? last.station, {
      id: String(last.listId),
      stations: known.length > 1 ? known : top,
    });
  };
  offer();
  catalogue.store.subscribe(offer);

  playback.store.subscribe(({ station, list, startedAt }, before) => {
    if (!station || !list) return memory.remove(KEY);
    if (!startedAt || (station === before.station && list === before.list)) return;
    const stationIds = list.stations.map(({ id }) => id);
    memory.write(KEY, { station, listId: list.id, stationIds } satisfies LastStation);
  });
}
