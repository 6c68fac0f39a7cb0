import type { Station } from '@greek-radio/domain/models/station';
import filledHeart from '@iconify-icons/ic/round-favorite';
import outlineHeart from '@iconify-icons/ic/round-favorite-border';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { homeText } from '@/locales/home';
import { useText } from '@/locales/use-text';
import type { Glyph } from '@/views/controls/icon';

interface Heart {
  isFavourite: boolean;
  glyph: Glyph;
  label: string;
  toggle(): void;
}

/** Shows a change that could not be saved. `Favourites` logs its cause. */
export function useSaveFavourites(): (change: Promise<void>) => Promise<void> {
  const { favourites, toasts } = useServices();
  const { favouriteNotSaved } = useText(commonText);
  const { favouritesFailed } = useText(homeText);
  return (change) =>
    change.catch(() => {
      const neverOpened = favourites.store.getState().status === 'failed';
      toasts.show({ text: neverOpened ? favouritesFailed : favouriteNotSaved });
    });
}

/** A station's heart. Removing offers Undo. */
export function useFavourite(station: Station): Heart {
  const { favourites, toasts } = useServices();
  const text = useText(commonText);
  const save = useSaveFavourites();
  const isFavourite = useStore(favourites.store, ({ entries }) =>
    entries.some(({ stationId }) => stationId === station.id),
  );

  const toggle = (): void => {
    const entry = favourites.store
      .getState()
      .entries.find(({ stationId }) => stationId === station.id);
    if (!entry) return void save(favourites.add(station));
    void save(favourites.remove(station.id));
    toasts.show({
      text: text.favouriteRemoved(station.name),
      action: { label: text.undo, run: () => void save(favourites.restore(entry)) },
    });
  };

  return isFavourite
    ? { isFavourite, toggle, glyph: filledHeart, label: text.removeFavourite(station.name) }
    : { isFavourite, toggle, glyph: outlineHeart, label: text.addFavourite(station.name) };
}
