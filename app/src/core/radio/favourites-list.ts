import type { Station } from '@greek-radio/domain/models/station';
import type { Favourites } from '@/core/stations/favourites';
import type { Playback } from './playback';
import type { StationList } from './playback-state';

export function favouritesList(entries: readonly { station: Station }[]): StationList {
  return { id: 'favourites', stations: entries.map(({ station }) => station) };
}

/** Keeps next and previous on the favourites as they are now. */
export function followFavourites(parts: { favourites: Favourites; playback: Playback }): void {
  parts.favourites.store.subscribe(({ entries }) =>
    parts.playback.updateList(favouritesList(entries)),
  );
}
