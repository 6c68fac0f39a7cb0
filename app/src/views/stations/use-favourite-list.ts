import { useMemo } from 'react';
import { useStore } from 'zustand';
import { favouritesList } from '@/core/radio/favourites-list';
import type { StationList } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { homeText } from '@/locales/home';
import { useText } from '@/locales/use-text';

interface FavouriteList {
  list: StationList;
  /** What to say in place of an empty list. Undefined while it loads. */
  whyEmpty?: string;
}

export function useFavouriteList(): FavouriteList {
  const { status, entries } = useStore(useServices().favourites.store);
  const text = useText(homeText);
  const list = useMemo(() => favouritesList(entries), [entries]);
  const reasons = { loading: undefined, ready: text.noFavourites, failed: text.favouritesFailed };
  return { list, whyEmpty: reasons[status] };
}
