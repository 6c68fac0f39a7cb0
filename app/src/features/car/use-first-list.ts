import { useStore } from 'zustand';
import { favouritesList } from '@/core/radio/favourites-list';
import type { StationList } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';

/** Where car mode begins when no station has been chosen: the favourites, or else the top stations. */
export function useFirstList(): StationList {
  const { favourites, catalogue } = useServices();
  const entries = useStore(favourites.store, (state) => state.entries);
  const top = useStore(catalogue.store, (state) => state.top);
  return entries.length > 0 ? favouritesList(entries) : { id: 'top', stations: top };
}
